import type {z} from 'zod';
import {accountEndpoints} from './account/endpoints';
import {applicationEndpoints} from './applications/endpoints';
import {examEndpoints} from './exams/endpoints';
import {homeEndpoints} from './home/endpoints';
import {licenceEndpoints} from './licence/endpoints';
import {officeEndpoints} from './offices/endpoints';
import {photoEndpoints} from './photos/endpoints';
import {plateEndpoints} from './plates/endpoints';
import {regionEndpoints} from './regions/endpoints';
import {reminderEndpoints} from './reminders/endpoints';
import {vehicleEndpoints} from './vehicles/endpoints';
import {violationEndpoints} from './violations/endpoints';

/** Routes match in this order, so the most frequent reads come first. */
export const ENDPOINTS = {
  ...homeEndpoints,
  ...vehicleEndpoints,
  ...licenceEndpoints,
  ...reminderEndpoints,
  ...applicationEndpoints,
  ...accountEndpoints,
  ...regionEndpoints,
  ...officeEndpoints,
  ...photoEndpoints,
  ...violationEndpoints,
  ...examEndpoints,
  ...plateEndpoints,
};

export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;

export const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[];

type RequestPart<Name extends EndpointName> = keyof Endpoints[Name] &
  ('params' | 'query' | 'body');

/** What the phone sends. */
export type RequestInput<Name extends EndpointName> = {
  [Part in RequestPart<Name>]: z.input<Endpoints[Name][Part]>;
};

/** What the server's handler receives after validation. */
export type ParsedRequest<Name extends EndpointName> = {
  [Part in RequestPart<Name>]: z.output<Endpoints[Name][Part]>;
};

export type ResponseBody<Name extends EndpointName> = z.output<
  Endpoints[Name]['response']
>;
