import {randomUUID} from 'node:crypto';
import {isOpenState, type Application} from '@lutong/contract';
import {START_TIME} from '../../../support/clock';
import {LICENCE, USER} from '../records';
import type {Responders} from '.';

export const APPLICATION: Application = {
  id: '00000000-0000-4000-8000-000000000021',
  userId: USER.id,
  reference: '10000001',
  draftId: null,
  kind: 'defer_renewal',
  targetId: LICENCE.id,
  plateNumber: null,
  reason: 'abroad',
  note: null,
  attachments: ['00000000-0000-4000-8000-000000000022'],
  dueDate: '2027-03-08',
  requestedDate: '2028-03-08',
  deliveryAddress: null,
  pickupOffice: null,
  region: LICENCE.issueRegion,
  state: 'submitted',
  rejectReason: null,
  closureCause: null,
  submittedAt: START_TIME,
  history: [{state: 'submitted', at: START_TIME}],
};

function findApplication({applications}, {params}) {
  return applications.find(({id}) => id === params.id);
}

export const applicationResponders = {
  listApplications: ({applications = []}, {query}) => ({
    items: applications.filter(
      ({state}) =>
        !query.filter || isOpenState(state) === (query.filter === 'open'),
    ),
    next: null,
  }),
  submitApplication(records, {body}) {
    const application = {...APPLICATION, ...body, id: randomUUID()};
    records.applications = [application, ...(records.applications ?? [])];
    return application;
  },
  getApplication: findApplication,
  withdrawApplication(records, request) {
    records.applications = records.applications.map(application =>
      application.id === request.params.id
        ? {...application, state: 'withdrawn'}
        : application,
    );
    return findApplication(records, request);
  },
} satisfies Partial<Responders>;
