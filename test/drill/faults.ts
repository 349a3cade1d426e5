import {setTimeout} from 'node:timers/promises';
import type {RelayMode} from '../support/databaseRelay';

const RECOVERY_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 50;
const CALM_DURATION_MS = 6000;

/** Each fault resolves when it has ended. `restartServer` stands for the process supervisor. */
export function listFaults(relay, restartServer) {
  async function holdMode(mode: RelayMode, durationMs: number) {
    relay.setMode(mode);
    await setTimeout(durationMs);
    relay.setMode('forward');
  }
  return {
    'Server 1 killed and restarted': () => restartServer(0),
    'Connections cut for 3 s': () => holdMode('cut', 3000),
    'Commit replies lost for 2 s': () => holdMode('drop_commit_replies', 2000),
    'Connections stalled for 1 s': () => holdMode('stall', 1000),
    'Connections stalled for 20 s': () => holdMode('stall', 20_000),
    'Server 2 killed and restarted': () => restartServer(1),
  };
}

/** The time until every server has accepted a new write, or null after the timeout. */
async function measureRecovery(attempts, origins: string[]) {
  const faultEndMs = performance.now();
  const hasResumed = origin =>
    attempts.some(
      attempt =>
        attempt.startMs > faultEndMs &&
        attempt.origin === origin &&
        attempt.outcome === 'accepted',
    );
  while (performance.now() - faultEndMs < RECOVERY_TIMEOUT_MS) {
    if (origins.every(hasResumed)) {
      return performance.now() - faultEndMs;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return null;
}

export async function injectFaults(faults, attempts, origins: string[]) {
  const recoveries = [];
  for (const [name, runFault] of Object.entries(faults)) {
    await setTimeout(CALM_DURATION_MS);
    console.log(`  ${name}`);
    await runFault();
    recoveries.push({
      name,
      recoveryMs: await measureRecovery(attempts, origins),
    });
  }
  return recoveries;
}
