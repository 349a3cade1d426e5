import {findBestLanguageTag} from 'react-native-localize';

export function getLanguage(): 'en' | 'zh' {
  // `zh-Hans` would not match a phone that reports `zh-CN`.
  return findBestLanguageTag(['zh', 'en'])?.languageTag ?? 'en';
}
