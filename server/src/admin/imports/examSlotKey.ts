import {formatBeijingTime} from '@lutong/contract';
import {codeCell, createChoiceCell, timestampCell} from './cells';

/** The three columns that name a slot, in the slots file and in the results file. */
export const examSlotKey = {
  cells: {
    site_code: codeCell,
    subject: createChoiceCell({
      '1': ['科目一', '科目1', '科一'],
      '2': ['科目二', '科目2', '科二'],
      '3': ['科目三', '科目3', '科三'],
      '4': ['科目四', '科目4', '科四'],
    }),
    // A spreadsheet that drops the time leaves midnight.
    starts_at: timestampCell.refine(
      instant => !formatBeijingTime(instant).endsWith('00:00'),
      'Include the start time, as in 2027-01-07 09:00',
    ),
  },
  headerAliases: {
    site_code: ['考场代码', '考场编号'],
    subject: ['科目', '考试科目'],
    starts_at: ['考试时间', '开考时间'],
  },
  stagingColumns: {
    site_code: 'text',
    subject: 'integer',
    starts_at: 'timestamptz',
  },
  key: {site_code: 'site_code', subject: 'subject', starts_at: 'starts_at'},
};

/** True where `slot`, a row of `exam_slots`, is the one that `staging` names. */
export const IS_STAGED_SLOT_SQL = `
  slot.site_id = (select id from exam_sites where code = staging.site_code)
  and slot.subject = staging.subject and slot.starts_at = staging.starts_at`;
