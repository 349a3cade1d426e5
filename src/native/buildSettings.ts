import Config from 'react-native-config';

const ORIGIN_PATTERN = /^https?:\/\/[^\s/?#@]+$/;

interface BuildSettings {
  apiOrigin: string;
  hasGoogleMapsKey: boolean;
}

/** Reads the `.env` values compiled into the binary; throws on invalid ones. */
export function readBuildSettings(): BuildSettings {
  const apiOrigin = (Config.API_ORIGIN ?? '').trim().replace(/\/$/, '');
  if (!ORIGIN_PATTERN.test(apiOrigin)) {
    throw new Error(
      `API_ORIGIN in .env must be an origin without a path, got "${apiOrigin}"`,
    );
  }
  if (!__DEV__ && !apiOrigin.startsWith('https://')) {
    throw new Error(
      `API_ORIGIN must use https in a release build, got "${apiOrigin}"`,
    );
  }
  return {apiOrigin, hasGoogleMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY)};
}
