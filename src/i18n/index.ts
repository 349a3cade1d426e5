import {createInstance} from 'i18next';
import moment from 'moment';
import 'moment/locale/zh-cn';
import * as en from './en';
import * as zh from './zh';

export type Language = 'en' | 'zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

// Hermes may lack Intl.PluralRules, and i18next then asks for `_one` in every
// language. So Chinese defines both plural keys too.
const translations: Record<Language, typeof en> = {en: {...en}, zh: {...zh}};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {
    en: {translation: translations.en},
    zh: {translation: translations.zh},
  },
  initAsync: false,
  // React renders the result as text, so it needs no HTML escaping.
  interpolation: {escapeValue: false},
});

export function applyLanguage(language: Language): void {
  moment.locale(language === 'zh' ? 'zh-cn' : 'en');
  i18n.changeLanguage(language);
}
