import {addToDate, type IsoDate} from '@lutong/contract';
import type {Person} from './accounts';
import type {CsvRow} from './importRows';

export function buildInvoiceRow(
  buyer: Person,
  today: IsoDate,
  columns: CsvRow,
): CsvRow {
  return {
    issued_on: addToDate(today, -2, 'days'),
    buyer_id: buyer.idNumber,
    model: '吉利 星瑞',
    plate_type: '02',
    region: buyer.homeRegion,
    ...columns,
  };
}
