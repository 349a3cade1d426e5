import {importEvidencePhotos} from '../../dev/seeding/evidencePhotos';
import {drawJpeg} from '../../dev/seeding/pictures';
import {createExamSlot} from './examFactories';
import {
  createLinkedLicence,
  createLinkedVehicle,
  importVehicle,
  importViolation,
} from './factories';
import {importOffice} from './officeFactories';
import {createBuyer, importPlateSeries} from './plateFactories';
import type {TestServer} from './testServer';

export async function callOrThrow(user, name, request = {}) {
  const {status, body} = await user.call(name, request);
  if (status !== 200) {
    throw new Error(`${name} returned ${status} ${body.code}`);
  }
  return body;
}

async function addViolations(server: TestServer, user, vehicle, licenceId) {
  const unhandled = await importViolation(server, vehicle);
  const handled = await importViolation(server, vehicle);
  await importEvidencePhotos(server.getContext(), [handled.row.number]);
  const params = {id: handled.id};
  const {evidencePhotos} = await callOrThrow(user, 'handleViolation', {
    params,
    body: {licenceId},
  });
  const {pageUrl} = await callOrThrow(user, 'startPayment', {params});
  return {
    orderId: pageUrl.split('/').at(-1),
    unhandledViolation: unhandled.id,
    handledViolation: handled.id,
    evidencePhoto: evidencePhotos[0],
  };
}

async function addApplication(user, licenceId, photo) {
  const attachment = await callOrThrow(user, 'uploadAttachment', {photo});
  const application = await callOrThrow(user, 'submitApplication', {
    body: {
      kind: 'reissue_licence',
      targetId: licenceId,
      reason: 'lost',
      attachments: [attachment.id],
      deliveryAddress: '北京市朝阳区示范路 1 号',
    },
  });
  return {attachment: attachment.id, application: application.id};
}

/** A verified user with a record of every kind. `ids` holds those that are private. */
export async function createRecordOwner(server: TestServer) {
  await importPlateSeries(server, 100);
  const user = await createBuyer(server);
  const photo = await drawJpeg(8, 8, () => [200, 200, 200]);
  const vehicle = await createLinkedVehicle(user);
  const licence = await createLinkedLicence(user, {valid_until: '2027-03-08'});
  const {orderId, ...violationIds} = await addViolations(
    server,
    user,
    vehicle,
    licence.id,
  );
  const bookedSlot = await createExamSlot(server);
  const booking = await callOrThrow(user, 'bookExam', {
    body: {slotId: bookedSlot.id},
  });
  const pick = await callOrThrow(user, 'openPlatePick', {body: user.lookup});
  const reminders = await callOrThrow(user, 'listReminders');
  return {
    ...user,
    photo,
    licence,
    orderId,
    office: await importOffice(server),
    freeSlot: await createExamSlot(server, {subject: 2}),
    unlinkedVehicle: await importVehicle(server, user),
    ids: {
      ...violationIds,
      ...(await addApplication(user, licence.id, photo)),
      vehicle: vehicle.id,
      licence: licence.id,
      booking: booking.id,
      platePick: pick.id,
      plateCandidate: pick.candidates[0].id,
      reminder: reminders.items[0].id,
    },
  };
}
