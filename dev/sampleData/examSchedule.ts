import {addToDate, type IsoDate} from '@lutong/contract';
import type {Context} from '../../server/src/features/common/context';
import {importRows, type CsvRow} from '../seeding/importRows';
import {BEIJING, SHANGHAI, SHENZHEN} from './regions';

const SCHEDULE_DAYS = 90;

const SITES = [
  {
    code: 'BJ01',
    region: BEIJING,
    name: '北苑理论考场',
    address: '北京市朝阳区示例路 18 号',
    subjects: [1, 4],
  },
  {
    code: 'BJ02',
    region: BEIJING,
    name: '京南综合考场',
    address: '北京市大兴区示例大街 206 号',
    subjects: [1, 2, 3, 4],
  },
  {
    code: 'SH01',
    region: SHANGHAI,
    name: '浦江综合考场',
    address: '上海市闵行区示例路 900 号',
    subjects: [1, 2, 3, 4],
  },
  {
    code: 'SZ01',
    region: SHENZHEN,
    name: '鹏城综合考场',
    address: '深圳市南山区示例大道 66 号',
    subjects: [1, 2, 3, 4],
  },
];

/** Some afternoons have one seat, so that "Slot full" can be tried. */
function buildSlotRows(
  siteCode: string,
  subject: number,
  today: IsoDate,
): CsvRow[] {
  return Array.from({length: SCHEDULE_DAYS}, (_, dayIndex) => {
    const date = addToDate(today, dayIndex + 1, 'days');
    const key = {site_code: siteCode, subject};
    return [
      {...key, starts_at: `${date} 09:00`, capacity: 40},
      {...key, starts_at: `${date} 14:00`, capacity: 1 + (dayIndex % 4) * 8},
    ];
  }).flat();
}

export async function loadExamSchedule(context: Context): Promise<void> {
  await importRows(
    context,
    'exam-sites',
    SITES.map(({code, region, name, address}) => ({
      code,
      region,
      name,
      address,
    })),
  );
  await importRows(
    context,
    'exam-slots',
    SITES.flatMap(({code, subjects}) =>
      subjects.flatMap(subject => buildSlotRows(code, subject, context.today)),
    ),
  );
}
