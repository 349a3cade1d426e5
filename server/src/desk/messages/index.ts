import * as applications from './applications';
import * as common from './common';
import * as identity from './identity';
import * as records from './records';

export const MESSAGES = {
  en: {
    common: common.en,
    identity: identity.en,
    applications: applications.en,
    records: records.en,
  },
  zh: {
    common: common.zh,
    identity: identity.zh,
    applications: applications.zh,
    records: records.zh,
  },
};
