import {z} from 'zod';
import {createChoiceCell, dateCell, textCell} from '../cells';
import {defineImportKind} from '../importKind';
import {upsertStaging} from '../upsertStaging';

const stagingColumns = {
  date: 'date',
  kind: 'text',
  name_zh: 'text',
  name_en: 'text',
};

export const holidayImport = defineImportKind({
  rowSchema: z.object({
    date: dateCell,
    kind: createChoiceCell({
      holiday: ['休', '放假', '节假日'],
      workday: ['班', '上班', '补班', '调休上班'],
      regular: ['正常', '照常'],
    }),
    name_zh: textCell,
    name_en: textCell,
  }),
  headerAliases: {
    date: ['日期'],
    kind: ['类型', '安排'],
    name_zh: ['名称', '节日', '中文名称'],
    name_en: ['英文名称'],
  },
  stagingColumns,
  key: {date: 'date'},
  mergeStaging: ({db}) =>
    upsertStaging(db, {
      table: 'calendar_days',
      columns: Object.keys(stagingColumns),
      keyColumns: ['date'],
    }),
});
