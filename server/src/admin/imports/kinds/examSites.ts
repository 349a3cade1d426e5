import {z} from 'zod';
import {codeCell, regionCell, textCell} from '../cells';
import {defineImportKind} from '../importKind';
import {upsertStaging} from '../upsertStaging';

const stagingColumns = {
  code: 'text',
  region: 'text',
  name: 'text',
  address: 'text',
};

export const examSiteImport = defineImportKind({
  rowSchema: z.object({
    code: codeCell,
    region: regionCell,
    name: textCell,
    address: textCell,
  }),
  headerAliases: {
    code: ['考场代码', '考场编号'],
    region: ['地区', '行政区划', '行政区划代码'],
    name: ['考场名称', '名称'],
    address: ['考场地址', '地址'],
  },
  stagingColumns,
  key: {code: 'code'},
  mergeStaging: ({db}) =>
    upsertStaging(db, {
      table: 'exam_sites',
      columns: Object.keys(stagingColumns),
      keyColumns: ['code'],
    }),
});
