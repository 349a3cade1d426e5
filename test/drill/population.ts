import {addToDate, getVinTail, MAX_LINKED_VEHICLES} from '@lutong/contract';
import {BEIJING, loadRegions} from '../../dev/sampleData/regions';
import {insertAccount} from '../../dev/seeding/accounts';
import {importRows} from '../../dev/seeding/importRows';
import {buildInvoiceRow} from '../../dev/seeding/invoiceRows';
import {
  buildLicenceRow,
  buildVehicleRow,
  buildViolationRow,
} from '../../dev/seeding/registryRows';
import {createSession} from '../../server/src/features/auth/sessions';
import {buildPerson, generateDigits} from '../support/factories';

// Each count exceeds a limit, so that every limit is contested.
const VEHICLES_PER_USER = MAX_LINKED_VEHICLES + 1;
const THREE_POINT_VIOLATIONS_PER_USER = 5;
const USERS_PER_SLOT = 5;
const SLOT_CAPACITY = 2;

function buildRegistryRows(person, today) {
  const generateVin = () => `LZZAB41C7K0${generateDigits(6)}`;
  const vehicles = Array.from({length: VEHICLES_PER_USER}, () =>
    buildVehicleRow(person, today, {
      plate_number: `京A${generateDigits(5)}`,
      vin: generateVin(),
    }),
  );
  return {
    vehicles,
    licences: [buildLicenceRow(person, today, {})],
    violations: Array.from({length: THREE_POINT_VIOLATIONS_PER_USER}, () =>
      buildViolationRow(vehicles[0], today, {number: generateDigits(16)}),
    ),
    invoices: [
      buildInvoiceRow(person, today, {
        number: generateDigits(8),
        vin: generateVin(),
      }),
    ],
  };
}

async function importSlots(context, slotCount: number) {
  const codes = Array.from({length: slotCount}, (_item, index) => `K${index}`);
  await importRows(
    context,
    'exam-sites',
    codes.map(code => ({
      code,
      region: BEIJING,
      name: '示例考场',
      address: '示例路 1 号',
    })),
  );
  const startsAt = `${addToDate(context.today, 10, 'days')} 09:00`;
  await importRows(
    context,
    'exam-slots',
    codes.map(code => ({
      site_code: code,
      subject: 1,
      starts_at: startsAt,
      capacity: SLOT_CAPACITY,
    })),
  );
  return context.db('exam_slots').pluck('id');
}

/** Verified users with registry records, and the input of each one's writes. */
export async function loadPopulation(context, userCount: number) {
  await loadRegions(context);
  await importRows(context, 'plate-series', [
    {
      region: BEIJING,
      plate_type: '02',
      first_number: '京NK0000',
      last_number: '京NK9999',
    },
  ]);
  const slotIds = await importSlots(
    context,
    Math.ceil(userCount / USERS_PER_SLOT),
  );
  const people = Array.from({length: userCount}, () => buildPerson());
  const registry = people.map(person =>
    buildRegistryRows(person, context.today),
  );
  for (const kind of Object.keys(registry[0])) {
    await importRows(
      context,
      kind,
      registry.flatMap(rows => rows[kind]),
    );
  }

  const users = [];
  for (const [index, person] of people.entries()) {
    const {vehicles, licences, violations, invoices} = registry[index];
    const {account} = await insertAccount(context, person, 'verified');
    users.push({
      token: await createSession(context, person.phone, account.id),
      vehicleLinks: vehicles.map(row => ({
        plateNumber: row.plate_number,
        plateType: row.plate_type,
        vinTail6: getVinTail(row.vin),
      })),
      licenceLink: {fileNumber: licences[0].file_number},
      invoiceLookup: {invoiceNumber: invoices[0].number, vin: invoices[0].vin},
      violationIds: await context
        .db('violations')
        .whereIn(
          'number',
          violations.map(row => row.number),
        )
        .pluck('id'),
      slotId: slotIds[Math.floor(index / USERS_PER_SLOT)],
    });
  }
  return users;
}
