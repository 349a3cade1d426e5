import {BEIJING} from '../../dev/sampleData/regions';
import {importRows} from '../../dev/seeding/importRows';
import {generateDigits} from './factories';
import type {TestServer} from './testServer';

export function buildOffice(columns = {}) {
  const code = `W${generateDigits(6)}`;
  return {
    code,
    region: BEIJING,
    name: `服务站${code}`,
    address: '示范路1号',
    phone: '010-00000101',
    lat: 39.92,
    lng: 116.42,
    datum: 'gcj02',
    business_types: 'vehicles|licence|replacements|deferrals',
    hours: 'Mo-Fr 09:00-12:00,13:30-17:00',
    status: 'active',
    ...columns,
  };
}

export async function importOffice(server: TestServer, columns = {}) {
  const row = buildOffice(columns);
  await importRows(server.getContext(), 'offices', [row]);
  const {id} = await server.db('offices').where({code: row.code}).first('id');
  return {id, ...row};
}
