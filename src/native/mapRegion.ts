import type {Coordinates} from '@lutong/contract';
import type {Region} from 'react-native-maps';

// Leaves room for the pins, which extend beyond their coordinates.
const PADDING_FACTOR = 1.5;
// About 2 km, so that a single marker is shown with its streets.
const MIN_SPAN_DEGREES = 0.02;

function measureAxis(degrees: number[]): {center: number; span: number} {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
  };
}

export function getEnclosingRegion(points: Coordinates[]): Region | undefined {
  if (points.length === 0) {
    return undefined;
  }
  const latitudeAxis = measureAxis(points.map(point => point.lat));
  const longitudeAxis = measureAxis(points.map(point => point.lng));
  return {
    latitude: latitudeAxis.center,
    longitude: longitudeAxis.center,
    latitudeDelta: latitudeAxis.span,
    longitudeDelta: longitudeAxis.span,
  };
}
