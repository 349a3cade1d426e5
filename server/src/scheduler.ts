import {Cron} from 'croner';
import {createContext, type Services} from './features/common/context';
import {runDailyJobIfDue} from './features/daily/dailyJob';
import {refreshAllOrders} from './features/payments/refreshOrders';

// Frequent checks retry a failed run and catch up after downtime.
const CHECK_PATTERN = '*/10 * * * *';

/** `services.db` must be a batch pool. The returned function stops the schedule. */
export function startScheduler(
  services: Omit<Services, 'codeSender'>,
): () => void {
  const {logger, paymentGateway} = services;
  const job = new Cron(
    CHECK_PATTERN,
    {protect: true, catch: error => logger.error({job: 'daily', error})},
    async () => {
      const counts = await runDailyJobIfDue(createContext(services));
      if (counts) {
        const paymentOrders = await refreshAllOrders(
          createContext(services),
          paymentGateway,
        );
        logger.info({job: 'daily', ...counts, paymentOrders});
      }
    },
  );
  job.trigger();
  return () => job.stop();
}
