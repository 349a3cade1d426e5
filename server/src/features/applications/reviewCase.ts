import {
  countDaysUntil,
  isDeferral,
  isOpenState,
  isOverdueByOverAYear,
  type ClosureCause,
} from '@lutong/contract';
import type {
  ApplicationRow,
  DeferralApplicationRow,
  RecordSnapshot,
} from '../../db/rows/applications';
import type {StaffContext} from '../common/context';
import {requireFound} from '../common/refusal';
import {readPhoto} from '../photos/photos';
import {recordAuditEvent} from '../staff/audit';
import {findClosureCause} from './closure';
import type {ApplicationWithOffice} from './ownApplications';
import {getRegionApplication} from './reviewQueue';
import {readSnapshot} from './targets';

interface DeferralHistory {
  grants: (DeferralApplicationRow & {dayCount: number})[];
  /** The days granted for the same obligation. Other kinds may overlap them. */
  totalDayCount: number;
}

interface ApplicationCase {
  application: ApplicationWithOffice;
  currentRecord: RecordSnapshot | undefined;
  reviewerName: string | undefined;
  /** Set when the application is open but can no longer be granted. */
  closureCause: ClosureCause | null;
  mayBeCancelled: boolean;
  deferralHistory: DeferralHistory | null;
}

async function readDeferralHistory(
  {db}: StaffContext,
  {person_id, sequence, kind}: ApplicationRow,
): Promise<DeferralHistory> {
  const rows = await db<DeferralApplicationRow>('applications')
    .where({person_id, state: 'completed'})
    .where('sequence', '<', sequence)
    .whereNotNull('requested_date')
    .orderBy('sequence');
  const grants = rows.map(row => ({
    ...row,
    dayCount: countDaysUntil(row.requested_date, row.due_date),
  }));
  return {
    grants,
    totalDayCount: grants
      .filter(grant => grant.kind === kind)
      .reduce((total, grant) => total + grant.dayCount, 0),
  };
}

/** Changes no state: the applicant may still withdraw afterwards. */
export async function getApplicationCase(
  context: StaffContext,
  applicationId: string,
): Promise<ApplicationCase> {
  const application = await getRegionApplication(context, applicationId);
  const isOpen = isOpenState(application.state);
  const reviewer = await context
    .db('staff')
    .where({id: application.reviewer_id})
    .first<{username: string} | undefined>('username');
  await recordAuditEvent(
    context,
    'application_viewed',
    application.id,
    application.person_id,
  );
  return {
    application,
    currentRecord: await readSnapshot(context, application),
    reviewerName: reviewer?.username,
    closureCause: isOpen ? await findClosureCause(context, application) : null,
    mayBeCancelled:
      isOpen &&
      isDeferral(application) &&
      isOverdueByOverAYear(application.due_date, context.today),
    deferralHistory: isDeferral(application)
      ? await readDeferralHistory(context, application)
      : null,
  };
}

export async function viewProofPhoto(
  context: StaffContext,
  applicationId: string,
  photoId: string,
): Promise<Buffer> {
  const application = await getRegionApplication(context, applicationId);
  requireFound(application.attachment_ids.find(id => id === photoId));
  await recordAuditEvent(
    context,
    'photo_viewed',
    photoId,
    application.person_id,
  );
  return readPhoto(context, photoId, 'full');
}
