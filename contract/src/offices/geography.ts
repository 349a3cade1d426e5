import gcoord from 'gcoord';
import {getDistance, getGreatCircleBearing, isPointInPolygon} from 'geolib';
import type {Coordinates} from '../common/coordinates';

const DATUMS = {wgs84: gcoord.WGS84, gcj02: gcoord.GCJ02, bd09: gcoord.BD09};
export type Datum = keyof typeof DATUMS;

/** A loose outline around the 31 provinces, as [lng, lat]. It is not a border. */
// prettier-ignore
const SERVICE_AREA: [number, number][] = [
  [73, 40.2], [79.6, 42.6], [79.5, 45.3], [82.5, 47.6], [87, 49.6],
  [91.3, 47.2], [91.5, 45.6], [96, 44.6], [97, 43.2], [105, 42.6],
  [110.8, 44], [111.3, 45.5], [116.5, 47], [115, 48], [116.5, 50.2],
  [120.5, 53.8], [126, 53.6], [128, 50.2], [131.2, 49], [135.5, 48.8],
  [133.5, 44.8], [131.7, 44.3], [131.3, 42.3], [128.5, 41], [126.5, 40.6],
  [124.4, 39.4], [123.6, 30], [120.3, 25], [117, 22], [113, 15.8],
  [108, 17.8], [107.6, 21.2], [105.3, 22.4], [102.3, 22], [102, 20.8],
  [99, 21.6], [97.1, 23.7], [97.3, 27.4], [92, 26.5], [88.6, 27],
  [85.6, 27.8], [80.7, 29.8], [78, 31.2], [77.5, 35], [74, 36.8],
];

export function convertDatum(
  point: Coordinates,
  from: Datum,
  to: Datum,
): Coordinates {
  const [lng, lat] = gcoord.transform<[number, number]>(
    [point.lng, point.lat],
    DATUMS[from],
    DATUMS[to],
  );
  return {lat, lng};
}

export function isInServiceArea(point: Coordinates): boolean {
  return isPointInPolygon(point, SERVICE_AREA);
}

/** The great-circle distance, to the millimetre. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, 0.001);
}

/** Clockwise from north. */
export function getBearingRadians(from: Coordinates, to: Coordinates): number {
  return (getGreatCircleBearing(from, to) * Math.PI) / 180;
}

/** `lat,lng`. Six decimals are about 10 cm, and two are about 1 km. */
export function formatCoordinates(
  {lat, lng}: Coordinates,
  decimalCount = 6,
): string {
  return `${lat.toFixed(decimalCount)},${lng.toFixed(decimalCount)}`;
}
