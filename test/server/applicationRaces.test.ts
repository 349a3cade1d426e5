import {withdrawApplication} from '../../server/src/features/applications/ownApplications';
import {reviewApplication} from '../../server/src/features/applications/reviewActions';
import {
  createDeferralApplicant,
  reviewAtDesk,
} from '../support/applicationFactories';
import {createReviewer} from '../support/factories';
import {runBehindLocks} from './support/locks';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

async function createStaffContext() {
  const {username} = await createReviewer(server);
  return {
    ...server.getContext(),
    staff: await server.db('staff').where({username}).first(),
  };
}

/** Holds the application's row until every operation waits, so that they do overlap. */
function raceOperations({id}, operations) {
  return runBehindLocks(
    server,
    ({db}) => db('applications').where({id}).forUpdate(),
    operations.map(
      operation => () =>
        operation().then(
          () => 'applied',
          refusal => refusal.body.code,
        ),
    ),
  );
}

test.each([
  [['withdraw', 'take'], 'withdrawn'],
  [['take', 'withdraw'], 'under_review'],
])('of %j only the first applies', async (order, expectedState) => {
  const applicant = await createDeferralApplicant(server);
  const {body} = await applicant.submit();
  const staffContext = await createStaffContext();
  const operations = {
    withdraw: () => withdrawApplication(applicant.getContext(), body.id),
    take: () => reviewApplication(staffContext, body.id, {action: 'take'}),
  };

  expect(
    await raceOperations(
      body,
      order.map(name => operations[name]),
    ),
  ).toEqual(['applied', 'application_state_changed']);
  expect((await applicant.readApplication(body)).history).toMatchObject([
    {state: 'submitted'},
    {state: expectedState},
  ]);
});

const APPROVAL = {action: 'approve'};
const REJECTION = {action: 'reject', reason: '不清晰'};

test.each([
  [[APPROVAL, APPROVAL], 1],
  [[APPROVAL, REJECTION], 1],
  [[REJECTION, APPROVAL], 0],
])(
  'of two reviewers deciding %j only the first applies',
  async (reviews, grantCount) => {
    const applicant = await createDeferralApplicant(server);
    const {body} = await applicant.submit();
    await reviewAtDesk(server, body);
    const contexts = [await createStaffContext(), await createStaffContext()];
    const operations = reviews.map(
      (review, index) => () =>
        reviewApplication(contexts[index], body.id, review),
    );

    expect(await raceOperations(body, operations)).toEqual([
      'applied',
      'application_state_changed',
    ]);
    expect(
      await server
        .db('licence_deferrals')
        .where({licence_id: applicant.licence.id}),
    ).toHaveLength(grantCount);
  },
);
