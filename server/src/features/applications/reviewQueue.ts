import type {Page} from '@lutong/contract';
import type {StaffContext} from '../common/context';
import {readPage} from '../common/paging';
import {requireFound} from '../common/refusal';
import {filterByRegions} from '../regions/regionFilter';
import {selectQueueHeads} from '../staff/queueHeads';
import {
  selectApplications,
  type ApplicationQuery,
  type ApplicationWithOffice,
} from './ownApplications';

const SORT_COLUMNS = ['queue_date', 'sequence'];

/** The values of the generated column `queue`. */
const QUEUES = ['deferrals', 'replacements', 'issuing'] as const;
export const QUEUE_FILTERS = ['all', ...QUEUES] as const;
type QueueFilter = (typeof QUEUE_FILTERS)[number];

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
  const {db} = context;
  const candidates = db('applications');
  if (after) {
    candidates.whereRaw('(??) > ?', [
      SORT_COLUMNS,
      db('applications').where({sequence: after}).select(SORT_COLUMNS),
    ]);
  }
  const queues = (filter === 'all' ? QUEUES : [filter]).map(queue =>
    candidates.clone().where({queue}),
  );
  const heads = selectQueueHeads(context, queues, 'region', SORT_COLUMNS);
  return readPage(
    selectApplications(context)
      .whereIn(SORT_COLUMNS, heads)
      .orderBy(SORT_COLUMNS),
  );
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
