import {insertProof, takeApplication} from '../../dev/seeding/applications';
import {
  createLinkedLicence,
  createLinkedVehicle,
  createReviewer,
  createUser,
} from './factories';
import type {TestServer} from './testServer';

export const DUE_DATE = '2027-03-08';
export const REQUESTED_DATE = '2028-03-08';

const reviewers = new WeakMap();

/** Takes the application as a Beijing reviewer, then applies `reviews`. */
export async function reviewAtDesk(server: TestServer, {id}, ...reviews) {
  // Hashing a password for each review would dominate the test time.
  reviewers.set(
    server,
    reviewers.get(server) ?? (await createReviewer(server)),
  );
  await takeApplication(
    server.getContext(),
    reviewers.get(server).username,
    id,
    ...reviews,
  );
}

async function addApplicationCalls(user, request) {
  const photoId = await insertProof(user.getContext());
  return {
    ...user,
    photoId,
    submit: (changes = {}, idempotencyKey?: string) =>
      user.call('submitApplication', {
        body: {...request, attachments: [photoId], ...changes},
        idempotencyKey,
      }),
    readApplication: async ({id}) =>
      (await user.call('getApplication', {params: {id}})).body,
    listApplications: async (query = {}) =>
      (await user.call('listApplications', {query})).body.items,
    readLicence: async () => (await user.call('getLicence')).body,
  };
}

/** A user whose `submit` asks to defer a renewal from DUE_DATE to REQUESTED_DATE. */
export async function createDeferralApplicant(
  server: TestServer,
  licenceColumns = {},
) {
  const user = await createUser(server);
  const licence = await createLinkedLicence(user, {
    valid_until: DUE_DATE,
    ...licenceColumns,
  });
  const request = {
    kind: 'defer_renewal',
    targetId: licence.id,
    reason: 'abroad',
    requestedDate: REQUESTED_DATE,
    acknowledged: true,
  };
  return {...(await addApplicationCalls(user, request)), licence};
}

/** A user whose `submit` asks for new plates, by delivery. */
export async function createReplacementApplicant(
  server: TestServer,
  vehicleColumns = {},
) {
  const user = await createUser(server);
  const vehicle = await createLinkedVehicle(user, vehicleColumns);
  const request = {
    kind: 'reissue_plate',
    targetId: vehicle.id,
    reason: 'lost',
    deliveryAddress: '北京市朝阳区示范路 1 号',
  };
  return {...(await addApplicationCalls(user, request)), vehicle};
}
