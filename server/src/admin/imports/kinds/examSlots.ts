import {z} from 'zod';
import {createIntegerCell} from '../cells';
import {examSlotKey, IS_STAGED_SLOT_SQL} from '../examSlotKey';
import {defineImportKind} from '../importKind';
import {upsertStaging} from '../upsertStaging';

const MAX_CAPACITY = 10_000;

export const examSlotImport = defineImportKind({
  rowSchema: z.object({
    ...examSlotKey.cells,
    capacity: createIntegerCell(0, MAX_CAPACITY),
  }),
  headerAliases: {
    ...examSlotKey.headerAliases,
    capacity: ['名额', '考试名额', '计划人数'],
  },
  stagingColumns: {
    ...examSlotKey.stagingColumns,
    capacity: 'integer',
    site_id: 'uuid',
  },
  key: examSlotKey.key,
  checks: [
    {
      column: 'site_code',
      cause: 'No exam site has this code. Import the exam sites first.',
      invalidWhen:
        'not exists (select from exam_sites where code = staging.site_code)',
    },
    {
      column: 'capacity',
      cause:
        'More seats than this are already booked. Keep the capacity at or above the number of bookings.',
      // The lock stops a booking from arriving between this check and the merge.
      invalidWhen: `capacity < (
        select booked from exam_slots slot
        where ${IS_STAGED_SLOT_SQL} and slot.capacity > staging.capacity
        for no key update)`,
    },
  ],
  async mergeStaging({db}) {
    await db.raw(`
      update staging set site_id = site.id
      from exam_sites site where site.code = staging.site_code`);
    const keyColumns = ['site_id', 'subject', 'starts_at'];
    return upsertStaging(db, {
      table: 'exam_slots',
      columns: [...keyColumns, 'capacity'],
      keyColumns,
    });
  },
});
