import {importFileContent, importRows} from '../../dev/seeding/importRows';
import {createExamBooking, createExamSlot} from '../support/examFactories';
import {buildPerson, createUser} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
const AFTER_EXAM = '2027-01-20T18:00:00+08:00';

function reimportSlot(slot, changes) {
  return importRows(server.getContext(), 'exam-slots', [
    {...slot.row, ...changes},
  ]);
}

function importResult(slot, person, result, changes = {}) {
  return importRows(server.getContext(), 'exam-results', [
    {...slot.row, candidate_id: person.idNumber, result, ...changes},
  ]);
}

async function getBookingState(user) {
  return (await user.call('listExamBookings')).body.items[0].state;
}

describe('exam-slots', () => {
  test('reads Chinese headers and values as the same slot', async () => {
    const slot = await createExamSlot(server);
    const content = `考场代码,考试科目,考试时间,名额\n${slot.row.site_code},科目一,2027/1/20 9:00,20`;
    expect(
      await importFileContent(server.getContext(), 'exam-slots', content),
    ).toMatchObject({read: 1, unchanged: 1});
  });

  test('keeps the booked seats when the capacity is lowered to their number', async () => {
    const {slot} = await createExamBooking(server);
    await reimportSlot(slot, {capacity: 1});
    expect((await slot.bookSeat(await createUser(server))).body.code).toBe(
      'slot_full',
    );
  });

  test.each([
    [
      {capacity: 0},
      'Row 2, column capacity: More seats than this are already booked',
    ],
    [{starts_at: '2027-01-20'}, 'column starts_at: Include the start time'],
    [{starts_at: 'soon'}, 'column starts_at: Enter a real date'],
    [{site_code: 'NONE'}, 'column site_code: No exam site has this code'],
    [{subject: 5}, 'column subject: Use one of 1, 2, 3, 4'],
  ])('refuses %j', async (changes, expected) => {
    const {slot} = await createExamBooking(server);
    await expect(reimportSlot(slot, changes)).rejects.toThrow(expected);
  });
});

describe('exam-results', () => {
  test.each([
    ['attended', 'attended'],
    ['不合格', 'attended'],
    ['缺考', 'absent'],
  ])('records %s as %s', async (result, expected) => {
    const {user, slot} = await createExamBooking(server);
    server.setTime(AFTER_EXAM);
    await importResult(slot, user, result);
    expect(await getBookingState(user)).toBe(expected);
  });

  test('corrects an earlier result', async () => {
    const {user, slot} = await createExamBooking(server);
    server.setTime(AFTER_EXAM);
    await importResult(slot, user, 'absent');
    await importResult(slot, user, 'attended');
    expect(await getBookingState(user)).toBe('attended');
  });

  test('leaves a cancelled booking cancelled', async () => {
    const {user, slot, cancelBooking} = await createExamBooking(server);
    await cancelBooking();
    server.setTime(AFTER_EXAM);
    await importResult(slot, user, 'absent');
    expect(await getBookingState(user)).toBe('cancelled');
  });

  test('skips and counts a candidate who has no booking', async () => {
    const {slot} = await createExamBooking(server);
    server.setTime(AFTER_EXAM);
    expect(await importResult(slot, buildPerson(), 'attended')).toMatchObject({
      skipped: 1,
      updated: 0,
    });
  });

  test('refuses an exam that has not started', async () => {
    const {user, slot} = await createExamBooking(server);
    await expect(importResult(slot, user, 'absent')).rejects.toThrow(
      'The exam has not started yet',
    );
  });

  test('refuses a slot that does not exist', async () => {
    const {user, slot} = await createExamBooking(server);
    server.setTime(AFTER_EXAM);
    await expect(
      importResult(slot, user, 'absent', {subject: 2}),
    ).rejects.toThrow('No slot has this site');
  });
});
