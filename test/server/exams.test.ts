import {PAGE_SIZE} from '@lutong/contract';
import {
  GUANGDONG,
  QINGHAI,
  SHANGHAI,
  SHENZHEN,
} from '../../dev/sampleData/regions';
import {importRows} from '../../dev/seeding/importRows';
import {saveRegionFeatures} from '../../server/src/features/regions/regions';
import {createExamBooking, createExamSlot} from '../support/examFactories';
import {createUser, importLicence} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

function disableExams(region) {
  return saveRegionFeatures(server.getContext(), [
    {region, feature: 'exams', enabled: false},
  ]);
}

function listOutcomes(responses) {
  return responses.map(({body}) => body.state ?? body.code).sort();
}

describe('the schedule', () => {
  test('sums the seats left on each Beijing date from tomorrow', async () => {
    const {user, slot} = await createExamBooking(server);
    await importRows(server.getContext(), 'exam-slots', [
      {...slot.row, starts_at: '2027-01-08 23:30'},
      {...slot.row, starts_at: '2027-01-09 07:00'},
      {...slot.row, starts_at: '2027-01-20 14:00'},
      {...slot.row, starts_at: '2027-01-21 14:00', capacity: 0},
      {...slot.row, subject: 2},
    ]);
    const {body} = await user.call('listExamDates', {query: slot.query});
    expect(body.items).toEqual([
      {date: '2027-01-09', seatsLeft: 20},
      {date: '2027-01-20', seatsLeft: 39},
    ]);
  });

  test("lists one date's slots", async () => {
    const {user, slot} = await createExamBooking(server);
    await importRows(server.getContext(), 'exam-slots', [
      {...slot.row, starts_at: '2027-01-21 07:00'},
    ]);
    const {body} = await user.call('listExamSlots', {
      query: {...slot.query, date: '2027-01-20'},
    });
    expect(body.items).toMatchObject([{id: slot.id, capacity: 20, booked: 1}]);
  });

  test("lists only the region's sites, with their subjects", async () => {
    const user = await createUser(server, {homeRegion: '440100'});
    const slot = await createExamSlot(server, {region: '440100', subject: 3});
    await createExamSlot(server, {region: SHENZHEN});
    const {body} = await user.call('listExamSites');
    expect(body.items).toMatchObject([{id: slot.query.siteId, subjects: [3]}]);
  });

  test.each(['0', '5', '1.5', 'one', ''])(
    'refuses subject "%s"',
    async subject => {
      const {user, slot} = await createExamBooking(server);
      const {status} = await user.call('listExamDates', {
        query: {...slot.query, subject},
      });
      expect(status).toBe(422);
    },
  );
});

describe('booking', () => {
  test('gives a learner without a licence one seat', async () => {
    const {booking, slot} = await createExamBooking(server);
    expect(booking).toMatchObject({state: 'booked', slotId: slot.id});
    expect(await slot.countBookedSeats()).toBe(1);
  });

  test('refuses a slot whose seats are all booked', async () => {
    const {slot} = await createExamBooking(server, {capacity: 1});
    expect(await slot.bookSeat(await createUser(server))).toMatchObject({
      status: 409,
      body: {message: 'Slot full'},
    });
  });

  test.each([
    ['2027-01-19T23:59:59+08:00', 'booked'],
    ['2027-01-20T00:00:00+08:00', 'slot_closed'],
  ])(
    'needs the date to be 1 day ahead: at %s the answer is %s',
    async (time, expected) => {
      server.setTime(time);
      const slot = await createExamSlot(server);
      const response = await slot.bookSeat(await createUser(server));
      expect(listOutcomes([response])).toEqual([expected]);
    },
  );

  test('gives the last seat to exactly one of eight concurrent requests', async () => {
    const users = await Promise.all(
      Array.from({length: 8}, () => createUser(server)),
    );
    for (const subject of [1, 2, 3, 4]) {
      const slot = await createExamSlot(server, {subject, capacity: 1});
      const responses = await Promise.all(users.map(slot.bookSeat));
      expect(listOutcomes(responses)).toEqual([
        'booked',
        ...Array(7).fill('slot_full'),
      ]);
      expect(await slot.countBookedSeats()).toBe(1);
    }
  });

  test('allows one active booking per subject, concurrently too', async () => {
    const user = await createUser(server);
    const slots = [await createExamSlot(server), await createExamSlot(server)];
    const responses = await Promise.all(slots.map(slot => slot.bookSeat(user)));
    expect(listOutcomes(responses)).toEqual([
      'booked',
      'subject_already_booked',
    ]);
  });

  test('allows the subject again after an exam that has no result', async () => {
    const {user} = await createExamBooking(server);
    server.setTime('2027-01-20T09:00:00+08:00');
    const retake = await createExamSlot(server, {
      starts_at: '2027-02-01T09:00+08:00',
    });
    expect((await retake.bookSeat(user)).status).toBe(200);
  });

  test('needs a verified user', async () => {
    const user = await createUser(server, {
      verification: 'pending_verification',
    });
    const slot = await createExamSlot(server);
    expect((await slot.bookSeat(user)).body.code).toBe('not_verified');
  });
});

describe('the region', () => {
  test("is a learner's home region", async () => {
    const user = await createUser(server, {homeRegion: QINGHAI});
    const slot = await createExamSlot(server, {region: QINGHAI});
    expect(await slot.bookSeat(user)).toMatchObject({
      status: 403,
      body: {code: 'region_disabled'},
    });
  });

  test("is the licence's when the registry has one", async () => {
    const user = await createUser(server, {homeRegion: QINGHAI});
    await importLicence(server, user, {region: SHANGHAI});
    const slot = await createExamSlot(server, {region: SHANGHAI});
    expect((await slot.bookSeat(user)).status).toBe(200);
  });

  test('is the province for a code that is not an imported city', async () => {
    const user = await createUser(server);
    await importLicence(server, user, {region: '310115'});
    expect((await user.call('listExamSites')).body.region).toBe(SHANGHAI);
  });

  test('does not reveal the licence of a claimed ID number', async () => {
    const user = await createUser(server, {
      verification: 'pending_verification',
    });
    await importLicence(server, user, {region: SHANGHAI});
    expect((await user.call('listExamSites')).body.region).toBe(
      user.homeRegion,
    );
  });

  test("excludes another region's sites", async () => {
    const slot = await createExamSlot(server, {region: SHANGHAI});
    expect((await slot.bookSeat(await createUser(server))).body.code).toBe(
      'slot_outside_region',
    );
  });

  test("includes a province's cities", async () => {
    const user = await createUser(server, {homeRegion: GUANGDONG});
    const slot = await createExamSlot(server, {region: SHENZHEN});
    expect((await slot.bookSeat(user)).status).toBe(200);
  });

  test('excludes a city that has exams disabled', async () => {
    await disableExams('510100');
    const user = await createUser(server, {homeRegion: '510000'});
    const slot = await createExamSlot(server, {region: '510100'});
    expect((await slot.bookSeat(user)).body.code).toBe('region_disabled');
  });
});

describe('cancelling', () => {
  test.each([
    ['2027-01-19T09:00:00.000+08:00', 'cancelled'],
    ['2027-01-19T09:00:00.001+08:00', 'cancellation_closed'],
  ])(
    'is allowed until 24 h before: at %s the answer is %s',
    async (time, expected) => {
      const {cancelBooking} = await createExamBooking(server);
      server.setTime(time);
      expect(listOutcomes([await cancelBooking()])).toEqual([expected]);
    },
  );

  test('frees one seat however often it is repeated', async () => {
    const {slot, cancelBooking} = await createExamBooking(server);
    await slot.bookSeat(await createUser(server));
    await Promise.all([cancelBooking(), cancelBooking(), cancelBooking()]);
    expect(await slot.countBookedSeats()).toBe(1);
  });

  test('allows the same slot to be booked again', async () => {
    const {user, slot, cancelBooking} = await createExamBooking(server, {
      capacity: 1,
    });
    await cancelBooking();
    expect((await slot.bookSeat(user)).status).toBe(200);
  });

  test('still works after the region disables exams', async () => {
    const user = await createUser(server, {homeRegion: '131000'});
    const slot = await createExamSlot(server, {region: '131000'});
    const {body: booking} = await slot.bookSeat(user);
    await disableExams('131000');
    const {body} = await user.call('cancelExamBooking', {
      params: {id: booking.id},
    });
    expect(body.state).toBe('cancelled');
  });

  test("answers 404 for another person's booking", async () => {
    const {cancelBooking} = await createExamBooking(server);
    expect((await cancelBooking(await createUser(server))).status).toBe(404);
  });
});

describe('the list of bookings', () => {
  test('keeps an active booking above a page of newer cancelled ones', async () => {
    const {user, booking} = await createExamBooking(server);
    const {now} = server.getContext();
    await server.db('exam_bookings').insert(
      Array(PAGE_SIZE + 1).fill({
        person_id: user.personId,
        slot_id: booking.slotId,
        state: 'cancelled',
        created_at: now,
        updated_at: now,
      }),
    );
    const {body: firstPage} = await user.call('listExamBookings');
    const {body: lastPage} = await user.call('listExamBookings', {
      query: {after: firstPage.next},
    });
    expect(firstPage.items[0].id).toBe(booking.id);
    expect(lastPage).toMatchObject({items: [{state: 'cancelled'}], next: null});
  });

  test('is empty for an unverified account that claims the ID number', async () => {
    const {user} = await createExamBooking(server);
    const claimant = await createUser(server, {
      idNumber: user.idNumber,
      verification: 'pending_verification',
    });
    expect((await claimant.call('listExamBookings')).body.items).toEqual([]);
  });
});
