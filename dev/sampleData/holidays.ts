import {listDatesFrom, type CalendarDay} from '@lutong/contract';
import type {Context} from '../../server/src/features/common/context';
import {importRows} from '../seeding/importRows';

type Holiday = [
  nameZh: string,
  nameEn: string,
  firstDate: string,
  dayCount: number,
  workdays: string[],
];

const HOLIDAYS: Holiday[] = [
  ['元旦', 'New Year', '2027-01-01', 3, []],
  ['春节', 'Spring Festival', '2027-02-05', 9, ['2027-01-31', '2027-02-14']],
  ['清明节', 'Qingming Festival', '2027-04-03', 3, []],
  ['劳动节', 'Labour Day', '2027-05-01', 5, ['2027-05-08']],
  ['端午节', 'Dragon Boat Festival', '2027-06-09', 1, []],
  ['中秋节', 'Mid-Autumn Festival', '2027-09-15', 1, []],
  ['国庆节', 'National Day', '2027-10-01', 7, ['2027-09-26', '2027-10-09']],
];

export const CALENDAR_2027 = HOLIDAYS.flatMap<CalendarDay>(
  ([nameZh, nameEn, firstDate, dayCount, workdays]) =>
    [...listDatesFrom(firstDate, dayCount), ...workdays].map(date => ({
      date,
      kind: workdays.includes(date) ? 'workday' : 'holiday',
      nameZh,
      nameEn,
    })),
);

export async function loadHolidays(context: Context): Promise<void> {
  const rows = CALENDAR_2027.map(({date, kind, nameZh, nameEn}) => ({
    date,
    kind,
    name_zh: nameZh,
    name_en: nameEn,
  }));
  await importRows(context, 'holidays', rows);
}
