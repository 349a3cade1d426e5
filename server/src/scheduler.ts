import {Cron} from 'croner';
import {createContext, type Services} from './features/common/context';
import {runDailyJobIfDue} from './features/daily/dailyJob';

// Frequent checks retry a failed run and catch up after downtime.
const CHECK_PATTERN = '*/10 * * * *';

/** `services.db` must be a batch pool. The returned function stops the schedule. */
export function startScheduler(
  services: Pick<Services, 'db' | 'secrets' | 'getNow' | 'logger'>,
): () => void {
  const {logger} = services;
  const job = new Cron(
    CHECK_PATTERN,
    {protect: true, catch: error => logger.error({job: 'daily', error})},
    async () => {
      const counts = await runDailyJobIfDue(createContext(services));
      if (counts) {
        logger.info({job: 'daily', ...counts});
      }
    },
  );
  job.trigger();
  return () => job.stop();
}
