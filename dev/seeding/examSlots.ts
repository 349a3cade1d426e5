import type {ExamSlotRow} from '../../server/src/db/rows/exams';
import type {Context} from '../../server/src/features/common/context';
import {importRows} from './importRows';

type SlotCsvRow = {
  site_code: string;
  subject: number;
  /** ISO 8601, with an offset. */
  starts_at: string;
  capacity: number;
};

export async function importExamSlot(
  context: Context,
  row: SlotCsvRow,
): Promise<ExamSlotRow> {
  await importRows(context, 'exam-slots', [row]);
  return context
    .db('exam_slots')
    .join('exam_sites', 'exam_sites.id', 'site_id')
    .where({
      code: row.site_code,
      subject: row.subject,
      starts_at: row.starts_at,
    })
    .first('exam_slots.*');
}
