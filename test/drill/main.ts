import {parseArgs} from 'node:util';
import {checkBackup} from './backup';
import {
  checkAttempts,
  checkDatabase,
  checkPositive,
  checkRecovery,
  checkZero,
  type Check,
} from './checks';
import {createDeployment} from './deployment';
import {injectFaults, listFaults} from './faults';
import {loadPopulation} from './population';
import {startWorkload} from './workload';
import {createWriteClient} from './writeClient';

const USER_COUNT = 1000;

async function runDrill(deployment, options): Promise<Check[]> {
  console.log(`Loading ${USER_COUNT} users`);
  const databaseUrl = await deployment.createDatabase();
  const context = await deployment.openContext(databaseUrl);
  const users = await loadPopulation(context, USER_COUNT);
  const relay = await deployment.startRelay(databaseUrl);
  const servers = [
    await deployment.startServer(relay.databaseUrl),
    await deployment.startServer(relay.databaseUrl),
  ];
  const origins = servers.map(({origin}) => origin);

  async function restartServer(index: number) {
    await servers[index].stop('SIGKILL');
    await deployment.startServer(
      relay.databaseUrl,
      new URL(origins[index]).port,
    );
  }

  console.log('Injecting faults');
  const client = createWriteClient(origins, options);
  const {facts, errors, stop} = startWorkload(client, users);
  const recoveries = await injectFaults(
    listFaults(relay, restartServer),
    client.attempts,
    origins,
  ).finally(stop);

  console.log('Checking, backing up and restoring');
  return [
    ...recoveries.map(checkRecovery),
    checkPositive('Commits whose reply was lost', relay.countDroppedCommits()),
    ...checkAttempts(client.attempts),
    checkZero('Unfinished journeys', errors.length),
    ...(await checkDatabase(context.db, facts)),
    ...(await checkBackup(deployment, {databaseUrl, db: context.db}, users)),
  ];
}

function printChecks(checks: Check[]) {
  for (const {name, figure, hasPassed} of checks) {
    console.log(
      `${hasPassed ? 'ok  ' : 'FAIL'}  ${name.padEnd(52)}${String(figure).padStart(8)}`,
    );
  }
}

async function main() {
  const {values} = parseArgs({options: {'omit-keys': {type: 'boolean'}}});
  const deployment = await createDeployment();
  process.once('SIGINT', () =>
    deployment.close().finally(() => process.exit(130)),
  );
  try {
    const checks = await runDrill(deployment, {omitKeys: values['omit-keys']});
    printChecks(checks);
    process.exitCode = checks.every(({hasPassed}) => hasPassed) ? 0 : 1;
  } finally {
    await deployment.close();
  }
}

main();
