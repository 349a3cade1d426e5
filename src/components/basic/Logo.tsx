import type {ReactNode} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {LOGO_COLORS} from '../../theme/colors';

export function Logo({size}: {size: number}): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={12} fill={LOGO_COLORS.background} />
      <Path d="M20 10h8l11 28H9z" fill={LOGO_COLORS.road} />
      <Path
        d="M23.3 13h1.4l.2 4h-1.8zM23 20.5h2l.3 5.5h-2.6zM22.5 29.5h3l.4 8.5h-3.8z"
        fill={LOGO_COLORS.markings}
      />
    </Svg>
  );
}
