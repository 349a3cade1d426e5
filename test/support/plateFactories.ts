import {importRows} from '../../dev/seeding/importRows';
import {buildInvoiceRow} from '../../dev/seeding/invoiceRows';
import {TODAY} from './clock';
import {createUser, generateDigits} from './factories';
import type {TestServer} from './testServer';

/** Imports `numberCount` numbers, counting up from 京N6K000. */
export function importPlateSeries(
  server: TestServer,
  numberCount = 1000,
  columns = {},
) {
  return importRows(server.getContext(), 'plate-series', [
    {
      region: '110000',
      plate_type: '02',
      first_number: '京N6K000',
      last_number: `京N6K${String(numberCount - 1).padStart(3, '0')}`,
      ...columns,
    },
  ]);
}

export function clearPlateTables(server: TestServer) {
  return server.db.raw(
    'delete from plate_candidates; delete from plate_pool; delete from plate_series; delete from vehicles',
  );
}

export function listNumbers(pick): string[] {
  return pick.candidates.map(candidate => candidate.number);
}

/** A verified user with an invoice. */
export async function createBuyer(server: TestServer, columns = {}) {
  const user = await createUser(server);
  const invoice = buildInvoiceRow(user, TODAY, {
    number: generateDigits(8),
    vin: `LZZAB41C7V0${generateDigits(6)}`,
    ...columns,
  });
  await importRows(server.getContext(), 'invoices', [invoice]);
  const params = await server
    .db('invoices')
    .where({vin: invoice.vin})
    .first('id');
  const lookup = {invoiceNumber: invoice.number, vin: invoice.vin};
  return {
    ...user,
    invoice,
    lookup,
    params,
    openPick: (changes = {}) =>
      user.call('openPlatePick', {body: {...lookup, ...changes}}),
    getPick: async () => (await user.call('getPlatePick', {params})).body,
    refreshPick: (pattern?: string) =>
      user.call('refreshPlateCandidates', {params, body: {pattern}}),
    holdCandidate: ({id}) =>
      user.call('holdPlate', {params, body: {candidateId: id}}),
    listHolds: async () => (await user.call('listPlateHolds')).body.items,
  };
}

export async function createPlateHolder(server: TestServer) {
  const buyer = await createBuyer(server);
  const {body: pick} = await buyer.openPick();
  const {body: hold} = await buyer.holdCandidate(pick.candidates[0]);
  return {buyer, pick, hold};
}
