import * as common from './common';
import * as identity from './identity';

export const MESSAGES = {
  en: {common: common.en, identity: identity.en},
  zh: {common: common.zh, identity: identity.zh},
};
