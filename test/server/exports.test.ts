import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {parse} from 'csv-parse/sync';
import {HOUR_MS} from '@lutong/contract';
import {EXPORT_KINDS} from '../../server/src/admin/exports/exportKinds';
import {runExport} from '../../server/src/admin/exports/runExport';
import {START_TIME} from '../support/clock';
import {createExamBooking} from '../support/examFactories';
import {createLinkedVehicle, createUser} from '../support/factories';
import {
  createBuyer,
  createPlateHolder,
  importPlateSeries,
} from '../support/plateFactories';
import {createDriver} from '../support/violationFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function exportText(kind: string, since?: string) {
  const output = new PassThrough();
  const [content] = await Promise.all([
    buffer(output),
    runExport(server.getContext(), EXPORT_KINDS[kind], output, since),
  ]);
  return content.toString();
}

async function exportRows(kind: string, since?: string) {
  return parse(await exportText(kind, since), {bom: true, columns: true});
}

test.each(Object.keys(EXPORT_KINDS))(
  'an empty export of %s has a BOM and a header',
  async kind => {
    expect(await exportText(kind, '2100-01-01')).toMatch(
      /^\ufeffid,id_number,.+,updated_at\n$/,
    );
  },
);

test('only violations handled here are exported, with the driver', async () => {
  await createDriver(server);
  const user = await createDriver(server);
  await user.handleViolation();
  expect(await exportRows('violations')).toMatchObject([
    {
      number: user.violation.row.number,
      id_number: user.idNumber,
      points: '3',
      handled_at: '2027-01-08T10:00:00.000+08:00',
    },
  ]);
});

test('holds are exported, and offers are not', async () => {
  await importPlateSeries(server);
  const {hold} = await createPlateHolder(server);
  await (await createBuyer(server)).openPick();
  expect(await exportRows('plate-holds')).toMatchObject([
    {plate_number: hold.number, state: 'held'},
  ]);
});

test('--since selects the records changed after it', async () => {
  await createExamBooking(server);
  const {booking, cancelBooking} = await createExamBooking(server);
  server.advanceTime(HOUR_MS);
  await cancelBooking();
  expect(await exportRows('bookings', START_TIME)).toMatchObject([
    {id: booking.id, state: 'cancelled'},
  ]);
});

test.each([
  '=SUM(1,2) 朝阳区建国路 88 号',
  '+86 朝阳区建国路 88 号',
  '-1 朝阳区建国路 88 号',
  '@朝阳区建国路 88 号院',
])('the address %s stays text in a spreadsheet', async deliveryAddress => {
  const user = await createUser(server);
  const vehicle = await createLinkedVehicle(user);
  await user.call('submitApplication', {
    body: {
      kind: 'reissue_sticker',
      targetId: vehicle.id,
      reason: 'lost',
      attachments: [],
      deliveryAddress,
    },
  });
  expect(await exportRows('applications')).toContainEqual(
    expect.objectContaining({
      vin: vehicle.row.vin,
      delivery_address: `'${deliveryAddress}`,
    }),
  );
});
