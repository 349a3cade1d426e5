import type {StaffContext} from '../common/context';

/** `subjectId` is the claim, application or photo; `personId` is whose it is. */
export async function recordAuditEvent(
  {db, staff, now}: StaffContext,
  action: string,
  subjectId: string,
  personId: string,
): Promise<void> {
  await db('audit_events').insert({
    staff_id: staff.id,
    action,
    subject_id: subjectId,
    person_id: personId,
    occurred_at: now,
  });
}
