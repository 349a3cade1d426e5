import {z} from 'zod';
import {getProvinceCode} from '@lutong/contract';
import {regionCell, textCell} from '../cells';
import {defineImportKind} from '../importKind';
import {upsertStaging} from '../upsertStaging';

const stagingColumns = {code: 'text', name_zh: 'text', name_en: 'text'};

export const cityImport = defineImportKind({
  rowSchema: z.object({
    code: regionCell.refine(
      code => code !== getProvinceCode(code),
      'Provinces are built in. List cities only.',
    ),
    name_zh: textCell,
    name_en: textCell,
  }),
  headerAliases: {
    code: ['行政区划代码'],
    name_zh: ['名称', '中文名称'],
    name_en: ['英文名称'],
  },
  stagingColumns,
  key: {code: 'code'},
  mergeStaging: ({db}) =>
    upsertStaging(db, {
      table: 'cities',
      columns: Object.keys(stagingColumns),
      keyColumns: ['code'],
    }),
});
