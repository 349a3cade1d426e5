import {addToDate, FEATURES} from '@lutong/contract';
import type {Context} from '../../server/src/features/common/context';
import {importRows, type CsvRow} from '../seeding/importRows';
import {loadHolidays} from './holidays';
import {SAMPLE_CITIES} from './officeSites';
import {BEIJING, SHANGHAI} from './regions';

const STREETS = ['通途路', '安行街', '畅达大道', '顺通路'];

const OFFICE_TYPES = [
  {
    suffix: '车管服务中心',
    business_types: FEATURES.join('|'),
    hours: 'Mo-Fr 08:30-17:30; Sa 09:00-16:00',
  },
  {
    suffix: '交通服务大厅',
    business_types: 'vehicles|licence|replacements|deferrals',
    hours: 'Mo-Fr 09:00-12:00,13:30-17:00; Sa 09:00-12:00',
  },
  {
    suffix: '违法处理服务站',
    business_types: 'violations',
    hours: 'Mo-Fr 09:00-12:00,13:30-17:00',
  },
  {
    suffix: '驾驶人服务站',
    business_types: 'licence|exams|replacements|deferrals',
    hours: '周一至周五 8:30-11:30，14:00-18:00',
  },
  {
    suffix: '政务服务中心交管窗口',
    business_types: 'vehicles|licence|violations|replacements',
    hours: 'Mo-Fr 09:00-20:00; Sa-Su 10:00-16:00',
  },
];

/** Names and streets are fictional. No real local number starts with 0. */
function buildOfficeRows(): CsvRow[] {
  return SAMPLE_CITIES.flatMap(({region, name, areaCode, districts}) =>
    districts.map(([district, lat, lng], index) => {
      const {suffix, ...columns} = OFFICE_TYPES[index % OFFICE_TYPES.length];
      return {
        code: `${region}-${index + 1}`,
        region,
        name: district + suffix,
        address: `${name}${district}${STREETS[index % STREETS.length]}${18 + index * 7}号`,
        phone: `${areaCode}-00000${101 + index}`,
        lat,
        lng,
        datum: 'gcj02',
        ...columns,
      };
    }),
  );
}

export async function loadOffices(context: Context): Promise<void> {
  await loadHolidays(context);
  await importRows(context, 'offices', buildOfficeRows());
  await importRows(
    context,
    'office-exceptions',
    [BEIJING, SHANGHAI].flatMap(region => [
      {
        office_code: `${region}-2`,
        date: addToDate(context.today, 4, 'days'),
        hours: '09:00-12:00',
        note: '下午系统维护',
      },
      {
        office_code: `${region}-3`,
        date: context.today,
        hours: 'closed',
        note: '设备检修',
      },
    ]),
  );
}
