import {getOnlyRow, queryRows} from '../../db/sql';
import type {Context} from '../common/context';
import {expireCandidates} from '../plates/candidates';
import {
  remindDeferredLicenceDates,
  remindUndeferredLicenceDates,
  remindVehicleDates,
} from '../reminders/dateReminders';
import {deleteExpiredRows, deleteUnattachedPhotos} from './cleanUp';

/** Each step is safe to repeat, commits by itself, and returns its row count. */
const DAILY_STEPS: Record<string, (context: Context) => Promise<number>> = {
  // First, because an export could miss rows whose updated_at is minutes old.
  expiredPlates: expireCandidates,
  vehicleReminders: remindVehicleDates,
  licenceReminders: remindUndeferredLicenceDates,
  deferredLicenceReminders: remindDeferredLicenceDates,
  deletedPhotos: deleteUnattachedPhotos,
  deletedExpiredRows: deleteExpiredRows,
};

type StepCounts = Record<string, number>;

export async function runDailyJob(context: Context): Promise<StepCounts> {
  const counts: StepCounts = {};
  for (const [name, runStep] of Object.entries(DAILY_STEPS)) {
    counts[name] = await runStep(context);
  }
  await context.db('instance').update({last_daily_run: context.today});
  return counts;
}

/** Resolves null when today's run is done, or another server is doing it. */
export function runDailyJobIfDue(context: Context): Promise<StepCounts | null> {
  return context.db.transaction(async lockHolder => {
    const {is_locked: isLocked} = getOnlyRow(
      await queryRows<{is_locked: boolean}>(
        lockHolder,
        `select pg_try_advisory_xact_lock(hashtextextended('daily', 0)) as is_locked`,
      ),
    );
    const finishedRun = await lockHolder('instance')
      .where({last_daily_run: context.today})
      .first();
    return isLocked && !finishedRun ? runDailyJob(context) : null;
  });
}
