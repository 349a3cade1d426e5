import type {Home, Licence, User, Vehicle} from '@lutong/contract';
import {START_TIME} from '../../support/clock';

export const USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  phone: '13900000001',
  name: '张伟',
  idNumberMasked: '110************230',
  verification: 'verified',
  hasFacePhoto: true,
  rejectReason: null,
  homeRegion: '110000',
  createdAt: START_TIME,
};

export const VEHICLE: Vehicle = {
  id: '00000000-0000-4000-8000-000000000002',
  userId: USER.id,
  plateNumber: '京A12345',
  plateType: '02',
  vinTail6: '204518',
  model: '大众 朗逸',
  registrationRegion: '110000',
  status: 'normal',
  inspectionDue: '2027-07-31',
  insuranceDue: '2027-11-04',
  boundAt: START_TIME,
};

export const LICENCE: Licence = {
  id: '00000000-0000-4000-8000-000000000003',
  userId: USER.id,
  number: USER.idNumberMasked,
  fileNumber: '110000000001',
  class: 'C1',
  issueRegion: '110000',
  validUntil: '2031-01-08',
  pointsUsed: 0,
  reviewDue: null,
  medicalDue: null,
  status: 'valid',
  deferrals: [],
  asOf: START_TIME,
};

export const VIOLATION = {
  id: '00000000-0000-4000-8000-000000000031',
  vehicleId: VEHICLE.id,
  plateNumber: VEHICLE.plateNumber,
  occurredAt: '2027-01-05T00:42:00.000Z',
  place: '学院桥东',
  region: '110000',
  code: '1352',
  description: '超速行驶',
  fine: 200,
  points: 3,
  evidencePhotos: [],
  state: 'unhandled',
  driverLicenceId: null,
  paymentRef: null,
  paymentStatus: null,
};

export const HOME: Home = {
  user: USER,
  vehicles: [],
  licence: null,
  violations: {unhandledCount: 0, unpaidCount: 0, totalFine: 0, regions: []},
  openBusiness: {
    deferrals: [],
    replacementCount: 0,
    examCount: 0,
    plateCount: 0,
  },
  invoiceRegions: [],
  officeCount: 0,
  unreadCount: 0,
  regionFeatures: [],
};
