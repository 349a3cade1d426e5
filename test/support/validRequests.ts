import {ENDPOINT_NAMES, ENDPOINTS} from '@lutong/contract';

function withId(id: string, request = {}) {
  return {params: {id}, ...request};
}

/** The requests that `owner`, from `createRecordOwner`, may send to each endpoint with input. */
function buildRequestTable(owner) {
  const {ids, phone, name, idNumber, homeRegion, photo, freeSlot} = owner;
  return {
    requestCode: [{body: {phone}}],
    verifyCode: [
      {body: {phone, code: '123456', idNumber, notMyAccount: false}},
    ],
    registerAccount: [{body: {phone, name, idNumber, homeRegion}}],
    uploadFacePhoto: [{photo}],
    updateAccount: [{body: {homeRegion}}],
    linkVehicle: [{body: owner.unlinkedVehicle.link}],
    getVehicle: [withId(ids.vehicle)],
    unlinkVehicle: [withId(ids.vehicle)],
    linkLicence: [
      {body: {number: idNumber, fileNumber: owner.licence.fileNumber}},
    ],
    listReminders: [{query: {}}],
    markReminderRead: [withId(ids.reminder)],
    listApplications: [{query: {}}],
    submitApplication: [
      {
        body: {
          kind: 'defer_renewal',
          targetId: ids.licence,
          reason: 'other',
          note: '外派工作',
          attachments: [ids.attachment],
          requestedDate: '2028-03-08',
          acknowledged: true,
          draftId: 'draft-1',
        },
      },
      {
        body: {
          kind: 'reissue_plate',
          targetId: ids.vehicle,
          reason: 'lost',
          attachments: [ids.attachment],
          deliveryAddress: '北京市朝阳区示范路 1 号',
        },
      },
      {
        body: {
          kind: 'reissue_cert',
          targetId: ids.vehicle,
          reason: 'damaged',
          pickupOfficeId: owner.office.id,
        },
      },
    ],
    getApplication: [withId(ids.application)],
    withdrawApplication: [withId(ids.application)],
    listRegionFeatures: [{query: {region: homeRegion}}],
    listLocations: [{query: {}}, {query: {near: '39.92,116.42'}}],
    getLocation: [withId(owner.office.id)],
    uploadAttachment: [{photo}],
    getAttachment: [withId(ids.attachment)],
    listViolations: [{query: {}}],
    getViolation: [
      withId(ids.unhandledViolation),
      withId(ids.handledViolation),
    ],
    getEvidencePhoto: [withId(ids.evidencePhoto)],
    handleViolation: [
      withId(ids.unhandledViolation, {
        body: {licenceId: ids.licence, expectedTotalPoints: 6},
      }),
    ],
    startPayment: [withId(ids.handledViolation)],
    listExamDates: [{query: freeSlot.query}],
    listExamSlots: [{query: {...freeSlot.query, date: '2027-01-20'}}],
    listExamBookings: [{query: {}}],
    bookExam: [{body: {slotId: freeSlot.id}}],
    cancelExamBooking: [withId(ids.booking)],
    openPlatePick: [{body: owner.lookup}],
    getPlatePick: [withId(ids.platePick)],
    refreshPlateCandidates: [withId(ids.platePick, {body: {pattern: '6K???'}})],
    holdPlate: [
      withId(ids.platePick, {body: {candidateId: ids.plateCandidate}}),
    ],
  };
}

function hasInput({params, query, body, upload}) {
  return Boolean(params || query || body || upload);
}

export function listEndpointNames(isIncluded) {
  return ENDPOINT_NAMES.filter(name => isIncluded(ENDPOINTS[name]));
}

/** Throws for an endpoint that the table lacks, so that a new one cannot go untested. */
export function listValidRequests(name, owner) {
  const requests = hasInput(ENDPOINTS[name])
    ? buildRequestTable(owner)[name]
    : [{}];
  if (!requests) {
    throw new Error(`Add ${name} to buildRequestTable`);
  }
  return requests;
}
