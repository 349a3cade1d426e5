import {
  getTargetType,
  isDeferral,
  OPEN_APPLICATION_STATES,
  type Application,
  type ApplicationRequest,
} from '@lutong/contract';
import {getOnlyRow} from '../../db/sql';
import {runAccountQuery} from '../common/accountQuery';
import type {AccountContext} from '../common/context';
import {Refusal, requireFound} from '../common/refusal';
import {linkedLicenceQuery} from '../licence/licenceRecord';
import {requireFeatureEnabled} from '../regions/regions';
import {getLinkedVehicle} from '../vehicles/linkedVehicles';
import {prepareDeferral} from './deferrals';
import {getApplication} from './ownApplications';
import {prepareReplacement} from './replacements';
import {lockTarget, readSnapshot, type Target} from './targets';

/** Refuses a record that the account has not linked. */
async function getLinkedRegion(
  context: AccountContext,
  {kind, target_id}: Target,
): Promise<string> {
  if (getTargetType(kind) === 'vehicle') {
    return (await getLinkedVehicle(context, target_id)).registrationRegion;
  }
  const licence = await runAccountQuery(context, linkedLicenceQuery);
  return requireFound(licence?.id === target_id ? licence : null).issueRegion;
}

async function requireUnsentDraft(
  {db, account}: AccountContext,
  draftId: string,
): Promise<void> {
  const existing = await db('applications')
    .where({person_id: account.personId, draft_id: draftId})
    .first<{id: string} | undefined>('id');
  if (existing) {
    throw new Refusal('idempotency_conflict', {
      details: {existingId: existing.id},
    });
  }
}

async function requireNoOpenApplication(
  {db}: AccountContext,
  {kind, target_id}: Target,
): Promise<void> {
  const existing = await db('applications')
    .where({kind, target_id})
    .whereIn('state', OPEN_APPLICATION_STATES)
    .first<{id: string} | undefined>('id');
  if (existing) {
    throw new Refusal('application_open', {details: {existingId: existing.id}});
  }
}

/** A photo of an earlier application may be attached again. */
async function attachPhotos(
  {db, account}: AccountContext,
  photoIds: string[],
): Promise<void> {
  const rows = await db('photos')
    .where({sender_person_id: account.personId})
    .whereIn('id', photoIds)
    .update({attached: true})
    .returning<{id: string}[]>('id');
  const missingIds = photoIds.filter(id => !rows.some(row => row.id === id));
  if (missingIds.length > 0) {
    throw new Refusal('attachment_missing', {
      details: {attachmentIds: missingIds.join(',')},
    });
  }
}

/** Runs as a business write, so a refusal leaves the photos unattached. */
export async function submitApplication(
  context: AccountContext,
  request: ApplicationRequest,
): Promise<Application> {
  const {db, now, account} = context;
  const target = {
    kind: request.kind,
    target_id: request.targetId,
    person_id: account.personId,
  };
  if (isDeferral(request) && request.draftId) {
    await requireUnsentDraft(context, request.draftId);
  }
  await lockTarget(context, target);
  const region = await getLinkedRegion(context, target);
  await requireFeatureEnabled(
    context,
    isDeferral(request) ? 'deferrals' : 'replacements',
    region,
  );
  await requireNoOpenApplication(context, target);
  const record = requireFound(await readSnapshot(context, target));
  const kindColumns = isDeferral(request)
    ? await prepareDeferral(context, request)
    : await prepareReplacement(context, request, record, region);
  await attachPhotos(context, request.attachments);

  const rows = await db('applications')
    .insert({
      ...target,
      ...kindColumns,
      record_at_submission: record,
      region,
      reason: request.reason,
      attachment_ids: request.attachments,
      state: 'submitted',
      history: JSON.stringify([{state: 'submitted', at: now}]),
      submitted_at: now,
      updated_at: now,
    })
    .returning<{id: string}[]>('id');
  return getApplication(context, getOnlyRow(rows).id);
}
