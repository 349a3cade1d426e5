/** `other` is any Android app that handles `geo:` links. */
export type MapAppId =
  'amap' | 'baidu' | 'tencent' | 'petal' | 'apple' | 'google' | 'other';

export type TravelMode = 'drive' | 'transit' | 'walk';
