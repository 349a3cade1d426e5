import {useWindowDimensions} from 'react-native';

const MAX_SCALE = 2;

/** `size` grown with the phone's text size, up to double. As a `minWidth`, it makes a row wrap. */
export function useTextScaledSize(size: number): number {
  return size * Math.min(useWindowDimensions().fontScale, MAX_SCALE);
}
