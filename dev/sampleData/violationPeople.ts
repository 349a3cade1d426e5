import {addToDate, appendIdCheckCharacter} from '@lutong/contract';
import type {AccountContext} from '../../server/src/features/common/context';
import {
  importAndLinkLicence,
  importAndLinkVehicle,
  type Person,
} from '../seeding/accounts';
import {importEvidencePhotos} from '../seeding/evidencePhotos';
import {importRows, type CsvRow} from '../seeding/importRows';
import {
  buildLicenceRow,
  buildVehicleRow,
  buildViolationRow,
} from '../seeding/registryRows';
import {BEIJING} from './regions';
import type {SamplePerson} from './samplePerson';

const SPEEDING: CsvRow = {};
const RED_LIGHT: CsvRow = {
  place: '朝阳路与东三环辅路交叉口',
  code: '1625',
  description: '不按交通信号灯指示通行',
  points: 6,
};
const PARKING: CsvRow = {
  place: '中关村南大街',
  code: '1039',
  description: '违反规定停放机动车',
  points: 0,
};

async function loadDriverRecords(
  context: AccountContext,
  person: Person,
  pointsUsed: number,
  violations: CsvRow[],
): Promise<void> {
  const {today} = context;
  const suffix = person.phone.slice(-2);
  const vehicle = buildVehicleRow(person, today, {
    plate_number: `京N6W2${suffix}`,
    vin: `LZZVW28B5M06600${suffix}`,
  });
  await importAndLinkVehicle(context, vehicle);
  await importAndLinkLicence(
    context,
    buildLicenceRow(person, today, {points_used: pointsUsed}),
  );
  const rows = violations.map((columns, index) =>
    buildViolationRow(vehicle, today, {
      number: `110100000000${suffix}0${index}`,
      occurred_at: `${addToDate(today, -2 - 6 * index, 'days')} ${8 + index}:42`,
      ...columns,
    }),
  );
  await importRows(context, 'violations', rows);
  await importEvidencePhotos(
    context,
    rows.map(row => row.number),
  );
}

const finedDriver: SamplePerson = {
  phone: '13800000031',
  name: '韩雪松',
  idNumber: appendIdCheckCharacter('11019919850623031'),
  homeRegion: BEIJING,
  verification: 'verified',
  purpose:
    'Has 6 points and violations to handle and pay, among them a warning and one in Xining, where handling is off.',
  loadRecords: (context, person) =>
    loadDriverRecords(context, person, 6, [
      SPEEDING,
      RED_LIGHT,
      {...PARKING, fine: 0},
      {...SPEEDING, region: '630100', place: '昆仑大道西段'},
      PARKING,
      {...PARKING, state: 'handled_unpaid'},
      {...RED_LIGHT, state: 'paid'},
    ]),
};

const driverNearLimit: SamplePerson = {
  phone: '13800000032',
  name: '曹静怡',
  idNumber: appendIdCheckCharacter('11019919921105032'),
  homeRegion: BEIJING,
  verification: 'verified',
  purpose: 'Has 11 points, so handling a 3-point violation is refused.',
  loadRecords: (context, person) =>
    loadDriverRecords(context, person, 11, [SPEEDING]),
};

export const VIOLATION_PEOPLE = [finedDriver, driverNearLimit];
