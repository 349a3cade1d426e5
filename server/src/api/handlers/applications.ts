import {
  getApplication,
  listApplications,
  withdrawApplication,
} from '../../features/applications/ownApplications';
import {submitApplication} from '../../features/applications/submitApplication';
import type {Handlers} from '../handlerTypes';

export const applicationHandlers = {
  listApplications: (context, {query}) => listApplications(context, query),
  submitApplication: (context, {body}) => submitApplication(context, body),
  getApplication: (context, {params}) => getApplication(context, params.id),
  withdrawApplication: (context, {params}) =>
    withdrawApplication(context, params.id),
} satisfies Partial<Handlers>;
