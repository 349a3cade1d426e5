import {importRows} from '../../dev/seeding/importRows';
import {createExamBooking, createExamSlot} from '../support/examFactories';
import {createUser} from '../support/factories';
import {expect, test} from './support/fixtures';
import {Phone} from './support/phone';

async function openBookingForm(phone) {
  await phone.openTile('Exams');
  await phone.pressButton('Book an exam');
}

async function chooseSlot(phone) {
  await phone.chooseOption(/^Subject 1/);
  await phone.pressButton('Exam site: Choose');
  await phone.chooseOption(/北苑考场/);
  await phone.pressButton('Date: Choose');
  await phone.chooseOption(/20 Jan 2027/);
  await phone.chooseOption(/^09:00/);
}

async function cancelBooking(phone) {
  await phone.pressButton('Cancel booking');
  await phone.confirmDialog('Cancel booking');
}

test('acceptance check 6: last exam seat', async ({server, phone, browser}) => {
  const slot = await createExamSlot(server, {capacity: 1});
  const secondPage = await browser.newPage();
  await secondPage.goto(server.origin);
  const phones = [phone, new Phone(secondPage, server)];
  const users = [await createUser(server), await createUser(server)];
  for (const [index, userPhone] of phones.entries()) {
    await userPhone.signIn(users[index]);
    await openBookingForm(userPhone);
    await chooseSlot(userPhone);
    await expect(userPhone.getText('1 seat left')).toBeVisible();
    await userPhone.pressButton('Confirm booking');
  }
  await Promise.all(phones.map(userPhone => userPhone.confirmDialog('Book')));

  await expect.poll(slot.countBookedSeats).toBe(1);
  const {person_id: personId} = await server.db('exam_bookings').first();
  const [bookedPhone, refusedPhone] =
    personId === users[0].personId ? phones : [...phones].reverse();
  await expect(bookedPhone.getText('Booked')).toBeVisible();
  await expect(refusedPhone.getText('Slot full')).toBeVisible();
  await expect(refusedPhone.getByRole('radio', '09:00 Full')).toBeDisabled();
  expect(await server.db('exam_bookings')).toHaveLength(1);
  await secondPage.close();
});

test('acceptance check 7: late cancellation', async ({server, phone}) => {
  const {user} = await createExamBooking(server, {
    starts_at: '2027-01-09T14:00+08:00',
  });
  await phone.signIn(user);
  await phone.openTile('Exams');
  // The list loads 28 h ahead, so that the button still sends the request at 20 h.
  await expect(phone.getButton('Cancel booking')).toBeEnabled();
  server.setTime('2027-01-08T18:00:00+08:00');
  await cancelBooking(phone);

  await expect(
    phone.getText('Cancellation is allowed until 24 h before the exam'),
  ).toBeVisible();
  await expect(phone.getButton('Cancel booking')).toBeDisabled();
  expect(await server.db('exam_bookings').pluck('state')).toEqual(['booked']);
  await phone.auditScreen('exams-late-cancellation');
});

test('a learner books an exam and cancels it', async ({server, phone}) => {
  const slot = await createExamSlot(server);
  await importRows(server.getContext(), 'exam-slots', [
    {...slot.row, starts_at: '2027-01-20 14:00', capacity: 3},
  ]);
  await phone.signIn(await createUser(server));
  await phone.openTile('Exams');
  await expect(phone.getText('No exams booked')).toBeVisible();
  await phone.auditScreen('exams-empty');
  await phone.pressButton('Book an exam');
  await expect(phone.getText('You take your exams in Beijing.')).toBeVisible();
  await phone.auditScreen('exam-subjects');
  await chooseSlot(phone);
  await phone.auditScreen('exam-slots');
  await phone.pressButton('Confirm booking');
  await phone.confirmDialog('Book');

  await expect(
    phone.getText('You can cancel until 19 Jan 2027, 09:00.'),
  ).toBeVisible();
  await phone.auditScreen('exams');
  await cancelBooking(phone);
  await expect(phone.getText('Cancelled')).toBeVisible();
  expect(await slot.countBookedSeats()).toBe(0);
});
