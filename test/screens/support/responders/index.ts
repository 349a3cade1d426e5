import type {EndpointName, RequestInput, ResponseBody} from '@lutong/contract';
import {accountResponders} from './account';
import {applicationResponders} from './applications';
import {examResponders} from './exams';
import {linkingResponders} from './linking';
import {officeResponders} from './offices';
import {plateResponders} from './plates';
import {reminderResponders} from './reminders';
import {violationResponders} from './violations';

export type Responders = {
  [Name in EndpointName]: (
    records: Record<string, any>,
    request: RequestInput<Name>,
  ) => ResponseBody<Name>;
};

/** Each reads or writes `records`. None applies a business rule. */
export const responders: Responders = {
  ...accountResponders,
  ...applicationResponders,
  ...linkingResponders,
  ...officeResponders,
  ...reminderResponders,
  ...violationResponders,
  ...examResponders,
  ...plateResponders,
};
