import {z} from 'zod';
import {executeSql} from '../../../db/sql';
import {createChoiceCell, idNumberCell} from '../cells';
import {examSlotKey, IS_STAGED_SLOT_SQL} from '../examSlotKey';
import {defineImportKind} from '../importKind';

export const examResultImport = defineImportKind({
  rowSchema: z.object({
    ...examSlotKey.cells,
    candidate_id: idNumberCell,
    result: createChoiceCell({
      attended: ['passed', 'failed', '已参加', '已考', '合格', '不合格'],
      absent: ['缺考', '未参加'],
    }),
  }),
  headerAliases: {
    ...examSlotKey.headerAliases,
    candidate_id: ['身份证明号码', '身份证号', '身份证号码'],
    result: ['结果', '考试结果'],
  },
  stagingColumns: {
    ...examSlotKey.stagingColumns,
    person_id: 'uuid',
    result: 'text',
    booking_id: 'uuid',
  },
  deriveColumns: (row, {secrets}) => ({
    person_id: secrets.getPersonId(row.candidate_id),
  }),
  key: {...examSlotKey.key, person_id: 'candidate_id'},
  checks: [
    {
      column: 'starts_at',
      cause: 'No slot has this site, subject and start time',
      invalidWhen: `not exists (select from exam_slots slot where ${IS_STAGED_SLOT_SQL})`,
    },
    {
      column: 'starts_at',
      cause: 'The exam has not started yet',
      invalidWhen: 'starts_at > :now',
    },
  ],
  async mergeStaging({db, now}) {
    await db.raw(`
      update staging set booking_id = booking.id
      from exam_bookings booking join exam_slots slot on slot.id = booking.slot_id
      where ${IS_STAGED_SLOT_SQL}
        and booking.person_id = staging.person_id and booking.state <> 'cancelled'`);
    // A site's list also names the candidates who booked at an office.
    const skipped = await executeSql(
      db,
      'delete from staging where booking_id is null',
    );
    const updated = await executeSql(
      db,
      `update exam_bookings booking set state = staging.result, updated_at = :now
       from staging where booking.id = staging.booking_id and booking.state <> staging.result`,
      {now},
    );
    return {added: 0, updated, skipped};
  },
});
