import {DAY_MS} from '@lutong/contract';
import {QINGHAI, SHANGHAI, SHENZHEN} from '../../dev/sampleData/regions';
import {runDailyJob} from '../../server/src/features/daily/dailyJob';
import {saveRegionFeatures} from '../../server/src/features/regions/regions';
import {createUser, importVehicle} from '../support/factories';
import {
  clearPlateTables,
  createBuyer,
  createPlateHolder,
  importPlateSeries,
  listNumbers,
} from '../support/plateFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

beforeEach(async () => {
  await clearPlateTables(server);
  await importPlateSeries(server);
});

async function createOpenPick(columns = {}) {
  const buyer = await createBuyer(server, columns);
  return {buyer, pick: (await buyer.openPick()).body};
}

/** Uses the session on the way, because it too ends after 30 idle days. */
async function advanceToHoldEnd(buyer, offsetMs = 0) {
  server.advanceTime(15 * DAY_MS);
  await buyer.listHolds();
  server.advanceTime(15 * DAY_MS + offsetMs);
}

describe('the invoice', () => {
  test("gets one answer when unknown, mistyped or another person's", async () => {
    const buyer = await createBuyer(server);
    const other = await createBuyer(server, {region: QINGHAI});
    const foreign = await buyer.openPick(other.lookup);
    expect(foreign.body.code).toBe('invoice_not_owned');
    expect(await buyer.openPick({invoiceNumber: '99999999'})).toEqual(foreign);
    expect(await buyer.openPick({vin: 'LZZAB41C7V0999999'})).toEqual(foreign);
  });

  test('can be looked up wrongly ten times a day', async () => {
    const buyer = await createBuyer(server);
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await buyer.openPick({invoiceNumber: '99999999'});
    }
    expect((await buyer.openPick()).body.code).toBe('registry_check_limit');
  });

  test('names the invoice code as the mistake', async () => {
    const buyer = await createBuyer(server);
    const {body} = await buyer.openPick({invoiceNumber: '111002720011'});
    expect(body.fields).toEqual({invoiceNumber: 'invoice_code'});
  });

  test('is refused once its vehicle is registered', async () => {
    const buyer = await createBuyer(server);
    await importVehicle(server, buyer, {vin: buyer.invoice.vin});
    expect((await buyer.openPick()).body.code).toBe(
      'vehicle_already_registered',
    );
  });

  test.each(['getPlatePick', 'refreshPlateCandidates', 'holdPlate'])(
    'of another person gives 404 from %s',
    async name => {
      const {buyer, pick} = await createOpenPick();
      const stranger = await createUser(server);
      const body =
        name === 'getPlatePick'
          ? undefined
          : {candidateId: pick.candidates[0].id};
      expect(
        (await stranger.call(name, {params: buyer.params, body})).status,
      ).toBe(404);
    },
  );

  test('and its hold are closed to an unverified account that claims the ID number', async () => {
    const {buyer} = await createPlateHolder(server);
    const claimant = await createUser(server, {
      idNumber: buyer.idNumber,
      verification: 'pending_verification',
    });
    expect(
      (await claimant.call('openPlatePick', {body: buyer.lookup})).body.code,
    ).toBe('not_verified');
    expect((await claimant.call('listPlateHolds')).body.items).toEqual([]);
  });
});

describe('offers', () => {
  test('are five numbers, the same on reopening', async () => {
    const {buyer, pick} = await createOpenPick();
    expect(pick.candidates).toHaveLength(5);
    expect((await buyer.openPick()).body).toEqual(pick);
  });

  test('are not consecutive numbers', async () => {
    const {pick} = await createOpenPick();
    const serials = listNumbers(pick).map(number => Number(number.slice(-3)));
    expect(serials[4] - serials[0]).toBeGreaterThan(4);
  });

  test('are the same again after they expired unclaimed', async () => {
    const {buyer, pick} = await createOpenPick();
    server.advanceTime(3 * DAY_MS);
    await runDailyJob(server.getContext());
    expect(listNumbers((await buyer.openPick()).body)).toEqual(
      listNumbers(pick),
    );
  });

  test('return to the pool after 24 hours', async () => {
    await importPlateSeries(server, 5);
    const {pick} = await createOpenPick();
    const other = await createBuyer(server);
    server.advanceTime(DAY_MS - 1);
    expect((await other.openPick()).body.code).toBe('plates_exhausted');
    server.advanceTime(1);
    expect(listNumbers((await other.openPick()).body)).toEqual(
      listNumbers(pick),
    );
  });

  test('replace only the expired number that someone else was offered', async () => {
    const {buyer, pick} = await createOpenPick();
    const [taken, ...free] = listNumbers(pick);
    server.advanceTime(DAY_MS);
    await (await createBuyer(server)).refreshPick(taken.slice(2));
    const numbers = listNumbers((await buyer.openPick()).body);
    expect(numbers).toHaveLength(5);
    expect(numbers).toEqual(expect.arrayContaining(free));
    expect(numbers).not.toContain(taken);
  });

  test("come from the invoice's city, then its province, and no other city", async () => {
    for (const [region, prefix] of [
      [SHENZHEN, '粤B'],
      ['440000', '粤X'],
      ['440100', '粤A'],
    ]) {
      await importPlateSeries(server, 1, {
        region,
        first_number: `${prefix}00001`,
        last_number: `${prefix}00002`,
      });
    }
    const {pick} = await createOpenPick({region: SHENZHEN});
    expect(listNumbers(pick)).toEqual([
      '粤B00001',
      '粤B00002',
      '粤X00001',
      '粤X00002',
    ]);
  });

  test("have the invoice's plate type", async () => {
    const buyer = await createBuyer(server, {plate_type: '52'});
    expect((await buyer.openPick()).body.code).toBe('plates_exhausted');
  });

  test.each([1, 23])(
    'give each of %i numbers to exactly one of eight concurrent buyers',
    async numberCount => {
      await importPlateSeries(server, numberCount);
      const buyers = await Promise.all(
        Array.from({length: 8}, () => createBuyer(server)),
      );
      const responses = await Promise.all(
        buyers.map(buyer => buyer.openPick()),
      );
      const numbers = responses
        .filter(({body}) => body.code !== 'plates_exhausted')
        .flatMap(({body}) => listNumbers(body));
      expect(numbers).toHaveLength(numberCount);
      expect(new Set(numbers).size).toBe(numberCount);
    },
  );
});

describe('refreshing', () => {
  test('gives five new candidates', async () => {
    await importPlateSeries(server, 10);
    const {buyer, pick} = await createOpenPick();
    const {body} = await buyer.refreshPick();
    expect(body.candidates).toHaveLength(5);
    expect(new Set([...listNumbers(pick), ...listNumbers(body)]).size).toBe(10);
  });

  test('is limited to ten a day, concurrently too, until midnight in Beijing', async () => {
    const {buyer} = await createOpenPick();
    const responses = await Promise.all(
      Array.from({length: 12}, () => buyer.refreshPick()),
    );
    expect(responses.filter(({status}) => status === 200)).toHaveLength(10);
    server.setTime('2027-01-08T23:59:59+08:00');
    expect((await buyer.refreshPick()).body.code).toBe('plate_refresh_limit');
    server.advanceTime(1000);
    expect((await buyer.refreshPick()).body.refreshesLeft).toBe(9);
  });

  test('changes nothing when the series has no other numbers', async () => {
    await importPlateSeries(server, 3);
    const {buyer, pick} = await createOpenPick();
    expect((await buyer.refreshPick()).body.code).toBe('plates_exhausted');
    expect(await buyer.getPick()).toEqual(pick);
  });
});

describe('a custom pattern', () => {
  test('offers matching numbers for one refresh', async () => {
    const {buyer} = await createOpenPick();
    const {body} = await buyer.refreshPick('6ｋ＊88');
    expect(listNumbers(body)).toEqual(
      Array(5).fill(expect.stringMatching(/^京N6K\d88$/)),
    );
    expect(body.refreshesLeft).toBe(9);
  });

  test('can match a number that is already on offer to the buyer', async () => {
    const {buyer, pick} = await createOpenPick();
    const [number] = listNumbers(pick);
    const {body} = await buyer.refreshPick(number.slice(2));
    expect(listNumbers(body)).toEqual([number]);
  });

  test('changes nothing when no number matches', async () => {
    const {buyer, pick} = await createOpenPick();
    expect((await buyer.refreshPick('88888')).body.code).toBe(
      'pattern_unmatched',
    );
    expect(await buyer.getPick()).toEqual(pick);
  });

  test('gives one number to exactly one of eight concurrent buyers', async () => {
    const buyers = await Promise.all(
      Array.from({length: 8}, () => createBuyer(server)),
    );
    const responses = await Promise.all(
      buyers.map(buyer => buyer.refreshPick('6K888')),
    );
    expect(responses.map(({status}) => status).sort()).toEqual([
      200,
      ...Array(7).fill(409),
    ]);
  });

  test('refuses a character that no plate has', async () => {
    const {buyer} = await createOpenPick();
    expect((await buyer.refreshPick('6K%88')).body.fields).toEqual({
      pattern: 'pattern_characters',
    });
  });
});

describe("the invoice's region", () => {
  test('decides the gate, whatever the home region', async () => {
    const buyer = await createBuyer(server, {region: QINGHAI});
    expect(await buyer.openPick()).toMatchObject({
      status: 403,
      body: {code: 'region_disabled', details: {region: QINGHAI}},
    });
  });

  test.each([
    ['a pattern', 'plate_custom', ({buyer}) => buyer.refreshPick('?????')],
    ['a refresh', 'plate_pick', ({buyer}) => buyer.refreshPick()],
    [
      'a hold',
      'plate_pick',
      ({buyer, pick}) => buyer.holdCandidate(pick.candidates[0]),
    ],
  ] as const)(
    'refuses %s once %s is disabled',
    async (_action, feature, sendRequest) => {
      const setEnabled = enabled =>
        saveRegionFeatures(server.getContext(), [
          {region: SHANGHAI, feature, enabled},
        ]);
      await importPlateSeries(server, 1, {
        region: SHANGHAI,
        first_number: '沪C00001',
        last_number: '沪C00099',
      });
      await setEnabled(true);
      const openPick = await createOpenPick({region: SHANGHAI});
      await setEnabled(false);
      expect((await sendRequest(openPick)).body.code).toBe('region_disabled');
    },
  );
});

describe('a hold', () => {
  test('lasts 30 days', async () => {
    const {hold} = await createPlateHolder(server);
    expect(hold).toMatchObject({
      state: 'held',
      heldUntil: '2027-02-07T02:00:00.000Z',
    });
  });

  test('releases the other candidates and keeps its own number', async () => {
    await importPlateSeries(server, 5);
    const {pick} = await createPlateHolder(server);
    const other = await createOpenPick();
    expect(listNumbers(other.pick)).toEqual(listNumbers(pick).slice(1));
  });

  test('is limited to one per VIN, concurrently too', async () => {
    const {buyer, pick} = await createOpenPick();
    const responses = await Promise.all(
      pick.candidates.map(buyer.holdCandidate),
    );
    expect(responses.map(({body}) => body.state ?? body.code).sort()).toEqual([
      'held',
      ...Array(4).fill('plate_already_held'),
    ]);
  });

  test('stops further offers for its VIN', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    expect((await buyer.openPick()).body).toMatchObject({hold, candidates: []});
    expect((await buyer.refreshPick()).body.code).toBe('plate_already_held');
  });

  test('is not extended by picking it again', async () => {
    const {buyer, hold} = await createPlateHolder(server);
    server.advanceTime(DAY_MS);
    expect((await buyer.holdCandidate(hold)).body).toEqual(hold);
  });

  test.each([
    ['was replaced', buyer => buyer.refreshPick()],
    ['expired', () => server.advanceTime(DAY_MS)],
  ])('is refused for an offer that %s', async (_cause, endOffer) => {
    const {buyer, pick} = await createOpenPick();
    await endOffer(buyer);
    expect((await buyer.holdCandidate(pick.candidates[0])).body.code).toBe(
      'plate_not_offered',
    );
  });

  test("is refused for another buyer's candidate", async () => {
    const {pick} = await createOpenPick();
    const {buyer} = await createOpenPick();
    expect((await buyer.holdCandidate(pick.candidates[0])).body.code).toBe(
      'plate_not_offered',
    );
  });

  test.each([
    [-1, 'held'],
    [0, 'expired'],
  ])(
    'is stored by the daily job, %i ms after its 30 days, as %s',
    async (offsetMs, expected) => {
      const {buyer} = await createPlateHolder(server);
      await advanceToHoldEnd(buyer, offsetMs);
      await runDailyJob(server.getContext());
      expect(await server.db('plate_candidates').pluck('state')).toEqual([
        expected,
      ]);
    },
  );

  test('frees its VIN after 30 days, before the daily job runs', async () => {
    const {buyer} = await createPlateHolder(server);
    await advanceToHoldEnd(buyer);
    const {body: pick} = await buyer.refreshPick();
    await buyer.holdCandidate(pick.candidates[0]);
    expect(await buyer.listHolds()).toMatchObject([
      {state: 'held'},
      {state: 'expired'},
    ]);
  });

  test('frees its number after 30 days, before the daily job runs', async () => {
    await importPlateSeries(server, 1);
    const {buyer, hold} = await createPlateHolder(server);
    await advanceToHoldEnd(buyer);
    expect(listNumbers((await createOpenPick()).pick)).toEqual([hold.number]);
  });
});
