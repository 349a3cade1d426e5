import {addToDate, appendIdCheckCharacter} from '@lutong/contract';
import {importAndLinkLicence, importAndLinkVehicle} from '../seeding/accounts';
import {importRows, type CsvRow} from '../seeding/importRows';
import {
  buildLicenceRow,
  buildVehicleRow,
  buildViolationRow,
} from '../seeding/registryRows';
import {BEIJING, QINGHAI} from './regions';
import type {SamplePerson} from './samplePerson';

const newOwner: SamplePerson = {
  phone: '13800000001',
  name: '王晓明',
  idNumber: appendIdCheckCharacter('11019919880412001'),
  homeRegion: BEIJING,
  verification: 'verified',
  purpose:
    'Has linked nothing. Owns 京A8K526 (VIN tail 204518), 京AD35719 (731046) and a licence (file number 110000000001).',
  async loadRecords(context, person) {
    const {today} = context;
    const car = buildVehicleRow(person, today, {
      plate_number: '京A8K526',
      vin: 'LZZAB41C7K0204518',
      inspection_due: addToDate(today, 23, 'days'),
    });
    await importRows(context, 'vehicles', [
      car,
      buildVehicleRow(person, today, {
        plate_number: '京AD35719',
        plate_type: '52',
        vin: 'LZZCE6DB2P0731046',
        model: '比亚迪 汉EV',
      }),
    ]);
    await importRows(context, 'licences', [
      buildLicenceRow(person, today, {
        class: 'C1D',
        valid_until: addToDate(today, 2, 'months'),
        points_used: 3,
      }),
    ]);
    await importRows(context, 'violations', [
      buildViolationRow(car, today, {number: '1101000000000001'}),
    ]);
  },
};

const fleetOwner: SamplePerson = {
  phone: '13800000002',
  name: '李建国',
  idNumber: appendIdCheckCharacter('11019919720908003'),
  homeRegion: BEIJING,
  verification: 'verified',
  purpose:
    'Has linked a licence and five vehicles in every status. A sixth, 京P30M61 (VIN tail 550006), needs room.',
  async loadRecords(context, person) {
    const {today} = context;
    const linkedVehicles: CsvRow[] = [
      {
        plate_number: '京Q57L90',
        model: '别克 GL8',
        insurance_due: addToDate(today, 6, 'days'),
      },
      {
        plate_number: '京AG4417',
        plate_type: '01',
        model: '解放 J6L',
        inspection_due: addToDate(today, -12, 'days'),
      },
      {plate_number: '京A20836D', plate_type: '51', model: '福田 智蓝'},
      {plate_number: '京M91H45', model: '丰田 凯美瑞', status: 'seized'},
      {
        plate_number: '京B7V203',
        plate_type: '07',
        model: '豪爵 DK150',
        status: 'scrapped',
      },
    ];
    for (const [index, columns] of linkedVehicles.entries()) {
      await importAndLinkVehicle(
        context,
        buildVehicleRow(person, today, {
          vin: `LZZFD52E8J055000${index + 1}`,
          ...columns,
        }),
      );
    }
    await importRows(context, 'vehicles', [
      buildVehicleRow(person, today, {
        plate_number: '京P30M61',
        vin: 'LZZFD52E8J0550006',
      }),
    ]);
    await importAndLinkLicence(
      context,
      buildLicenceRow(person, today, {
        class: 'B2E',
        valid_until: '长期',
        review_due: addToDate(today, 45, 'days'),
        points_used: 9,
      }),
    );
  },
};

const gatedOwner: SamplePerson = {
  phone: '13800000003',
  name: '马文静',
  idNumber: appendIdCheckCharacter('63019919900317002'),
  homeRegion: QINGHAI,
  verification: 'verified',
  purpose:
    'Lives in Qinghai, where every function is off. Linking 青A2C683 (VIN tail 418203) is refused.',
  async loadRecords(context, person) {
    await importRows(context, 'vehicles', [
      buildVehicleRow(person, context.today, {
        plate_number: '青A2C683',
        vin: 'LZZGH37F1L0418203',
        model: '哈弗 H6',
      }),
    ]);
  },
};

export const LINKING_PEOPLE = [newOwner, fleetOwner, gatedOwner];
