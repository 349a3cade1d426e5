import {OPEN_APPLICATION_STATES, type Page} from '@lutong/contract';
import type {StaffContext} from '../common/context';
import {readPage} from '../common/paging';
import {requireFound} from '../common/refusal';
import {filterByRegions} from '../regions/regionFilter';
import {
  selectApplications,
  type ApplicationQuery,
  type ApplicationWithOffice,
} from './ownApplications';

/** Matches the index `applications_queue`. Replacements have no due date and sort last. */
const QUEUE_DATE_SQL = `coalesce(due_date, 'infinity')`;
const QUEUE_ORDER_SQL = `${QUEUE_DATE_SQL}, sequence`;

export const QUEUE_FILTERS = [
  'all',
  'deferrals',
  'replacements',
  'issuing',
] as const;
type QueueFilter = (typeof QUEUE_FILTERS)[number];

const FILTER_SQL: Record<QueueFilter, string> = {
  all: 'true',
  deferrals: `${QUEUE_DATE_SQL} < 'infinity'`,
  replacements: `${QUEUE_DATE_SQL} = 'infinity' and state <> 'approved'`,
  issuing: `${QUEUE_DATE_SQL} = 'infinity' and state = 'approved'`,
};

function selectRegionApplications(context: StaffContext): ApplicationQuery {
  return selectApplications(context).where(
    filterByRegions('region', context.staff.regions),
  );
}

export function listOpenCases(
  context: StaffContext,
  filter: QueueFilter,
  after: string | undefined,
): Promise<Page<ApplicationWithOffice>> {
  const query = selectRegionApplications(context)
    .whereIn('state', OPEN_APPLICATION_STATES)
    .whereRaw(FILTER_SQL[filter])
    .orderByRaw(QUEUE_ORDER_SQL);
  if (after) {
    query.whereRaw(
      `(${QUEUE_ORDER_SQL}) > (select ${QUEUE_ORDER_SQL} from applications where sequence = ?)`,
      [after],
    );
  }
  return readPage(query);
}

/** Refuses an application outside the reviewer's regions. */
export async function getRegionApplication(
  context: StaffContext,
  applicationId: string,
): Promise<ApplicationWithOffice> {
  const [row] = await selectRegionApplications(context).where(
    'id',
    applicationId,
  );
  return requireFound(row);
}

export async function findIdByReference(
  context: StaffContext,
  reference: string,
): Promise<string | undefined> {
  const [row] = await selectRegionApplications(context).where(
    'sequence',
    reference,
  );
  return row?.id;
}
