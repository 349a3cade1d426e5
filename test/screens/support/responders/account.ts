import {randomUUID} from 'node:crypto';
import {FEATURES} from '@lutong/contract';
import {USER} from '../records';
import type {Responders} from '.';

export const accountResponders = {
  requestCode: () => ({resendAt: '2027-01-08T10:01:00+08:00'}),
  verifyCode: ({user}) => ({token: randomUUID(), user}),
  signOut: () => ({}),
  deleteAccount: () => ({}),
  registerAccount: (records, {body}) =>
    (records.user = {
      ...USER,
      name: body.name,
      verification: 'pending_verification' as const,
      hasFacePhoto: false,
    }),
  uploadFacePhoto: records =>
    (records.user = {...records.user, hasFacePhoto: true}),
  getAccount: ({user}) => user,
  updateAccount: (records, {body}) =>
    (records.user = {...records.user, ...body}),
  listCities: () => ({items: [], next: null}),
  listRegionFeatures: ({regionsEnabled = true}, {query}) => ({
    items: FEATURES.map(feature => ({
      region: query.region,
      feature,
      enabled: regionsEnabled,
    })),
    next: null,
  }),
  uploadAttachment: () => ({id: randomUUID()}),
  getAttachment: () => ({dataUri: 'data:image/jpeg;base64,'}),
} satisfies Partial<Responders>;
