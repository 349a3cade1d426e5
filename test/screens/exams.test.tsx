import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  confirmDialog,
  launchSignedIn,
  pressButton,
  pressByRole,
} from './support/renderApp';
import {EXAM_BOOKING, EXAM_SLOT} from './support/responders/exams';

async function openBookings(records = {}) {
  const app = await launchSignedIn(records);
  await pressButton(/^Exams/);
  return app;
}

async function chooseSlot(records = {}) {
  const app = await openBookings(records);
  await pressButton('Book an exam');
  await pressByRole('radio', /Subject 1/);
  await pressButton('Exam site: Choose');
  await pressByRole('radio', /北苑考场/);
  await pressButton('Date: Choose');
  await pressByRole('radio', /Jan 2027/);
  await pressByRole('radio', /09:00/);
  return app;
}

function getButton(name) {
  return screen.getByRole('button', {name});
}

test("the gate uses the server's exam region", async () => {
  const {backend} = await chooseSlot({
    regionsEnabled: false,
    examRegion: '630000',
  });
  expect(getButton('Confirm booking')).toBeDisabled();
  expect(
    screen.getByText('Not yet available in your region'),
  ).toBeOnTheScreen();
  expect(backend.listRequests('listRegionFeatures').at(-1).query).toEqual({
    region: '630000',
  });
});

test('booking is disabled offline', async () => {
  const {setOnline} = await chooseSlot();
  expect(getButton('Confirm booking')).toBeEnabled();
  await setOnline(false);
  expect(getButton('Confirm booking')).toBeDisabled();
});

test('offline, the bookings stay readable and cancelling is disabled', async () => {
  const {setOnline} = await openBookings({examBookings: [EXAM_BOOKING]});
  await setOnline(false);
  expect(screen.getByText(/^Offline – last updated at/)).toBeOnTheScreen();
  expect(getButton('Cancel booking')).toBeDisabled();
});

test('a slot less than 24 hours ahead warns that it cannot be cancelled', async () => {
  await chooseSlot({
    examSlot: {
      ...EXAM_SLOT,
      date: '2027-01-09',
      startsAt: '2027-01-09T09:00:00+08:00',
    },
  });
  expect(
    screen.getByText('This booking cannot be cancelled'),
  ).toBeOnTheScreen();
});

test('a timeout keeps the chosen slot', async () => {
  const {backend} = await chooseSlot();
  backend.delayEndpoint('bookExam', 20_000);
  await pressButton('Confirm booking');
  await confirmDialog('Book');
  backend.records.examBookings = [];
  await advanceTime(15_000);
  expect(screen.getByText('Service busy, try again')).toBeOnTheScreen();
  expect(getButton('Confirm booking')).toBeEnabled();
});

test('a booking whose response was lost is shown as booked', async () => {
  const {backend} = await chooseSlot();
  backend.delayEndpoint('bookExam', 20_000);
  await pressButton('Confirm booking');
  await confirmDialog('Book');
  await advanceTime(15_000);
  await advanceTime();
  expect(screen.getByText('Booked')).toBeOnTheScreen();
});

test('a subject with an active booking cannot be chosen', async () => {
  await openBookings({examBookings: [EXAM_BOOKING]});
  await pressButton('Book an exam');
  expect(screen.getByRole('radio', {name: /Subject 1/})).toBeDisabled();
});

test('a past exam without a result does not block its subject', async () => {
  await openBookings({
    examBookings: [{...EXAM_BOOKING, startsAt: '2027-01-07T09:00:00+08:00'}],
  });
  expect(screen.getByText('Awaiting result')).toBeOnTheScreen();
  await pressButton('Book an exam');
  expect(screen.getByRole('radio', {name: /Subject 1/})).toBeEnabled();
});
