import {useId, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface GradientFillProps {
  stops: [offset: number, color: string][];
  /** The gradient runs from the top left corner to this point of the unit square. */
  end: {x: number; y: number};
}

/** Covers its parent, which clips it with `overflow: 'hidden'`. */
export function GradientFill({stops, end}: GradientFillProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={end.x} y2={end.y}>
            {stops.map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
