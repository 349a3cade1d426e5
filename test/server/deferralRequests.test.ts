import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {
  addToDate,
  createRequestedDateSchema,
  DAY_MS,
  getDeferralEligibility,
  isWithinRange,
  listDeferralShortcuts,
} from '@lutong/contract';
import {saveRegionFeatures} from '../../server/src/features/regions/regions';
import {
  listMonths,
  listWeeks,
} from '../../src/screens/deferrals/components/calendar/calendarDates';
import {
  createDeferralApplicant,
  DUE_DATE,
  reviewAtDesk,
} from '../support/applicationFactories';
import {TODAY} from '../support/clock';
import {createUser} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

describe('dates', () => {
  test.each([
    ['90 days before the due date', '2027-04-08', '2028-01-01'],
    ['on the due date itself', TODAY, '2027-01-09'],
    ['for exactly three years', DUE_DATE, '2030-03-08'],
    ['from 29 February to 28 February', '2024-02-29', '2027-02-28'],
    ['until today, when overdue', '2026-12-01', TODAY],
  ])('accepts a request %s', async (_case, valid_until, requestedDate) => {
    const applicant = await createDeferralApplicant(server, {valid_until});
    expect((await applicant.submit({requestedDate})).body).toMatchObject({
      state: 'submitted',
      dueDate: valid_until,
      requestedDate,
    });
  });

  test.each([
    ['the due date itself', DUE_DATE, DUE_DATE],
    ['three years and a day', DUE_DATE, '2030-03-09'],
    ['1 March, from 29 February', '2024-02-29', '2027-03-01'],
    ['yesterday', '2026-12-01', '2027-01-07'],
  ])('refuses a request for %s', async (_case, valid_until, requestedDate) => {
    const applicant = await createDeferralApplicant(server, {valid_until});
    expect(await applicant.submit({requestedDate})).toMatchObject({
      status: 422,
      body: {fields: {requestedDate: 'date_out_of_range'}},
    });
    expect(await applicant.listApplications()).toEqual([]);
  });

  test('a refused date is answered with the allowed range', async () => {
    const applicant = await createDeferralApplicant(server);
    const {body} = await applicant.submit({requestedDate: TODAY});
    expect(body.details).toEqual({
      earliest: '2027-03-09',
      latest: '2030-03-08',
    });
  });

  test('91 days become 90 at midnight in Beijing', async () => {
    const applicant = await createDeferralApplicant(server, {
      valid_until: '2027-04-09',
    });
    server.setTime('2027-01-08T23:59:59.999+08:00');
    expect((await applicant.submit()).body).toMatchObject({
      code: 'deferral_not_open',
      details: {opensOn: '2027-01-09'},
    });
    server.advanceTime(1);
    expect((await applicant.submit()).status).toBe(200);
  });

  test('the server accepts exactly the dates that the phone offers', async () => {
    const dueOffsets = fc.oneof(
      fc.integer({min: -1200, max: 120}),
      fc.constantFrom(-1097, -1096, -1044, -1, 0, 1, 90, 91),
    );
    const property = fc.asyncProperty(
      dueOffsets,
      fc.integer({min: -30, max: 1200}),
      async (dueOffset, requestOffset) => {
        const dueDate = addToDate(TODAY, dueOffset, 'days');
        const applicant = await createDeferralApplicant(server, {
          valid_until: dueDate,
        });
        const eligibility = getDeferralEligibility(
          await applicant.readLicence(),
          'renewal',
          TODAY,
        );
        const {range} = eligibility;
        const calendarDates = range
          ? listMonths(range)
              .flatMap(listWeeks)
              .flat()
              .filter(date => date && isWithinRange(date, range))
          : [];
        const shortcutDates = range
          ? listDeferralShortcuts(eligibility, TODAY).map(({date}) => date)
          : [];
        const candidates = [
          ...[0, 1, 1095, 1096, 1097, requestOffset].map(offset =>
            addToDate(dueDate, offset, 'days'),
          ),
          ...[-1, 0].map(offset => addToDate(TODAY, offset, 'days')),
          ...shortcutDates,
        ];
        expect(calendarDates).toEqual(expect.arrayContaining(shortcutDates));

        for (const requestedDate of candidates) {
          const isOffered = calendarDates.includes(requestedDate);
          const {status, body} = await applicant.submit({requestedDate});
          expect([requestedDate, status]).toEqual([
            requestedDate,
            isOffered ? 200 : 422,
          ]);
          expect(
            Boolean(
              range &&
              createRequestedDateSchema(range).safeParse(requestedDate).success,
            ),
          ).toBe(isOffered);
          if (isOffered) {
            await applicant.call('withdrawApplication', {
              params: {id: body.id},
            });
          }
        }
      },
    );
    await fc.assert(property, {seed: 162, numRuns: 30});
  });
});

describe('refusals', () => {
  test.each([
    [{attachments: []}, {attachments: 'photo_required'}],
    [
      {attachments: Array.from({length: 6}, () => randomUUID())},
      {attachments: 'too_many_photos'},
    ],
    [{reason: 'other', note: ' '}, {note: 'note_required'}],
    [{reason: 'lost'}, {reason: 'choice_required'}],
    [{note: 'a\u0000'}, {note: 'text_unreadable'}],
    [{acknowledged: false}, {acknowledged: 'acknowledgement_required'}],
    [{requestedDate: '2029-02-29'}, {requestedDate: 'date_invalid'}],
    [{kind: 'defer_inspection'}, {kind: 'invalid'}],
  ])('invalid body %# names its field', async (changes, fields) => {
    const applicant = await createDeferralApplicant(server);
    expect((await applicant.submit(changes)).body.fields).toEqual(fields);
  });

  test.each([
    [{status: 'revoked'}, 'licence_revoked'],
    [{valid_until: '长期'}, 'deferral_not_required'],
    [{valid_until: '2024-01-07'}, 'deferral_no_date_left'],
  ])('a licence with %j gives %s', async (columns, code) => {
    const applicant = await createDeferralApplicant(server, columns);
    expect((await applicant.submit()).body.code).toBe(code);
  });

  test("someone else's licence is not found", async () => {
    const applicant = await createDeferralApplicant(server);
    const other = await createDeferralApplicant(server);
    expect((await applicant.submit({targetId: other.licence.id})).status).toBe(
      404,
    );
  });

  test("someone else's photo is reported as missing, and no photo is attached", async () => {
    const applicant = await createDeferralApplicant(server);
    const other = await createDeferralApplicant(server);
    const attachments = [applicant.photoId, other.photoId];
    expect((await applicant.submit({attachments})).body).toMatchObject({
      code: 'attachment_missing',
      details: {attachmentIds: other.photoId},
    });
    expect(
      await server.db('photos').whereIn('id', attachments).pluck('attached'),
    ).toEqual([false, false]);
  });

  test('an unverified user cannot submit', async () => {
    const user = await createUser(server, {
      verification: 'pending_verification',
    });
    expect((await user.call('submitApplication', {body: {}})).body.code).toBe(
      'not_verified',
    );
  });

  test("the switch of the licence's region stops new requests only", async () => {
    const applicant = await createDeferralApplicant(server, {
      region: '110500',
      review_due: DUE_DATE,
    });
    const {body: application} = await applicant.submit();
    await saveRegionFeatures(server.getContext(), [
      {region: '110500', feature: 'deferrals', enabled: false},
    ]);

    expect((await applicant.submit({kind: 'defer_review'})).body.code).toBe(
      'region_disabled',
    );
    await reviewAtDesk(server, application, {action: 'approve'});
    expect((await applicant.readApplication(application)).state).toBe(
      'completed',
    );
  });
});

test('a submitted photo is marked as attached', async () => {
  const applicant = await createDeferralApplicant(server);
  await applicant.submit();
  expect(
    await server.db('photos').where({id: applicant.photoId}).pluck('attached'),
  ).toEqual([true]);
});

describe('repeats', () => {
  test('a double submit has one winner, which the losers are pointed to', async () => {
    const applicant = await createDeferralApplicant(server);
    const responses = await Promise.all(
      [1, 2, 3].map(() => applicant.submit()),
    );
    const [winner, ...losers] = responses.sort(
      (first, second) => first.status - second.status,
    );
    const refusal = {
      status: 409,
      body: {code: 'application_open', details: {existingId: winner.body.id}},
    };
    expect(losers).toMatchObject([refusal, refusal]);
  });

  test('a retry with the same key replays the answer', async () => {
    const applicant = await createDeferralApplicant(server);
    const first = await applicant.submit({draftId: 'draft'}, 'draft');
    expect(await applicant.submit({draftId: 'draft'}, 'draft')).toEqual(first);
  });

  test('a draft is not accepted again after its key expired and its request was rejected', async () => {
    const applicant = await createDeferralApplicant(server);
    const {body: application} = await applicant.submit(
      {draftId: 'draft'},
      'draft',
    );
    await reviewAtDesk(server, application, {
      action: 'reject',
      reason: '不清晰',
    });
    server.advanceTime(2 * DAY_MS);
    expect(
      (await applicant.submit({draftId: 'draft'}, 'draft')).body,
    ).toMatchObject({
      code: 'idempotency_conflict',
      details: {existingId: application.id},
    });
  });

  test('each kind has its own open request', async () => {
    const applicant = await createDeferralApplicant(server, {
      review_due: DUE_DATE,
    });
    await applicant.submit();
    expect((await applicant.submit({kind: 'defer_review'})).status).toBe(200);
  });
});
