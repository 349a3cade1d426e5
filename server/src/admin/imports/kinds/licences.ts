import {z} from 'zod';
import {
  fileNumberSchema,
  licenceClassesSchema,
  personNameSchema,
  type LicenceStatus,
} from '@lutong/contract';
import {closeObsoleteApplications} from '../../../features/applications/closure';
import {notifyHighPoints} from '../../../features/licence/points';
import {
  createChoiceCell,
  createIdentifierCell,
  createIntegerCell,
  idNumberCell,
  optionalDateCell,
  regionCell,
  timestampCell,
} from '../cells';
import {defineImportKind} from '../importKind';
import {upsertStaging} from '../upsertStaging';

// The registry keeps counting after a licence is withheld at 12.
const MAX_REGISTRY_POINTS = 999;

const rowSchema = z
  .object({
    number: idNumberCell,
    holder_name: personNameSchema,
    file_number: createIdentifierCell(fileNumberSchema),
    class: licenceClassesSchema,
    region: regionCell,
    valid_until: optionalDateCell,
    review_due: optionalDateCell,
    medical_due: optionalDateCell,
    status: createChoiceCell<LicenceStatus>({
      valid: ['正常', '有效'],
      expired: ['逾期未换证', '过期', '已过期'],
      suspended: ['暂扣', '扣留', '停止使用'],
      revoked: ['吊销', '撤销', '注销'],
    }),
    points_used: createIntegerCell(0, MAX_REGISTRY_POINTS),
    as_of: timestampCell,
  })
  .refine(row => row.status !== 'expired' || row.valid_until !== null, {
    path: ['valid_until'],
    error: 'An expired licence needs its expiry date',
  });

const stagingColumns = {
  person_id: 'uuid',
  holder_name: 'text',
  file_number: 'text',
  class: 'text',
  region: 'text',
  valid_until: 'date',
  review_due: 'date',
  medical_due: 'date',
  status: 'text',
  points_used: 'integer',
  as_of: 'timestamptz',
};

export const licenceImport = defineImportKind({
  rowSchema,
  headerAliases: {
    number: [
      '证号',
      '驾驶证号',
      '驾驶证号码',
      '身份证明号码',
      '身份证号',
      '身份证号码',
    ],
    holder_name: ['姓名', '持证人', '驾驶人姓名'],
    file_number: ['档案编号'],
    class: ['准驾车型'],
    region: ['发证地', '核发地', '地区', '行政区划', '行政区划代码'],
    valid_until: ['有效期止', '有效期至'],
    review_due: ['审验有效期止', '下一审验日期', '审验日期'],
    medical_due: ['下一体检日期', '体检日期', '提交身体条件证明日期'],
    status: ['状态', '驾驶证状态'],
    points_used: ['累积记分', '累计记分', '记分'],
    as_of: ['数据截止时间', '截止时间', '数据日期', '更新时间'],
  },
  stagingColumns,
  deriveColumns: (row, {secrets}) => ({
    person_id: secrets.getPersonId(row.number),
  }),
  key: {person_id: 'number'},
  checks: [
    {
      column: 'as_of',
      cause: 'The time is in the future',
      invalidWhen: 'as_of > :now',
    },
  ],
  async mergeStaging(context) {
    const counts = await upsertStaging(context.db, {
      table: 'licences',
      columns: Object.keys(stagingColumns),
      keyColumns: ['person_id'],
      versionColumn: 'as_of',
    });
    await notifyHighPoints(context, context.db('staging').select('person_id'));
    await closeObsoleteApplications(
      context,
      'licence',
      context
        .db('staging')
        .joinRaw('join licences using (person_id)')
        .select('id'),
    );
    return counts;
  },
});
