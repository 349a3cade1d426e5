import {setTimeout} from 'node:timers/promises';

export async function countConnections(server, condition) {
  const rows = await server
    .db('pg_stat_activity')
    .whereRaw('datname = current_database()')
    .where(condition);
  return rows.length;
}

/**
 * Runs `holdLocks` in a transaction, starts each operation once the previous one
 * has ended or is waiting for a lock, then commits and returns their results.
 */
export async function runBehindLocks(server, holdLocks, operations) {
  const results = [];
  let settledCount = 0;
  await server.db.transaction(async db => {
    await holdLocks({...server.getContext(), db});
    for (const operation of operations) {
      const result = Promise.resolve(operation());
      results.push(result);
      Promise.allSettled([result]).then(() => (settledCount += 1));
      while (
        settledCount +
          (await countConnections(server, {wait_event_type: 'Lock'})) <
        results.length
      ) {
        await setTimeout(5);
      }
    }
  });
  return Promise.all(results);
}
