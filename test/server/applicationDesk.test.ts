import {FEATURES, PAGE_SIZE} from '@lutong/contract';
import {GUANGDONG, SHANGHAI, SHENZHEN} from '../../dev/sampleData/regions';
import {saveRegionFeatures} from '../../server/src/features/regions/regions';
import {
  createDeferralApplicant,
  createReplacementApplicant,
  DUE_DATE,
  reviewAtDesk,
} from '../support/applicationFactories';
import {TODAY} from '../support/clock';
import {importLicence} from '../support/factories';
import {createDeskClient, signInReviewer} from './support/deskClient';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
const QUEUE_PATH = '/desk/applications';

let desk;
beforeAll(async () => {
  desk = await signInReviewer(server);
  await saveRegionFeatures(
    server.getContext(),
    ['330000', '340000', '350000'].flatMap(region =>
      FEATURES.map(feature => ({region, feature, enabled: true})),
    ),
  );
});

async function createCase(licenceColumns = {}, changes = {}) {
  const applicant = await createDeferralApplicant(server, licenceColumns);
  const {body} = await applicant.submit(changes);
  return {
    applicant,
    id: body.id,
    path: `${QUEUE_PATH}/${body.id}`,
    readState: async () => (await applicant.readApplication(body)).state,
  };
}

function listCaseIds({text}) {
  return Array.from(
    text.matchAll(/href="\/desk\/applications\/([\w-]+)"/g),
    match => match[1],
  );
}

describe('the queue', () => {
  test("lists a province's cases, nearest due date first and replacements last", async () => {
    const {body: replacement} = await (
      await createReplacementApplicant(server, {region: GUANGDONG})
    ).submit();
    const later = await createCase({region: GUANGDONG});
    const sooner = await createCase({region: SHENZHEN, valid_until: TODAY});
    await createCase();
    const provinceDesk = await signInReviewer(server, [GUANGDONG]);

    expect(listCaseIds(await provinceDesk.getPage(QUEUE_PATH))).toEqual([
      sooner.id,
      later.id,
      replacement.id,
    ]);
    expect(
      listCaseIds(
        await provinceDesk.getPage(`${QUEUE_PATH}?filter=replacements`),
      ),
    ).toEqual([replacement.id]);
  });

  test('lists a case once for a reviewer of both its city and its province', async () => {
    const {id} = await createCase({region: '330100'});
    const overlapDesk = await signInReviewer(server, ['330000', '330100']);
    expect(listCaseIds(await overlapDesk.getPage(QUEUE_PATH))).toEqual([id]);
  });

  test("merges the cases of a reviewer's regions by due date", async () => {
    const later = await createCase({region: '340000'});
    const sooner = await createCase({region: '350000', valid_until: TODAY});
    const mergedDesk = await signInReviewer(server, ['340000', '350000']);
    expect(listCaseIds(await mergedDesk.getPage(QUEUE_PATH))).toEqual([
      sooner.id,
      later.id,
    ]);
  });

  test('continues on a second page', async () => {
    const ids = [];
    while (ids.length <= PAGE_SIZE) {
      ids.push((await createCase({region: '510000'})).id);
    }
    const provinceDesk = await signInReviewer(server, ['510000']);
    const firstPage = await provinceDesk.getPage(QUEUE_PATH);
    const secondPage = await provinceDesk.getPage(
      `${QUEUE_PATH}?${/after=\d+/.exec(firstPage.text)}`,
    );
    expect([firstPage, secondPage].flatMap(listCaseIds)).toEqual(ids);
  });

  test('finds a case by its reference as read out', async () => {
    const {applicant, id, path} = await createCase();
    const {reference} = await applicant.readApplication({id});
    const response = await desk.getPage(
      `${QUEUE_PATH}?reference=${reference.slice(0, 4)}+${reference.slice(4)}`,
    );
    expect(response.headers.location).toBe(path);
  });

  test.each(['99999999', 'abc', '9'.repeat(40)])(
    'says that %s is no reference',
    async reference => {
      expect(
        (await desk.getPage(`${QUEUE_PATH}?reference=${reference}`)).text,
      ).toContain('No application in your regions');
    },
  );
});

describe('a case', () => {
  test('stays submitted when its page is loaded', async () => {
    const {path, readState} = await createCase();
    expect((await desk.getPage(path)).status).toBe(200);
    expect(await readState()).toBe('submitted');
  });

  test('marks what changed in the record since submission', async () => {
    const {applicant, path} = await createCase();
    await importLicence(server, applicant, {
      valid_until: DUE_DATE,
      status: 'suspended',
    });
    expect((await desk.getPage(path)).text).toMatch(
      /<td>Valid<\/td>\s*<td>\s*Suspended\s*<span[^>]*>Changed/,
    );
  });

  test('totals the earlier deferrals', async () => {
    const {applicant, id} = await createCase({}, {requestedDate: '2027-03-18'});
    await reviewAtDesk(server, {id}, {action: 'approve'});
    await reviewAtDesk(
      server,
      (await applicant.submit({requestedDate: '2027-03-25'})).body,
      {action: 'approve'},
    );
    const {body} = await applicant.submit();
    expect((await desk.getPage(`${QUEUE_PATH}/${body.id}`)).text).toContain(
      '<strong>17</strong>',
    );
  });

  test('is flagged when over a year past due', async () => {
    const {path} = await createCase({valid_until: '2026-01-07'});
    expect((await desk.getPage(path)).text).toContain(
      'may have been cancelled',
    );
  });

  test("shows the applicant's note as text", async () => {
    const {path} = await createCase({}, {note: '<b>note</b>'});
    expect((await desk.getPage(path)).text).toContain(
      '&lt;b&gt;note&lt;/b&gt;',
    );
  });

  test("is closed to another region's reviewer", async () => {
    const {path} = await createCase({region: SHANGHAI});
    expect((await desk.getPage(path)).status).toBe(404);
    expect((await desk.submitForm(`${path}/take`)).status).toBe(404);
  });

  test("serves proof only to its region's reviewers", async () => {
    const local = await createCase();
    const foreign = await createCase({region: SHANGHAI});
    const getStatus = async (client, {path}, {applicant}) =>
      (await client.getPage(`${path}/photos/${applicant.photoId}`)).status;

    expect(await getStatus(desk, local, local)).toBe(200);
    expect(await getStatus(desk, foreign, foreign)).toBe(404);
    expect(await getStatus(desk, local, foreign)).toBe(404);
    expect(await getStatus(createDeskClient(server), local, local)).toBe(303);
  });
});

describe('decisions', () => {
  test.each(['approve', 'reject', 'complete', 'close'])(
    '%s is refused before the case is taken',
    async action => {
      const {path} = await createCase();
      expect(
        (await desk.submitForm(`${path}/${action}`, {reason: '不清晰'})).status,
      ).toBe(409);
    },
  );

  test('a rejection needs a reason', async () => {
    const {path, readState} = await createCase();
    await desk.submitForm(`${path}/take`);
    expect(
      (await desk.submitForm(`${path}/reject`, {reason: ' '})).status,
    ).toBe(422);
    expect(await readState()).toBe('under_review');
  });

  test('a case is closed by rule only once it breaks one', async () => {
    const {applicant, path, readState} = await createCase(
      {},
      {requestedDate: '2030-03-08'},
    );
    await desk.submitForm(`${path}/take`);
    expect((await desk.submitForm(`${path}/close`)).status).toBe(409);

    await importLicence(server, applicant, {valid_until: '2027-03-07'});
    expect((await desk.getPage(path)).text).toContain(`${path}/close`);
    await desk.submitForm(`${path}/close`);
    expect(await readState()).toBe('rejected');
  });

  test('views and decisions are audited', async () => {
    const {id, path} = await createCase();
    await desk.getPage(path);
    await desk.submitForm(`${path}/take`);
    await desk.submitForm(`${path}/approve`);
    expect(
      await server
        .db('audit_events')
        .where({subject_id: id})
        .orderBy('sequence')
        .pluck('action'),
    ).toEqual([
      'application_viewed',
      'application_take',
      'application_approve',
    ]);
  });
});
