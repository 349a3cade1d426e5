import {addToDate, type IsoDate} from '@lutong/contract';
import type {Person} from './accounts';
import type {CsvRow} from './importRows';

export function buildVehicleRow(
  owner: Person,
  today: IsoDate,
  columns: CsvRow,
): CsvRow {
  return {
    plate_type: '02',
    model: '大众 朗逸',
    region: owner.homeRegion,
    owner_name: owner.name,
    owner_id: owner.idNumber,
    owned_since: addToDate(today, -3, 'years'),
    status: 'normal',
    inspection_due: addToDate(today, 200, 'days'),
    insurance_due: addToDate(today, 300, 'days'),
    ...columns,
  };
}

export function buildLicenceRow(
  holder: Person,
  today: IsoDate,
  columns: CsvRow,
): CsvRow {
  return {
    number: holder.idNumber,
    holder_name: holder.name,
    file_number: `1100${holder.phone.slice(-8)}`,
    class: 'C1',
    region: holder.homeRegion,
    valid_until: addToDate(today, 4, 'years'),
    review_due: '',
    medical_due: '',
    status: 'valid',
    points_used: 0,
    as_of: today,
    ...columns,
  };
}

export function buildViolationRow(
  vehicle: CsvRow,
  today: IsoDate,
  columns: CsvRow,
): CsvRow {
  return {
    vin: vehicle.vin,
    occurred_at: `${addToDate(today, -3, 'days')} 08:42`,
    place: '北四环中路学院桥东',
    region: vehicle.region,
    code: '1352',
    description: '超过规定时速百分之二十以上',
    fine: 200,
    points: 3,
    state: 'unhandled',
    ...columns,
  };
}
