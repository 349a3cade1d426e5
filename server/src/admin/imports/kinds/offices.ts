import {z} from 'zod';
import {convertDatum, isInServiceArea, type Datum} from '@lutong/contract';
import {codeCell, createChoiceCell, regionCell, textCell} from '../cells';
import {weeklyHoursCell} from '../hoursCells';
import {defineImportKind} from '../importKind';
import {businessTypesCell, degreesCell, officePhoneCell} from '../officeCells';
import {upsertStaging} from '../upsertStaging';

const rowSchema = z
  .object({
    code: codeCell,
    region: regionCell,
    name: textCell,
    address: textCell,
    phone: officePhoneCell,
    lat: degreesCell,
    lng: degreesCell,
    datum: createChoiceCell<Datum>({
      wgs84: ['GPS'],
      gcj02: ['高德', '国测局'],
      bd09: ['bd09ll', '百度'],
    }),
    business_types: businessTypesCell,
    hours: weeklyHoursCell,
    status: createChoiceCell({
      active: ['', '正常', '启用'],
      closed: ['停用', '撤销'],
    }),
  })
  .superRefine(({lat, lng}, context) => {
    if (!isInServiceArea({lat, lng})) {
      context.addIssue({
        code: 'custom',
        path: ['lat'],
        message: isInServiceArea({lat: lng, lng: lat})
          ? `lat ${lat} and lng ${lng} are swapped`
          : `lat ${lat}, lng ${lng} is outside mainland China`,
      });
    }
  });

const stagingColumns = {
  code: 'text',
  region: 'text',
  name: 'text',
  address: 'text',
  phone: 'text',
  lat: 'double precision',
  lng: 'double precision',
  business_types: 'text[]',
  weekly_hours: 'jsonb',
  active: 'boolean',
};

export const officeImport = defineImportKind({
  rowSchema,
  optionalColumns: ['status'],
  headerAliases: {
    code: ['网点编号', '网点代码', '网点编码', '编号', '代码', '编码'],
    region: ['地区', '所在地区', '地区代码', '行政区划', '行政区划代码'],
    name: ['名称', '网点名称'],
    address: ['地址', '网点地址', '办公地址', '详细地址'],
    phone: ['电话', '联系电话', '咨询电话'],
    lat: ['latitude', '纬度'],
    lng: ['longitude', 'lon', '经度'],
    datum: ['坐标系', '坐标类型'],
    business_types: ['业务类型', '业务范围', '办理业务', '可办业务'],
    hours: ['办公时间', '工作时间', '营业时间', '服务时间'],
    status: ['状态', '网点状态'],
  },
  stagingColumns,
  deriveColumns({business_types, hours, ...row}) {
    const {lat, lng} = convertDatum(row, row.datum, 'gcj02');
    return {
      lat: lat.toFixed(6),
      lng: lng.toFixed(6),
      business_types: `{${business_types.join(',')}}`,
      weekly_hours: JSON.stringify(hours),
      active: row.status === 'active',
    };
  },
  key: {code: 'code'},
  mergeStaging: ({db}) =>
    upsertStaging(db, {
      table: 'offices',
      columns: Object.keys(stagingColumns),
      keyColumns: ['code'],
    }),
});
