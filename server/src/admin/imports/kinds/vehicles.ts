import {z} from 'zod';
import {
  listMatchingPlateTypes,
  personNameSchema,
  plateNumberSchema,
  vinSchema,
  type VehicleStatus,
} from '@lutong/contract';
import {executeSql} from '../../../db/sql';
import {closeObsoleteApplications} from '../../../features/applications/closure';
import {getAccountExistsSql} from '../../../features/reminders/createReminder';
import {
  createChoiceCell,
  createIdentifierCell,
  dateCell,
  idNumberCell,
  plateTypeCell,
  regionCell,
  textCell,
} from '../cells';
import {defineImportKind, type ImportContext} from '../importKind';
import {reconcilePlatesWithVehicles} from '../reconcilePlates';
import {upsertStaging} from '../upsertStaging';

const rowSchema = z
  .object({
    plate_number: plateNumberSchema,
    plate_type: plateTypeCell,
    vin: createIdentifierCell(vinSchema),
    model: textCell,
    region: regionCell,
    owner_name: personNameSchema,
    owner_id: idNumberCell,
    owned_since: dateCell,
    status: createChoiceCell<VehicleStatus>({
      normal: ['正常'],
      inspection_overdue: ['逾期未检验'],
      seized: ['查封', '扣留'],
      scrapped: ['报废', '注销'],
    }),
    inspection_due: dateCell,
    insurance_due: dateCell,
  })
  .refine(
    row => listMatchingPlateTypes(row.plate_number).includes(row.plate_type),
    {
      path: ['plate_type'],
      error: 'plate_type_mismatch',
    },
  );

const stagingColumns = {
  vin: 'text collate "C"',
  plate_number: 'text collate "C"',
  plate_type: 'text',
  model: 'text',
  region: 'text',
  owner_name: 'text',
  owner_person_id: 'uuid',
  owned_since: 'date',
  status: 'text',
  inspection_due: 'date',
  insurance_due: 'date',
};

/** Remembers the seller's plate: the buyer's new one must not reach the seller. */
async function recordTransfers({db}: ImportContext): Promise<void> {
  await db.raw(`
    create temporary table transfers as
    select vehicle.id as vehicle_id, vehicle.plate_number
    from staging join vehicles vehicle using (vin)
    where staging.owner_person_id <> vehicle.owner_person_id
      and staging.owned_since >= vehicle.owned_since`);
}

async function endSellerLinks({db, now}: ImportContext): Promise<void> {
  await executeSql(
    db,
    `with ended as (
       delete from vehicle_links link using transfers
       where link.vehicle_id = transfers.vehicle_id
       returning link.account_id, transfers.plate_number
     )
     insert into reminders (account_id, kind, target_id, details, created_at)
     select account_id, 'account_notice', account_id,
       jsonb_build_object('notice', 'vehicle_transferred', 'plateNumber', plate_number), :now
     from ended where ${getAccountExistsSql('account_id')}`,
    {now},
  );
}

export const vehicleImport = defineImportKind({
  rowSchema,
  headerAliases: {
    plate_number: ['号牌号码', '车牌号', '车牌号码'],
    plate_type: ['号牌种类', '号牌类型'],
    vin: ['车辆识别代号', '车辆识别代码', '车架号'],
    model: ['品牌型号', '车辆型号', '车型'],
    region: ['登记地', '地区', '行政区划', '行政区划代码'],
    owner_name: ['所有人', '机动车所有人', '所有人姓名', '车主姓名'],
    owner_id: ['身份证明号码', '身份证号', '身份证号码', '所有人身份证号'],
    owned_since: ['取得日期', '转移登记日期', '转让登记日期', '登记日期'],
    status: ['状态', '机动车状态', '车辆状态'],
    inspection_due: ['检验有效期止', '检验有效期至'],
    insurance_due: [
      '保险终止日期',
      '保险有效期止',
      '保险有效期至',
      '交强险到期日',
    ],
  },
  stagingColumns,
  deriveColumns: (row, {secrets}) => ({
    owner_person_id: secrets.getPersonId(row.owner_id),
  }),
  key: {vin: 'vin'},
  checks: [
    {
      column: 'owned_since',
      cause: 'The date is in the future',
      invalidWhen: `owned_since::timestamp at time zone 'Asia/Shanghai' > :now`,
    },
  ],
  async mergeStaging(context) {
    await recordTransfers(context);
    const counts = await upsertStaging(context.db, {
      table: 'vehicles',
      columns: Object.keys(stagingColumns),
      keyColumns: ['vin'],
      versionColumn: 'owned_since',
    });
    await endSellerLinks(context);
    await reconcilePlatesWithVehicles(context);
    await closeObsoleteApplications(
      context,
      'vehicle',
      context.db('staging').joinRaw('join vehicles using (vin)').select('id'),
    );
    return counts;
  },
});
