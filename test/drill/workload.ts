import {setTimeout} from 'node:timers/promises';
import {runJourney} from './journey';

const CONCURRENT_USER_COUNT = 32;
// Keeps a fast machine from running out of users before the last fault.
const MIN_JOURNEY_DURATION_MS = 2000;

/** Runs journeys until the users run out or `stop` is called, which waits for those begun. */
export function startWorkload(client, users) {
  const waitingUsers = [...users];
  const facts: string[] = [];
  const errors: Error[] = [];

  async function runWorker(_item, index: number) {
    await setTimeout((index * MIN_JOURNEY_DURATION_MS) / CONCURRENT_USER_COUNT);
    while (waitingUsers.length > 0) {
      await Promise.all([
        runJourney(client, waitingUsers.shift(), facts).catch(error =>
          errors.push(error),
        ),
        setTimeout(MIN_JOURNEY_DURATION_MS),
      ]);
    }
  }

  const workers = Array.from({length: CONCURRENT_USER_COUNT}, runWorker);
  return {
    facts,
    errors,
    async stop() {
      waitingUsers.length = 0;
      await Promise.all(workers);
    },
  };
}
