import {getDrivingVerdict} from '@lutong/contract';
import {
  createDeferralApplicant,
  DUE_DATE,
  REQUESTED_DATE,
  reviewAtDesk,
} from '../support/applicationFactories';
import {TODAY} from '../support/clock';
import {importLicence} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

/** Near enough to today for a second deferral to open at once. */
const FIRST_GRANT_DATE = '2027-04-01';
const RENEWED_DATE = '2037-03-08';

async function grantDeferral(applicant, requestedDate = REQUESTED_DATE) {
  const {body} = await applicant.submit({requestedDate});
  await reviewAtDesk(server, body, {action: 'approve'});
  return body;
}

async function expectDeferredUntil(applicant, deferredUntil) {
  const licence = await applicant.readLicence();
  expect(licence).toMatchObject({
    validUntil: deferredUntil,
    deferrals: [{obligation: 'renewal', originalDate: DUE_DATE, deferredUntil}],
  });
  expect(getDrivingVerdict(licence, TODAY)).toEqual({
    answer: 'no',
    reason: 'deferred',
  });
}

describe('approval', () => {
  test('completes the request, with a history entry and a reminder for each change', async () => {
    const applicant = await createDeferralApplicant(server);
    const {id, history} = await applicant.readApplication(
      await grantDeferral(applicant),
    );
    expect(history.map(({state}) => state)).toEqual([
      'submitted',
      'under_review',
      'approved',
      'completed',
    ]);
    expect((await applicant.call('listReminders')).body.items).toMatchObject(
      ['completed', 'approved', 'under_review'].map(state => ({
        kind: 'application_update',
        targetId: id,
        read: false,
        details: {state},
        message: expect.stringMatching(/^Renewal deferral: /),
      })),
    );
  });

  test('does not lift a suspension', async () => {
    const applicant = await createDeferralApplicant(server, {
      status: 'suspended',
    });
    await grantDeferral(applicant);
    expect(await applicant.readLicence()).toMatchObject({
      status: 'suspended',
      validUntil: REQUESTED_DATE,
    });
  });

  test('leaves an expired card expired', async () => {
    const applicant = await createDeferralApplicant(server, {
      valid_until: '2026-12-01',
    });
    await grantDeferral(applicant);
    expect(await applicant.readLicence()).toMatchObject({
      status: 'expired',
      validUntil: REQUESTED_DATE,
    });
  });

  test('rejects a request whose date passed while it waited', async () => {
    const applicant = await createDeferralApplicant(server, {
      valid_until: TODAY,
    });
    const {body} = await applicant.submit({requestedDate: '2027-01-09'});
    server.setTime('2027-01-10T00:00:00+08:00');
    await reviewAtDesk(server, body, {action: 'approve'});
    expect(await applicant.readApplication(body)).toMatchObject({
      state: 'rejected',
      closureCause: 'date_not_allowed',
    });
    expect((await applicant.readLicence()).deferrals).toEqual([]);
  });

  test('rejects a request that a corrected due date puts over three years', async () => {
    const applicant = await createDeferralApplicant(server);
    const {body} = await applicant.submit({requestedDate: '2030-03-08'});
    await importLicence(server, applicant, {valid_until: '2027-03-07'});
    await reviewAtDesk(server, body, {action: 'approve'});
    expect((await applicant.readApplication(body)).closureCause).toBe(
      'date_not_allowed',
    );
  });

  test('never moves back the date of a renewal imported at the same moment', async () => {
    const applicant = await createDeferralApplicant(server);
    const {body} = await applicant.submit();
    await Promise.allSettled([
      reviewAtDesk(server, body, {action: 'approve'}),
      importLicence(server, applicant, {valid_until: RENEWED_DATE}),
    ]);
    expect(await applicant.readLicence()).toMatchObject({
      validUntil: RENEWED_DATE,
      deferrals: [],
    });
  });
});

describe('a later import', () => {
  test.each([DUE_DATE, REQUESTED_DATE])(
    'of %s keeps a deferral in force',
    async valid_until => {
      const applicant = await createDeferralApplicant(server);
      await grantDeferral(applicant);
      await importLicence(server, applicant, {valid_until});
      await expectDeferredUntil(applicant, REQUESTED_DATE);
    },
  );

  test.each([DUE_DATE, FIRST_GRANT_DATE, REQUESTED_DATE])(
    'of %s keeps a second deferral in force',
    async valid_until => {
      const applicant = await createDeferralApplicant(server);
      await grantDeferral(applicant, FIRST_GRANT_DATE);
      await grantDeferral(applicant);
      await importLicence(server, applicant, {valid_until});
      await expectDeferredUntil(applicant, REQUESTED_DATE);
    },
  );

  test.each([DUE_DATE, FIRST_GRANT_DATE])(
    'of %s leaves a second request open for approval',
    async valid_until => {
      const applicant = await createDeferralApplicant(server);
      await grantDeferral(applicant, FIRST_GRANT_DATE);
      const {body} = await applicant.submit();
      await importLicence(server, applicant, {valid_until});
      await reviewAtDesk(server, body, {action: 'approve'});
      await expectDeferredUntil(applicant, REQUESTED_DATE);
    },
  );

  test('of a renewal ends the deferrals and closes the open request', async () => {
    const applicant = await createDeferralApplicant(server);
    await grantDeferral(applicant, '2027-03-20');
    await grantDeferral(applicant, FIRST_GRANT_DATE);
    const {body} = await applicant.submit();
    await importLicence(server, applicant, {valid_until: RENEWED_DATE});

    expect(getDrivingVerdict(await applicant.readLicence(), TODAY).answer).toBe(
      'yes',
    );
    expect(await applicant.readApplication(body)).toMatchObject({
      rejectReason: expect.stringContaining('renewed'),
      history: [
        {state: 'submitted'},
        {state: 'under_review'},
        {state: 'rejected'},
      ],
    });
  });

  test.each([
    [{valid_until: '长期'}, 'obligation_met'],
    [{valid_until: DUE_DATE, status: 'revoked'}, 'licence_revoked'],
  ])(
    'of %j closes a request under review as %s',
    async (columns, closureCause) => {
      const applicant = await createDeferralApplicant(server);
      const {body} = await applicant.submit();
      await reviewAtDesk(server, body);
      await importLicence(server, applicant, columns);
      expect(await applicant.readApplication(body)).toMatchObject({
        state: 'rejected',
        closureCause,
      });
    },
  );

  test('of a renewal leaves the request for another obligation open', async () => {
    const applicant = await createDeferralApplicant(server, {
      review_due: DUE_DATE,
    });
    const {body} = await applicant.submit({kind: 'defer_review'});
    await importLicence(server, applicant, {
      valid_until: RENEWED_DATE,
      review_due: DUE_DATE,
    });
    expect((await applicant.readApplication(body)).state).toBe('submitted');
  });
});
