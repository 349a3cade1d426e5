import {DAY_MS} from '@lutong/contract';
import {importFileContent, importRows} from '../../dev/seeding/importRows';
import {runDailyJob} from '../../server/src/features/daily/dailyJob';
import {buildPerson, importVehicle} from '../support/factories';
import {
  clearPlateTables,
  createBuyer,
  createPlateHolder,
  importPlateSeries,
  listNumbers,
} from '../support/plateFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

beforeEach(() => clearPlateTables(server));

function listPoolNumbers() {
  return server.db('plate_pool').orderBy('number').pluck('number');
}

function listNotices(user) {
  return server.db('reminders').where({account_id: user.id}).pluck('details');
}

describe('plate-series', () => {
  test.each([
    ['02', '京N0K998', '京N0K999', '京N1K000'],
    ['52', '京AD00009', '京AD00010', '京AD00011'],
    ['51', '京A00099D', '京A00100D', '京A00101D'],
  ])('counts the digits of a type %s series', async (plateType, ...numbers) => {
    const content = `行政区划,号牌种类,起始号牌,终止号牌\n110000,${plateType},${numbers[0]},${numbers[2]}`;
    await importFileContent(server.getContext(), 'plate-series', content);
    expect(await listPoolNumbers()).toEqual(numbers);
  });

  test('omits a number that is on a vehicle of the same plate type', async () => {
    await importVehicle(server, buildPerson(), {plate_number: '京N6K000'});
    await importVehicle(server, buildPerson(), {
      plate_number: '京N6K001',
      plate_type: '01',
    });
    await importPlateSeries(server, 2);
    expect(await listPoolNumbers()).toEqual(['京N6K001']);
  });

  test('withdraws the offers of a closed series and keeps its holds', async () => {
    await importPlateSeries(server, 20);
    const holder = await createPlateHolder(server);
    const buyer = await createBuyer(server);
    await buyer.openPick();
    await importPlateSeries(server, 20, {status: 'closed'});
    expect((await buyer.openPick()).body.code).toBe('plates_exhausted');
    expect(await holder.buyer.listHolds()).toEqual([holder.hold]);
  });

  test.each([
    [{first_number: '京N6K019'}, 'overlaps one that was imported before'],
    [{first_number: '京N6K500'}, 'column last_number: Keep the letters'],
    [{last_number: '京N6M099'}, 'column last_number: Keep the letters'],
    [{first_number: ''}, 'column first_number: This is required'],
    [{region: '310000'}, 'The numbers belong to another province'],
    [{plate_type: '52'}, 'does not fit the plate number'],
  ])('refuses %j', async (changes, expected) => {
    await importPlateSeries(server, 20);
    await expect(importPlateSeries(server, 100, changes)).rejects.toThrow(
      expected,
    );
  });

  test('refuses two rows that overlap', async () => {
    const content =
      'region,plate_type,first_number,last_number\n110000,2,京N00001,京N00050\n110000,2,京N00050,京N00099';
    await expect(
      importFileContent(server.getContext(), 'plate-series', content),
    ).rejects.toThrow(
      'Row 3, column first_number: The series overlaps one in an earlier row',
    );
  });
});

describe('vehicles', () => {
  beforeEach(() => importPlateSeries(server, 5));

  test('marks a hold used when its plate is on its VIN', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    await importVehicle(server, buyer, {
      vin: hold.vin,
      plate_number: hold.number,
    });
    expect(await buyer.listHolds()).toEqual([{...hold, state: 'used'}]);
    expect(await listNotices(buyer)).toEqual([]);
  });

  test('marks a hold used when the file arrives after its expiry', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    server.advanceTime(31 * DAY_MS);
    await runDailyJob(server.getContext());
    await importVehicle(server, buyer, {
      vin: hold.vin,
      plate_number: hold.number,
    });
    expect(await server.db('plate_candidates').pluck('state')).toEqual([
      'used',
    ]);
  });

  test('ends a hold whose number is on another vehicle, and tells the holder', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    await importVehicle(server, buildPerson(), {plate_number: hold.number});
    expect(await buyer.listHolds()).toMatchObject([
      {state: 'expired', endReason: 'number_taken'},
    ]);
    expect(await listNotices(buyer)).toEqual([
      {notice: 'plate_hold_ended', plateNumber: hold.number},
    ]);
  });

  test('lets that holder pick again, without the lost number', async () => {
    const {buyer, pick, hold} = await createPlateHolder(server);
    await importVehicle(server, buildPerson(), {plate_number: hold.number});
    expect(listNumbers((await buyer.openPick()).body)).toEqual(
      listNumbers(pick).slice(1),
    );
  });

  test('ends a hold whose VIN has another plate', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    await importVehicle(server, buyer, {vin: hold.vin});
    expect(await buyer.listHolds()).toMatchObject([
      {state: 'expired', endReason: 'vehicle_registered'},
    ]);
  });

  test('withdraws an offer whose number is on a vehicle', async () => {
    const buyer = await createBuyer(server);
    const [candidate] = (await buyer.openPick()).body.candidates;
    await importVehicle(server, buildPerson(), {
      plate_number: candidate.number,
    });
    expect((await buyer.holdCandidate(candidate)).body.code).toBe(
      'plate_not_offered',
    );
  });
});

describe('invoices', () => {
  beforeEach(() => importPlateSeries(server, 5));

  function reimportInvoice(buyer, changes) {
    return importRows(server.getContext(), 'invoices', [
      {...buyer.invoice, ...changes},
    ]);
  }

  test('keeps a hold when the invoice is reissued to the same buyer', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    await reimportInvoice(buyer, {number: '87654321'});
    expect(
      (await buyer.openPick({invoiceNumber: '87654321'})).body.hold,
    ).toEqual(hold);
  });

  test("ends the first buyer's hold when the vehicle is sold to another", async () => {
    const {buyer, hold} = await createPlateHolder(server);
    const nextBuyer = await createBuyer(server, {vin: hold.vin});
    expect(await buyer.listHolds()).toMatchObject([
      {endReason: 'invoice_changed'},
    ]);
    expect((await nextBuyer.openPick()).body.candidates).toHaveLength(5);
  });

  test('skips a row older than the stored one', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    const counts = await reimportInvoice(buyer, {
      issued_on: '2026-12-01',
      buyer_id: buildPerson().idNumber,
    });
    expect(counts.skipped).toBe(1);
    expect(await buyer.listHolds()).toEqual([hold]);
  });

  test.each([
    [{number: '111002720011'}, 'These 12 digits are the invoice code'],
    [{number: '2.7112E+19'}, 'lost digits'],
    [{issued_on: '2027-01-09'}, 'The date is in the future'],
  ])('refuses %j', async (changes, expected) => {
    await expect(
      reimportInvoice(await createBuyer(server), changes),
    ).rejects.toThrow(expected);
  });
});
