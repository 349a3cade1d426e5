import {PAGE_SIZE} from '@lutong/contract';
import {SHANGHAI} from '../../dev/sampleData/regions';
import {
  createDeferralApplicant,
  createReplacementApplicant,
  reviewAtDesk,
} from '../support/applicationFactories';
import {TODAY} from '../support/clock';
import {
  createLinkedLicence,
  createUser,
  importVehicle,
} from '../support/factories';
import {importOffice} from '../support/officeFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

function withdrawApplication(user, {id}) {
  return user.call('withdrawApplication', {params: {id}});
}

describe('reading', () => {
  test('the filters separate open from closed applications', async () => {
    const applicant = await createDeferralApplicant(server);
    const {body: closed} = await applicant.submit();
    await withdrawApplication(applicant, closed);
    const {body: open} = await applicant.submit();

    expect(await applicant.listApplications()).toMatchObject([
      {id: open.id},
      {id: closed.id},
    ]);
    expect(await applicant.listApplications({filter: 'open'})).toMatchObject([
      {id: open.id},
    ]);
    expect(await applicant.listApplications({filter: 'closed'})).toMatchObject([
      {id: closed.id, state: 'withdrawn'},
    ]);
  });

  test('the second page ends with the oldest application', async () => {
    const applicant = await createDeferralApplicant(server);
    const ids = [];
    while (ids.length <= PAGE_SIZE) {
      const {body} = await applicant.submit();
      await withdrawApplication(applicant, body);
      ids.push(body.id);
    }
    const {next} = (await applicant.call('listApplications')).body;
    expect(await applicant.listApplications({after: next})).toMatchObject([
      {id: ids[0]},
    ]);
  });

  test('another user can neither read nor withdraw an application', async () => {
    const {body} = await (await createDeferralApplicant(server)).submit();
    const other = await createUser(server);
    expect(
      (await other.call('getApplication', {params: {id: body.id}})).status,
    ).toBe(404);
    expect((await withdrawApplication(other, body)).status).toBe(404);
  });

  test("an unverified account that claims the applicant's ID number sees nothing", async () => {
    const applicant = await createDeferralApplicant(server);
    const {body} = await applicant.submit();
    const claimant = await createUser(server, {
      idNumber: applicant.idNumber,
      verification: 'pending_verification',
    });
    expect((await claimant.call('listApplications')).body.items).toEqual([]);
    expect(
      (await claimant.call('getApplication', {params: {id: body.id}})).status,
    ).toBe(404);
  });
});

test('an application under review cannot be withdrawn', async () => {
  const applicant = await createDeferralApplicant(server);
  const {body} = await applicant.submit();
  await reviewAtDesk(server, body);
  expect((await withdrawApplication(applicant, body)).body.code).toBe(
    'application_state_changed',
  );
});

test('an application is still decided after its licence is unlinked', async () => {
  const applicant = await createDeferralApplicant(server);
  const {body} = await applicant.submit();
  await applicant.call('unlinkLicence');
  await reviewAtDesk(server, body, {action: 'approve'});
  expect((await applicant.readApplication(body)).state).toBe('completed');
});

describe('replacements', () => {
  test.each([
    ['reissue_cert', undefined],
    ['reissue_sticker', undefined],
    ['reissue_plate', {attachments: 'photo_required'}],
    ['reissue_licence', {attachments: 'photo_required'}],
  ])('%s without a photo has the field errors %j', async (kind, fields) => {
    const applicant = await createReplacementApplicant(server);
    const {status, body} = await applicant.submit({
      kind,
      attachments: undefined,
    });
    expect([status, body.fields]).toEqual([fields ? 422 : 200, fields]);
  });

  test('a licence is reissued only for the linked licence', async () => {
    const applicant = await createReplacementApplicant(server);
    const licence = await createLinkedLicence(applicant);
    expect((await applicant.submit({kind: 'reissue_licence'})).status).toBe(
      404,
    );
    expect(
      (await applicant.submit({kind: 'reissue_licence', targetId: licence.id}))
        .status,
    ).toBe(200);
  });

  test('needs exactly one of delivery and pickup', async () => {
    const applicant = await createReplacementApplicant(server);
    const office = await importOffice(server);
    for (const changes of [
      {deliveryAddress: undefined},
      {pickupOfficeId: office.id},
    ]) {
      expect((await applicant.submit(changes)).body.fields).toEqual({
        deliveryAddress: 'delivery_or_pickup',
      });
    }
  });

  test('names the pickup office', async () => {
    const applicant = await createReplacementApplicant(server);
    const {id, name, address} = await importOffice(server);
    const {body} = await applicant.submit({
      deliveryAddress: undefined,
      pickupOfficeId: id,
    });
    expect(body.pickupOffice).toEqual({id, name, address});
  });

  test.each([
    [{business_types: 'licence'}],
    [{region: SHANGHAI, lat: 31.23, lng: 121.47}],
  ])('refuses pickup at an office with %j', async columns => {
    const applicant = await createReplacementApplicant(server);
    const office = await importOffice(server, columns);
    const {body} = await applicant.submit({
      deliveryAddress: undefined,
      pickupOfficeId: office.id,
    });
    expect(body.fields).toEqual({pickupOfficeId: 'pickup_office_invalid'});
  });

  test("follows the switch of the vehicle's region", async () => {
    const applicant = await createReplacementApplicant(server, {
      region: '110600',
    });
    await server
      .db('region_features')
      .insert({region: '110600', feature: 'replacements', enabled: false});
    expect((await applicant.submit()).body.code).toBe('region_disabled');
  });

  test('refuses a scrapped vehicle', async () => {
    const applicant = await createReplacementApplicant(server, {
      status: 'scrapped',
    });
    expect((await applicant.submit()).body.code).toBe('vehicle_scrapped');
  });

  test('an approved request is still open, so a second is refused', async () => {
    const applicant = await createReplacementApplicant(server);
    await reviewAtDesk(server, (await applicant.submit()).body, {
      action: 'approve',
    });
    expect((await applicant.submit()).body.code).toBe('application_open');
  });

  test.each([
    ['under review', []],
    ['approved', [{action: 'approve'}]],
  ])(
    "a sale closes a request that is %s, and hides the buyer's plate",
    async (_state, reviews) => {
      const seller = await createReplacementApplicant(server);
      const {body} = await seller.submit();
      await reviewAtDesk(server, body, ...reviews);
      await importVehicle(server, await createUser(server), {
        vin: seller.vehicle.row.vin,
        owned_since: TODAY,
      });
      expect(await seller.readApplication(body)).toMatchObject({
        state: 'rejected',
        closureCause: 'vehicle_sold',
        plateNumber: seller.vehicle.plateNumber,
      });
    },
  );
});
