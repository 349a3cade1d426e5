import {
  createReplacementApplicant,
  reviewAtDesk,
} from '../support/applicationFactories';
import {createLinkedVehicle, createUser} from '../support/factories';
import {importOffice} from '../support/officeFactories';
import {auditDeskPage} from './support/audit';
import {expect, test} from './support/fixtures';

test('acceptance check 10: application updates', async ({
  server,
  phone,
  desk,
}) => {
  const applicant = await createReplacementApplicant(server);
  await phone.signIn(applicant);
  await phone.openTile('Replacements');
  await phone.chooseOption('Plates');
  await phone.chooseOption('Damaged');
  await phone.auditScreen('replacement');
  await phone.getField('Delivery address').fill('北京市朝阳区示范路 1 号');
  await phone.pressButton('Submit request');
  await expect(phone.getText('Add at least one photo')).toBeVisible();
  await phone.pressButton('Add a photo');
  await phone.chooseLibraryPhotos();
  await expect(phone.getText('Uploaded')).toBeVisible();
  await phone.pressButton('Submit request');
  await expect(phone.getText('Request sent')).toBeVisible();
  await phone.auditScreen('replacement-receipt');

  await desk.getByRole('link', {name: 'Applications'}).click();
  await desk.getByRole('link', {name: applicant.name}).click();
  await desk.getByRole('button', {name: 'Take this case'}).click();
  await desk.getByRole('button', {name: 'Approve'}).click();
  await expect(desk.getByText('Your decision is recorded.')).toBeVisible();

  await phone.pressButton('Back');
  await phone.openTab('Applications');
  await expect(phone.getButton(/Approved Replacement plates/)).toBeVisible();
  await phone.auditScreen('applications');
  await phone.openTab('Reminders');
  await expect(
    phone.getButton(/your request was approved.*New$/),
  ).toBeVisible();
});

test('a certificate for one of two vehicles is issued for pickup', async ({
  server,
  phone,
  desk,
}) => {
  const applicant = await createReplacementApplicant(server);
  await createLinkedVehicle(applicant, {plate_number: '京N5R825'});
  await importOffice(server, {name: '朝阳服务站'});
  await importOffice(server, {name: '考试中心', business_types: 'exams'});
  await phone.signIn(applicant);
  await phone.openTile('Replacements');
  await phone.chooseOption('Registration certificate');
  await phone.pressButton('Vehicle: Choose');
  await phone.chooseOption(/京N·5R825/);
  await phone.chooseOption('Lost');
  await phone.getField('Delivery address').fill('不再需要的地址');
  await phone.chooseOption('Office pickup');
  await phone.pressButton('Submit request');
  await expect(phone.getText('Choose one to continue')).toBeVisible();
  await phone.auditScreen('replacement-incomplete');
  await phone.pressButton('Pickup office: Choose');
  await expect(phone.getByRole('dialog').getByRole('radio')).toHaveCount(1);
  await phone.chooseOption(/朝阳服务站/);
  await phone.pressButton('Submit request');
  await expect(phone.getText('Request sent')).toBeVisible();

  const [application] = await applicant.listApplications();
  expect(application).toMatchObject({
    plateNumber: '京N5R825',
    deliveryAddress: null,
  });
  await reviewAtDesk(server, application, {action: 'approve'});
  await desk.goto('/desk/applications?filter=issuing');
  await desk.getByRole('link', {name: applicant.name}).click();
  await auditDeskPage(desk, 'desk-replacement-case');
  await desk.getByRole('button', {name: 'Mark as issued'}).click();
  await expect(
    desk.getByText('Nothing is waiting in your regions.'),
  ).toBeVisible();

  await phone.pressButton('View application');
  await expect(phone.getText('Your replacement was issued')).toBeVisible();
  await expect(phone.getButton(/朝阳服务站/)).toBeVisible();
});

test('a rejected replacement is resubmitted with a corrected address', async ({
  server,
  phone,
}) => {
  const applicant = await createReplacementApplicant(server);
  await reviewAtDesk(server, (await applicant.submit()).body, {
    action: 'reject',
    reason: '地址不完整。',
  });
  await phone.signIn(applicant);
  await phone.openTab('Applications');
  await phone.chooseOption('Closed');
  await phone.pressButton(/Rejected/);
  await phone.pressButton('Fix and resubmit');
  await phone.getField('Delivery address').fill('示范路 1 号 2 单元');
  await phone.pressButton('Submit request');
  await expect(phone.getText('Request sent')).toBeVisible();

  expect(await applicant.listApplications({filter: 'open'})).toMatchObject([
    {
      kind: 'reissue_plate',
      deliveryAddress: '示范路 1 号 2 单元',
      attachments: [applicant.photoId],
    },
  ]);
});

test('a user with nothing linked is sent to link a record', async ({
  server,
  phone,
}) => {
  await phone.signIn(await createUser(server));
  await phone.openTile('Replacements');
  await phone.pressButton('Link my licence');
  await expect(phone.getField('File number')).toBeVisible();
});
