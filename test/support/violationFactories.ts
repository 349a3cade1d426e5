import {importRows} from '../../dev/seeding/importRows';
import {buildViolationRow} from '../../dev/seeding/registryRows';
import {TODAY} from './clock';
import {
  createLinkedLicence,
  createLinkedVehicle,
  createUser,
  generateDigits,
  importViolation,
} from './factories';
import type {TestServer} from './testServer';

/** A user with a linked vehicle and licence, and a ¥200, 3-point violation. */
export async function createDriver(
  server: TestServer,
  {violationColumns = {}, licenceColumns = {}} = {},
) {
  const user = await createUser(server);
  const vehicle = await createLinkedVehicle(user);
  const licence = await createLinkedLicence(user, licenceColumns);
  const violation = await importViolation(server, vehicle, violationColumns);
  const params = {id: violation.id};
  return {
    ...user,
    vehicle,
    licence,
    violation,
    handleViolation: ({
      id = violation.id,
      idempotencyKey = undefined,
      ...body
    } = {}) =>
      user.call('handleViolation', {
        params: {id},
        body: {licenceId: licence.id, ...body},
        idempotencyKey,
      }),
    startPayment: () => user.call('startPayment', {params}),
    getViolation: async () => (await user.call('getViolation', {params})).body,
    getPoints: async () => (await user.call('getLicence')).body.pointsUsed,
    reimportViolation: columns =>
      importViolation(server, vehicle, {...violation.row, ...columns}),
  };
}

export function importViolations(
  server: TestServer,
  vehicle,
  rowCount: number,
  getColumns: (index: number) => object,
) {
  const rows = Array.from({length: rowCount}, (_item, index) =>
    buildViolationRow(vehicle.row, TODAY, {
      number: generateDigits(16),
      ...getColumns(index),
    }),
  );
  return importRows(server.getContext(), 'violations', rows);
}
