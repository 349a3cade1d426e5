import {
  isActionAllowed,
  isDeferral,
  type ApplicationAction,
} from '@lutong/contract';
import type {ApplicationRow} from '../../db/rows/applications';
import type {StaffContext} from '../common/context';
import {Refusal} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {recordAuditEvent} from '../staff/audit';
import {closeApplications, findClosureCause} from './closure';
import {grantDeferral} from './deferrals';
import {getRegionApplication} from './reviewQueue';
import {lockTarget} from './targets';
import {transitionApplication} from './transitions';

type ReviewAction = Exclude<ApplicationAction, 'withdraw'>;

export type Review =
  | {action: Exclude<ReviewAction, 'reject'>}
  | {action: 'reject'; reason: string};

/** Returns the application as it stands once its record is locked. */
async function lockCase(
  context: StaffContext,
  applicationId: string,
): Promise<ApplicationRow> {
  await lockTarget(context, await getRegionApplication(context, applicationId));
  return getRegionApplication(context, applicationId);
}

async function applyReview(
  context: StaffContext,
  application: ApplicationRow,
  review: Review,
): Promise<ReviewAction> {
  const {action} = review;
  const needsRuleCheck = action !== 'take' && action !== 'reject';
  const cause = needsRuleCheck
    ? await findClosureCause(context, application)
    : null;
  if (
    !isActionAllowed(application.state, action) ||
    (action === 'close' && !cause)
  ) {
    throw new Refusal('application_state_changed');
  }
  if (cause) {
    await closeApplications(context, [application.id], cause);
    return 'close';
  }

  const columns = {
    reviewer_id: context.staff.id,
    reject_reason: 'reason' in review ? review.reason : null,
  };
  await transitionApplication(context, application.id, action, columns);
  if (action === 'approve' && isDeferral(application)) {
    await grantDeferral(context, application);
    await transitionApplication(context, application.id, 'complete', columns);
  }
  return action;
}

/**
 * Returns the action that was applied: `close` in place of `approve` or
 * `complete` when the application no longer meets the rules.
 */
export function reviewApplication(
  context: StaffContext,
  applicationId: string,
  review: Review,
): Promise<ReviewAction> {
  return runInTransaction(context, async transaction => {
    const application = await lockCase(transaction, applicationId);
    const action = await applyReview(transaction, application, review);
    await recordAuditEvent(
      transaction,
      `application_${action}`,
      application.id,
      application.person_id,
    );
    return action;
  });
}
