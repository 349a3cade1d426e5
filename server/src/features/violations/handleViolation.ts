import {
  findHandlingRefusal,
  type Licence,
  type Violation,
  type ViolationHandling,
} from '@lutong/contract';
import type {ViolationRow} from '../../db/rows/registry';
import {getOnlyRow} from '../../db/sql';
import {runAccountQuery} from '../common/accountQuery';
import type {AccountContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {linkedLicenceQuery} from '../licence/licenceRecord';
import {notifyHighPoints} from '../licence/points';
import {requireFeatureEnabled} from '../regions/regions';
import {getVisibleViolation, lockViolation} from './violationRecord';
import {toViolation} from './visibleViolations';

/** Waits for an import that is changing the licence, then reads its points. */
async function lockLinkedLicence(
  context: AccountContext,
): Promise<Licence | null> {
  await context
    .db('licences')
    .where({person_id: context.account.personId})
    .forNoKeyUpdate()
    .select('id');
  return runAccountQuery(context, linkedLicenceQuery);
}

/** Runs as a business write. */
export async function handleViolation(
  context: AccountContext,
  violationId: string,
  {licenceId, expectedTotalPoints}: ViolationHandling,
): Promise<Violation> {
  const {db, now, account} = context;
  await getVisibleViolation(context, violationId);
  await lockViolation(context, violationId);
  // Read again under the lock: an import may have moved it to another vehicle.
  const violation = await getVisibleViolation(context, violationId);
  await requireFeatureEnabled(context, 'violations', violation.region);

  const licence = await lockLinkedLicence(context);
  if (licence && licence.id !== licenceId) {
    throw new Refusal('not_found');
  }
  const refusal = findHandlingRefusal(violation, licence, context.today);
  if (refusal) {
    throw new Refusal(refusal);
  }
  const totalPoints = (licence?.pointsUsed ?? 0) + violation.points;
  if (
    expectedTotalPoints !== undefined &&
    expectedTotalPoints !== totalPoints
  ) {
    throw new Refusal('points_changed');
  }

  const rows = await db<ViolationRow>('violations')
    .where({id: violationId})
    .update({
      state: 'handled_unpaid',
      handler_person_id: account.personId,
      driver_licence_id: licenceId,
      handled_at: now,
      updated_at: now,
    })
    .returning('*');
  await notifyHighPoints(context, [account.personId]);
  return toViolation(getOnlyRow(rows));
}
