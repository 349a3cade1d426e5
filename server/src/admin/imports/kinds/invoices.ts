import {z} from 'zod';
import {invoiceNumberSchema, vinSchema} from '@lutong/contract';
import {
  createIdentifierCell,
  dateCell,
  idNumberCell,
  plateTypeCell,
  regionCell,
  textCell,
} from '../cells';
import {defineImportKind} from '../importKind';
import {reconcilePlatesWithInvoices} from '../reconcilePlates';
import {upsertStaging} from '../upsertStaging';

const stagingColumns = {
  vin: 'text collate "C"',
  number: 'text',
  issued_on: 'date',
  buyer_person_id: 'uuid',
  model: 'text',
  plate_type: 'text',
  region: 'text',
};

export const invoiceImport = defineImportKind({
  rowSchema: z.object({
    number: createIdentifierCell(invoiceNumberSchema),
    vin: createIdentifierCell(vinSchema),
    issued_on: dateCell,
    buyer_id: idNumberCell,
    model: textCell,
    plate_type: plateTypeCell,
    region: regionCell,
  }),
  headerAliases: {
    number: ['invoice_number', '发票号码'],
    vin: ['车辆识别代号', '车辆识别代码', '车架号', '车架号码'],
    issued_on: ['开票日期'],
    buyer_id: ['身份证明号码', '身份证号', '身份证号码', '购买方身份证号'],
    model: ['厂牌型号', '品牌型号', '车型'],
    plate_type: ['号牌种类', '号牌类型'],
    region: ['登记地', '地区', '行政区划', '行政区划代码'],
  },
  stagingColumns,
  deriveColumns: (row, {secrets}) => ({
    buyer_person_id: secrets.getPersonId(row.buyer_id),
  }),
  key: {vin: 'vin'},
  checks: [
    {
      column: 'issued_on',
      cause: 'The date is in the future',
      invalidWhen: `issued_on::timestamp at time zone 'Asia/Shanghai' > :now`,
    },
  ],
  async mergeStaging(context) {
    const counts = await upsertStaging(context.db, {
      table: 'invoices',
      columns: Object.keys(stagingColumns),
      keyColumns: ['vin'],
      versionColumn: 'issued_on',
    });
    await reconcilePlatesWithInvoices(context);
    return counts;
  },
});
