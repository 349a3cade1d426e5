import {Fragment, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, type CircleProps} from 'react-native-svg';
import {useColors} from '../../../theme/themes';
import type {PlotLayout} from '../plotLayout';
import type {Point, Size} from '../plotProjection';

const GRID_SPACING = 32;
const MIN_ACCURACY_RADIUS = 13;

function buildLinePath(from: Point, to: Point): string {
  return `M${from.x} ${from.y}L${to.x} ${to.y}`;
}

function buildGridPath({width, height}: Size): string {
  const listOffsets = (length: number): number[] =>
    Array.from(
      {length: Math.ceil(length / GRID_SPACING)},
      (_value, index) => ((length / 2) % GRID_SPACING) + index * GRID_SPACING,
    );
  return [
    ...listOffsets(width).map(x => `M${x} 0V${height}`),
    ...listOffsets(height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

function Disc({center, ...props}: CircleProps & {center: Point}): ReactNode {
  return <Circle cx={center.x} cy={center.y} {...props} />;
}

interface PlotBackdropProps {
  layout: PlotLayout;
  accuracyMeters: number;
  selectedIndex: number;
}

/** Everything under the markers: rings and the user, or a grid without them. */
export function PlotBackdrop({
  layout,
  accuracyMeters,
  selectedIndex,
}: PlotBackdropProps): ReactNode {
  const {accent, primary, card} = useColors();
  const {width, height, user, rings, markers, pointsPerMeter} = layout;
  const selected = markers[selectedIndex];
  const accuracyRadius = Math.max(
    accuracyMeters * pointsPerMeter,
    MIN_ACCURACY_RADIUS,
  );

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width={width} height={height}>
        {user ? (
          <G
            fill={accent}
            fillOpacity={0.015}
            stroke={accent}
            strokeOpacity={0.3}>
            {rings.map(({meters, radius}) => (
              <Disc key={meters} center={user} r={radius} />
            ))}
          </G>
        ) : (
          <Path d={buildGridPath(layout)} stroke={accent} opacity={0.12} />
        )}
        {selected && (
          <Disc center={selected.center} r={21} fill={accent} opacity={0.25} />
        )}
        {selected && user && (
          <Path
            d={buildLinePath(user, selected.position)}
            stroke={accent}
            strokeWidth={2}
            strokeDasharray="1 5"
            strokeLinecap="round"
          />
        )}
        {markers.map(({position, center}, index) => (
          <Fragment key={index}>
            <Path
              d={buildLinePath(position, center)}
              stroke={primary}
              strokeWidth={1.5}
            />
            <Disc center={position} r={3} fill={primary} />
          </Fragment>
        ))}
        {user && (
          <G fill={accent}>
            <Disc center={user} r={accuracyRadius} opacity={0.15} />
            <Disc center={user} r={7} stroke={card} strokeWidth={2.5} />
          </G>
        )}
      </Svg>
    </View>
  );
}
