import {appendIdCheckCharacter} from '@lutong/contract';
import {BEIJING} from '../../dev/sampleData/regions';
import {
  importAndLinkLicence,
  importAndLinkVehicle,
  insertAccount,
} from '../../dev/seeding/accounts';
import {importRows} from '../../dev/seeding/importRows';
import {
  buildLicenceRow,
  buildVehicleRow,
  buildViolationRow,
} from '../../dev/seeding/registryRows';
import {createSession} from '../../server/src/features/auth/sessions';
import {saveStaff} from '../../server/src/features/staff/staffAccounts';
import {TODAY} from './clock';
import type {TestServer} from './testServer';

let sequence = 0;

export function generateDigits(digitCount: number) {
  sequence += 1;
  return String(sequence).padStart(digitCount, '0');
}

export function buildPerson(overrides = {}) {
  return {
    phone: `139${generateDigits(8)}`,
    name: '张伟',
    idNumber: appendIdCheckCharacter(`11${generateDigits(4)}19900307123`),
    homeRegion: BEIJING,
    ...overrides,
  };
}

/** A signed-in user, verified unless `verification` says otherwise. */
export async function createUser(
  server: TestServer,
  {verification = 'verified', ...overrides} = {},
) {
  const person = buildPerson(overrides);
  const {account} = await insertAccount(
    server.getContext(),
    person,
    verification,
  );
  const token = await createSession(
    server.getContext(),
    person.phone,
    account.id,
  );
  return {
    ...person,
    ...account,
    token,
    getContext: () => ({...server.getContext(), account}),
    call: (name, request = {}) => server.call(name, {...request, token}),
  };
}

export function buildVehicle(owner, columns = {}) {
  return buildVehicleRow(owner, TODAY, {
    plate_number: `京A${generateDigits(5)}`,
    vin: `LZZAB41C7K0${generateDigits(6)}`,
    ...columns,
  });
}

/** Imports a vehicle. `link` is the request body that links it. */
export async function importVehicle(server: TestServer, owner, columns = {}) {
  const row = buildVehicle(owner, columns);
  await importRows(server.getContext(), 'vehicles', [row]);
  return {
    row,
    link: {
      plateNumber: row.plate_number,
      plateType: row.plate_type,
      vinTail6: row.vin.slice(-6),
    },
  };
}

export async function createLinkedVehicle(user, columns = {}) {
  const row = buildVehicle(user, columns);
  return {...(await importAndLinkVehicle(user.getContext(), row)), row};
}

export async function importLicence(server: TestServer, holder, columns = {}) {
  const row = buildLicenceRow(holder, TODAY, columns);
  await importRows(server.getContext(), 'licences', [row]);
  return row;
}

export async function createLinkedLicence(user, columns = {}) {
  const row = buildLicenceRow(user, TODAY, columns);
  return {...(await importAndLinkLicence(user.getContext(), row)), row};
}

export async function importViolation(
  server: TestServer,
  vehicle,
  columns = {},
) {
  const row = buildViolationRow(vehicle.row, TODAY, {
    number: generateDigits(16),
    ...columns,
  });
  await importRows(server.getContext(), 'violations', [row]);
  const {id} = await server
    .db('violations')
    .where({number: row.number})
    .first();
  return {id, row};
}

export async function createReviewer(server: TestServer, regions = [BEIJING]) {
  const login = {
    username: `reviewer${generateDigits(4)}`,
    password: 'a test password',
  };
  await saveStaff(server.getContext(), login.username, login.password, regions);
  return login;
}
