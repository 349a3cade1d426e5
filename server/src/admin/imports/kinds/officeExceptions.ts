import {z} from 'zod';
import {createTextSchema, MAX_NAME_LENGTH} from '@lutong/contract';
import {codeCell, dateCell} from '../cells';
import {dayHoursCell} from '../hoursCells';
import {defineImportKind} from '../importKind';
import {upsertStaging} from '../upsertStaging';

const stagingColumns = {
  office_code: 'text',
  date: 'date',
  intervals: 'jsonb',
  note: 'text',
};

export const officeExceptionImport = defineImportKind({
  rowSchema: z.object({
    office_code: codeCell,
    date: dateCell,
    hours: dayHoursCell,
    note: createTextSchema(MAX_NAME_LENGTH),
  }),
  optionalColumns: ['note'],
  headerAliases: {
    office_code: ['code', '网点编号', '网点代码', '网点编码'],
    date: ['日期'],
    hours: ['办公时间', '工作时间', '营业时间', '服务时间'],
    note: ['说明', '原因'],
  },
  stagingColumns,
  deriveColumns: ({hours, note}) => ({
    intervals: hours && JSON.stringify(hours),
    note: note || null,
  }),
  key: {office_code: 'office_code', date: 'date'},
  checks: [
    {
      column: 'office_code',
      cause: 'No office has this code. Import the offices first.',
      invalidWhen:
        'not exists (select from offices where code = staging.office_code)',
    },
  ],
  mergeStaging: ({db}) =>
    upsertStaging(db, {
      table: 'office_exceptions',
      columns: Object.keys(stagingColumns),
      keyColumns: ['office_code', 'date'],
    }),
});
