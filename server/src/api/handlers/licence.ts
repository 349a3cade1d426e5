import {linkedLicenceQuery} from '../../features/licence/licenceRecord';
import {linkLicence, unlinkLicence} from '../../features/licence/linkLicence';
import type {Handlers} from '../handlerTypes';

export const licenceHandlers = {
  getLicence: linkedLicenceQuery,
  linkLicence: (context, {body}) => linkLicence(context, body),
  unlinkLicence,
} satisfies Partial<Handlers>;
