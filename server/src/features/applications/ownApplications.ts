import type {Knex} from 'knex';
import {
  CLOSED_APPLICATION_STATES,
  OPEN_APPLICATION_STATES,
  type Application,
  type Page,
  type ParsedRequest,
} from '@lutong/contract';
import type {ApplicationRow} from '../../db/rows/applications';
import type {AccountContext, Context} from '../common/context';
import {readPageBySequence} from '../common/paging';
import {requireFound} from '../common/refusal';
import {transitionApplication} from './transitions';

export type ApplicationWithOffice = ApplicationRow & {
  pickup_office: Application['pickupOffice'];
};
export type ApplicationQuery = Knex.QueryBuilder<
  ApplicationRow,
  ApplicationWithOffice[]
>;

const STATES_BY_FILTER = {
  open: OPEN_APPLICATION_STATES,
  closed: CLOSED_APPLICATION_STATES,
};

export function selectApplications({db}: Context): ApplicationQuery {
  return db<ApplicationRow>('applications').select<ApplicationWithOffice[]>(
    '*',
    db.raw(`(
      select json_build_object('id', id, 'name', name, 'address', address)
      from offices where offices.id = pickup_office_id) as pickup_office`),
  );
}

function selectOwnApplications(context: AccountContext): ApplicationQuery {
  const {verification, personId} = context.account;
  // An unverified account only claims to be this person.
  return selectApplications(context).whereIn(
    'person_id',
    verification === 'verified' ? [personId] : [],
  );
}

function toApplication(
  row: ApplicationWithOffice,
  accountId: string,
): Application {
  const record = row.record_at_submission;
  // The request schema tied `reason` and the dates to `kind` at submission.
  return {
    id: row.id,
    userId: accountId,
    reference: row.sequence,
    draftId: row.draft_id,
    kind: row.kind,
    targetId: row.target_id,
    plateNumber: 'plateNumber' in record ? record.plateNumber : null,
    reason: row.reason,
    note: row.note,
    attachments: row.attachment_ids,
    dueDate: row.due_date,
    requestedDate: row.requested_date,
    deliveryAddress: row.delivery_address,
    pickupOffice: row.pickup_office,
    region: row.region,
    state: row.state,
    rejectReason: row.reject_reason,
    closureCause: row.closure_cause,
    submittedAt: row.submitted_at.toISOString(),
    history: row.history,
  } as Application;
}

export function listApplications(
  context: AccountContext,
  {filter, after}: ParsedRequest<'listApplications'>['query'],
): Promise<Page<Application>> {
  const query = selectOwnApplications(context);
  if (filter) {
    query.whereIn('state', STATES_BY_FILTER[filter]);
  }
  return readPageBySequence(query, after, (row: ApplicationWithOffice) =>
    toApplication(row, context.account.id),
  );
}

export async function getApplication(
  context: AccountContext,
  applicationId: string,
): Promise<Application> {
  const [row] = await selectOwnApplications(context).where('id', applicationId);
  return toApplication(requireFound(row), context.account.id);
}

export async function withdrawApplication(
  context: AccountContext,
  applicationId: string,
): Promise<Application> {
  const {id} = await getApplication(context, applicationId);
  await transitionApplication(context, id, 'withdraw');
  return getApplication(context, id);
}
