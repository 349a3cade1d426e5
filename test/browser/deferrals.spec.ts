import {
  createDeferralApplicant,
  DUE_DATE,
} from '../support/applicationFactories';
import {createLinkedVehicle} from '../support/factories';
import {auditDeskPage} from './support/audit';
import {expect, test} from './support/fixtures';

async function fillUntilDate(phone) {
  await phone.pressButton('Continue');
  await phone.chooseOption(/^Abroad/);
  await phone.pressButton('Continue');
  await phone.pressButton('Add a photo');
  await phone.chooseLibraryPhotos();
  await expect(phone.getText('Uploaded')).toBeVisible();
  await phone.pressButton('Continue');
}

async function reviewAndSubmit(phone) {
  await phone.pressButton('Continue');
  await phone.getByRole('checkbox').click();
  await phone.pressButton('Submit request');
  await expect(phone.getText('Request sent')).toBeVisible();
}

async function takeCase(desk, applicant) {
  await desk.goto('/desk/applications');
  await desk.getByRole('link', {name: applicant.name}).click();
  await desk.getByRole('button', {name: 'Take this case'}).click();
}

async function approveCase(desk, applicant) {
  await takeCase(desk, applicant);
  await desk.getByRole('button', {name: 'Approve'}).click();
  await expect(desk.getByText('Your decision is recorded.')).toBeVisible();
}

test('acceptance check 9: deferral date check', async ({server, phone}) => {
  await phone.signIn(await createDeferralApplicant(server));
  await phone.pressButton('Ask to defer: Licence renewal');
  await fillUntilDate(phone);
  await phone.getField('New due date').fill('2027-02-08');
  await phone.pressButton('Continue');

  await expect(
    phone.getText('Choose a date from 9 Mar 2027 to 8 Mar 2030'),
  ).toBeVisible();
  await expect(phone.getButton('Submit request')).toHaveCount(0);
  await phone.auditScreen('deferral-date-error');
  expect(await server.db('applications')).toEqual([]);
});

for (const [column, startLabel, shortcut, expectedDate] of [
  ['valid_until', 'Defer renewal', 'The latest', '8 Mar 2030'],
  ['review_due', 'Defer review', '6 months', '8 Sep 2027'],
  ['medical_due', 'Defer certificate', '1 year', '8 Mar 2028'],
]) {
  test(`a deferral of ${column} goes from the planner through the desk to the licence`, async ({
    server,
    phone,
    desk,
  }) => {
    const applicant = await createDeferralApplicant(server, {
      valid_until: '长期',
      [column]: DUE_DATE,
    });
    await phone.signIn(applicant);
    await phone.openTile('Deferrals');
    await phone.pressButton(startLabel);
    await fillUntilDate(phone);
    await phone.chooseOption(shortcut);
    await reviewAndSubmit(phone);
    await approveCase(desk, applicant);

    await phone.pressButton('Back');
    await expect(phone.getText(`Deferred until ${expectedDate}`)).toBeVisible();
    await phone.pressButton('Back');
    await phone.openTile('Licence');
    await expect(
      phone.getText(`${expectedDate} Deferred from 8 Mar 2027`),
    ).toBeVisible();
    await expect(phone.getText('No, you may not drive')).toBeVisible();
  });
}

test('a rejected request is fixed and resubmitted with its earlier proof', async ({
  server,
  phone,
  desk,
}) => {
  const applicant = await createDeferralApplicant(server);
  await applicant.submit({note: '在海外留学'});
  await desk.goto('/desk/applications');
  await auditDeskPage(desk, 'desk-application-queue');
  await takeCase(desk, applicant);
  await auditDeskPage(desk, 'desk-deferral-case');
  await desk.getByLabel('Reason for rejection').fill('请补充护照资料页。');
  await desk.getByRole('button', {name: 'Reject'}).click();

  await phone.signIn(applicant);
  await phone.openTab('Reminders');
  await phone.pressButton(/your request was rejected/);
  await expect(phone.getText('请补充护照资料页。')).toBeVisible();
  await phone.auditScreen('application-rejected');
  await phone.pressButton('Fix and resubmit');
  await expect(phone.getField(/^Note/)).toHaveValue('在海外留学');
  await phone.pressButton('Continue');
  await phone.pressButton('Add another photo');
  await phone.chooseLibraryPhotos();
  await expect(phone.getText('Uploaded')).toHaveCount(2);
  await phone.auditScreen('deferral-proof-correction');
  await phone.pressButton('Continue');
  await reviewAndSubmit(phone);
  await approveCase(desk, applicant);

  await phone.pressButton('View application');
  await expect(
    phone.getText('A deferral is not permission to drive'),
  ).toBeVisible();
  await phone.auditScreen('application-completed');
  expect(await applicant.listApplications()).toMatchObject([
    {state: 'completed', attachments: [applicant.photoId, expect.any(String)]},
    {state: 'rejected'},
  ]);
});

test('a request is drafted, resumed, sent and withdrawn on a 320-point phone', async ({
  server,
  phone,
}) => {
  const applicant = await createDeferralApplicant(server, {
    medical_due: '2027-08-01',
  });
  await phone.page.setViewportSize({width: 320, height: 568});
  await phone.signIn(applicant);
  await phone.openTile('Licence');
  await phone.pressButton('Ask to defer: Licence renewal');
  await expect(phone.getText('Step 1 of 5')).toBeVisible();
  await phone.auditScreen('deferral-type');
  await phone.pressButton('Continue');
  await phone.chooseOption(/^Other/);
  await phone.pressButton('Continue');
  await expect(
    phone.getText('Tell the reviewer what the reason is'),
  ).toBeVisible();
  await phone.auditScreen('deferral-reason');
  await phone.getField('Explain your reason').fill('服兵役');
  await phone.pressButton('Continue');
  await phone.pressButton('Continue');
  await expect(phone.getText('Add at least one photo')).toBeVisible();
  await phone.auditScreen('deferral-proof');
  await phone.pressButton('Add a photo');
  await phone.auditScreen('photo-source-sheet');
  await phone.chooseLibraryPhotos(6);
  await expect(phone.getText('Uploaded')).toHaveCount(5);
  await phone.pressButton('Continue');

  await phone.pressButton('Choose on a calendar');
  await expect(phone.getByRole('radio', '8 Mar 2027')).toBeDisabled();
  await phone.chooseOption('2030');
  await phone.auditScreen('date-sheet-months');
  await phone.chooseOption('March 2030');
  await expect(phone.getByRole('radio', '9 Mar 2030')).toBeDisabled();
  await phone.auditScreen('date-sheet-days');
  await phone.chooseOption('7 Mar 2030');
  await phone.pressButton('Continue');
  await phone.auditScreen('deferral-review');

  await phone.page.reload();
  await phone.openTab('Applications');
  await expect(phone.getText('No applications yet')).toBeVisible();
  await phone.auditScreen('applications-empty');
  await phone.pressButton('Continue draft');
  await phone.getByRole('checkbox').click();
  await phone.pressButton('Submit request');
  await expect(phone.getText('1000-0001')).toBeVisible();
  await phone.auditScreen('deferral-receipt');
  await phone.pressButton('Copy reference');
  await expect(phone.getLastHandOff()).toContainText('10000001');

  await phone.pressButton('View application');
  await phone.pressButton('Withdraw request');
  await phone.confirmDialog('Withdraw request');
  await expect(phone.getText('You withdrew this request')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getButton(/Withdrawn.*until 7 Mar 2030/)).toBeVisible();
  await expect(phone.getButton('Continue draft')).toHaveCount(0);
});

test('the away plan lists what falls due, vehicles included', async ({
  server,
  phone,
}) => {
  const applicant = await createDeferralApplicant(server, {
    review_due: '2027-09-01',
  });
  await createLinkedVehicle(applicant, {
    inspection_due: '2027-06-30',
    insurance_due: '2028-01-09',
  });
  await phone.signIn(applicant);
  await phone.auditScreen('home-deferrable');
  await phone.openTile('Deferrals');
  await expect(phone.getText('Not required for your licence')).toBeVisible();
  await phone.auditScreen('deferrals');
  await phone.pressButton('I am away until…');
  await phone.chooseOption('1 year');

  for (const text of [
    '3 things are due by then',
    'Can be deferred until 8 Mar 2030',
    'Cannot be deferred',
    'Deferral opens on 3 Jun 2027',
  ]) {
    await expect(phone.getText(text)).toBeVisible();
  }
  await phone.auditScreen('absence-plan');
});

test.describe('with the phone and the server in Los Angeles', () => {
  const timezoneId = 'America/Los_Angeles';
  const systemTimezoneId = Intl.DateTimeFormat().resolvedOptions().timeZone;
  test.use({timezoneId});
  // The server runs in this process.
  test.beforeAll(() => (process.env.TZ = timezoneId));
  test.afterAll(() => (process.env.TZ = systemTimezoneId));

  test("dates follow Beijing's day, and deadlines show in local time too", async ({
    server,
    phone,
  }) => {
    // Still 8 January in Los Angeles, which is 91 days before the due date.
    server.setTime('2027-01-09T00:00:30+08:00');
    expect(server.getContext().now.getHours()).toBe(8);
    const applicant = await createDeferralApplicant(server, {
      valid_until: '2027-04-09',
    });
    await phone.signIn(applicant);
    await phone.openTile('Deferrals');
    await expect(phone.getText(/your time: 9 Apr 2027, 08:59/)).toBeVisible();
    await phone.pressButton('Defer renewal');
    await fillUntilDate(phone);
    await phone.getField('New due date').fill('2028年2月29日');
    await expect(phone.getText(/your time: 29 Feb 2028, 07:59/)).toBeVisible();
    await phone.auditScreen('deferral-date');
    await reviewAndSubmit(phone);

    expect(await applicant.listApplications()).toMatchObject([
      {dueDate: '2027-04-09', requestedDate: '2028-02-29'},
    ]);
  });
});
