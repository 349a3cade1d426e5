import {LICENCE, USER, VEHICLE, VIOLATION} from '../screens/support/records';
import {
  fillField,
  launchApp,
  launchSignedIn,
  pressButton,
  pressByRole,
} from '../screens/support/renderApp';
import {APPLICATION} from '../screens/support/responders/applications';
import {EXAM_BOOKING} from '../screens/support/responders/exams';
import {OFFICE} from '../screens/support/responders/offices';
import {PLATE_HOLD} from '../screens/support/responders/plates';
import {START_TIME} from '../support/clock';
import {writeFixture} from './releaseFiles';
import {openScreen} from './savedScreens';

const DRAFT_NOTE = '住院治疗';
const RECORDS = {
  vehicles: [VEHICLE],
  licence: {...LICENCE, validUntil: '2027-03-08'},
  violations: [VIOLATION],
  applications: [{...APPLICATION, kind: 'defer_review'}],
  examBookings: [EXAM_BOOKING],
  plateHolds: [PLATE_HOLD],
  reminders: [
    {
      id: '00000000-0000-4000-8000-000000000081',
      userId: USER.id,
      targetId: LICENCE.id,
      kind: 'points_high',
      details: {pointsUsed: 9},
      message: '',
      createdAt: START_TIME,
      read: false,
    },
  ],
};

/** Text that each screen can take only from stored data. */
const LIST_TEXTS = {
  home: [USER.name, '1 linked'],
  vehicles: [VEHICLE.model],
  licence: ['8 Mar 2027'],
  violations: [VIOLATION.description],
  exams: [EXAM_BOOKING.siteName],
  plates: ['6K018'],
  locations: [OFFICE.name],
  applications: ['Review deferral'],
  reminders: ['9 of 12 points'],
};

async function saveDraft() {
  await pressButton(/^Deferrals/);
  await pressButton('Defer renewal');
  await pressButton('Continue');
  await pressByRole('radio', /^Illness/);
  await fillField('Note for the reviewer (optional)', DRAFT_NOTE);
  await pressButton('Continue');
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  await pressButton('Continue');
  await pressByRole('radio', '1 year');
  await pressButton('Continue');
}

async function savePreferences() {
  await openScreen('profile');
  await pressButton(/^Language/);
  await pressByRole('radio', 'English');
  await pressButton(/^Theme/);
  await pressByRole('radio', 'Dark');
}

test('writes the phone fixture', async () => {
  let app = await launchSignedIn(RECORDS);
  const visits = Object.keys(LIST_TEXTS).map(name => () => openScreen(name));
  for (const runStep of [...visits, saveDraft, savePreferences]) {
    app = await launchApp(app);
    await runStep();
  }
  writeFixture('phone.json', {
    token: await app.device.tokenStorage.readToken(),
    storedItems: Object.fromEntries(app.device.storedItems),
    textsByScreen: {
      ...LIST_TEXTS,
      draft: [DRAFT_NOTE, 'Illness', '8 Mar 2028'],
      profile: ['English', 'Dark'],
    },
  });
});
