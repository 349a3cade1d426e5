import {
  getBearingRadians,
  getDistanceMeters,
  type Coordinates,
} from '@lutong/contract';

export const PLOT_PADDING = 26;
const MIN_SPAN_METERS = 600;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Projection {
  pointsPerMeter: number;
  projectPoint(coordinates: Coordinates): Point;
}

/** Azimuthal equidistant: distances and bearings from `origin` are true. North is up. */
export function fitProjection(
  origin: Coordinates,
  offices: Coordinates[],
  {width, height}: Size,
): Projection {
  function toMeters(coordinates: Coordinates): Point {
    const distance = getDistanceMeters(origin, coordinates);
    const bearing = getBearingRadians(origin, coordinates);
    return {x: distance * Math.sin(bearing), y: -distance * Math.cos(bearing)};
  }
  const offsets = [origin, ...offices].map(toMeters);

  function fitAxis(
    axis: keyof Point,
    length: number,
  ): {middle: number; scale: number} {
    const min = Math.min(...offsets.map(offset => offset[axis]));
    const max = Math.max(...offsets.map(offset => offset[axis]));
    const span = Math.max(max - min, MIN_SPAN_METERS);
    return {middle: (min + max) / 2, scale: (length - 2 * PLOT_PADDING) / span};
  }
  const xAxis = fitAxis('x', width);
  const yAxis = fitAxis('y', height);
  const pointsPerMeter = Math.min(xAxis.scale, yAxis.scale);

  return {
    pointsPerMeter,
    projectPoint(coordinates) {
      const {x, y} = toMeters(coordinates);
      return {
        x: width / 2 + (x - xAxis.middle) * pointsPerMeter,
        y: height / 2 + (y - yAxis.middle) * pointsPerMeter,
      };
    },
  };
}
