import {
  getBearingRadians,
  getDistanceMeters,
  type Coordinates,
} from '@lutong/contract';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';

/** As many touch targets as fit the plot of a 320-point phone without overlap. */
export const MAX_MARKER_COUNT = 6;
export const MAX_PLOT_RADIUS_METERS = 80_000;
export const COMPASS_SIZE = {width: 36, height: 48};
export const RING_LABEL_SIZE = {width: 52, height: 20};

export const MARKER_SIZE = {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE};
// A marker's disc is smaller than its touch target, which leaves the dot clear.
const USER_SIZE = {width: 8, height: 8};
const PLOT_PADDING = 26;
const MIN_SPAN_METERS = 600;
const MIN_RING_SPACING = 44;
const SEARCH_STEP = 4;
const SEARCH_DIRECTION_COUNT = 48;
const RING_STEPS_METERS = [100, 1000, 10_000, 100_000].flatMap(magnitude =>
  [1, 2, 5].map(factor => factor * magnitude),
);

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are its centre. */
type Box = Point & Size;

interface Projection {
  pointsPerMeter: number;
  projectPoint(coordinates: Coordinates): Point;
}

export interface PlotLayout extends Projection, Size {
  /** `center` differs from the true `position` where markers would overlap. */
  markers: {position: Point; center: Point}[];
  /** Undefined without a position, or when it is too far away to share the plot. */
  user: Point | undefined;
  rings: {meters: number; radius: number; labelCenter: Point | undefined}[];
}

/** Azimuthal equidistant: distances and bearings from `origin` are true. North is up. */
function fitProjection(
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

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

type ReserveBox = (
  center: Point,
  radius: number,
  size: Size,
) => Box | undefined;

/** The returned function reserves the first free box on a circle, if there is one. */
function createBoxAllocator(plot: Size, initialBoxes: Box[]): ReserveBox {
  const reserved = [...initialBoxes];
  const isFree = (box: Box): boolean =>
    Math.abs(box.x - plot.width / 2) <= (plot.width - box.width) / 2 &&
    Math.abs(box.y - plot.height / 2) <= (plot.height - box.height) / 2 &&
    !reserved.some(other => isOverlapping(box, other));

  return (center, radius, size) => {
    for (let index = 0; index < SEARCH_DIRECTION_COUNT; index += 1) {
      const angle = (2 * Math.PI * index) / SEARCH_DIRECTION_COUNT;
      const box = {
        x: center.x + radius * Math.cos(angle),
        y: center.y + radius * Math.sin(angle),
        ...size,
      };
      if (isFree(box)) {
        reserved.push(box);
        return box;
      }
    }
    return undefined;
  };
}

function placeMarker(
  position: Point,
  plot: Size,
  reserveBox: ReserveBox,
): Point {
  for (let radius = 0; radius < plot.width; radius += SEARCH_STEP) {
    const box = reserveBox(position, radius, MARKER_SIZE);
    if (box) {
      return box;
    }
  }
  return position;
}

function placeRings(
  user: Point,
  {width, pointsPerMeter}: Size & Projection,
  reserveBox: ReserveBox,
): PlotLayout['rings'] {
  const stepMeters =
    RING_STEPS_METERS.find(step => step * pointsPerMeter >= MIN_RING_SPACING) ??
    Infinity;
  const ringCount = Math.floor(width / (stepMeters * pointsPerMeter));
  return Array.from({length: ringCount}, (_value, index) => {
    const meters = (index + 1) * stepMeters;
    const radius = meters * pointsPerMeter;
    const labelCenter = reserveBox(user, radius, RING_LABEL_SIZE);
    return {meters, radius, labelCenter};
  });
}

export function layOutPlot(
  offices: Coordinates[],
  userPosition: Coordinates | undefined,
  size: Size,
): PlotLayout | undefined {
  const [firstOffice] = offices;
  if (!firstOffice || Math.min(size.width, size.height) <= 2 * PLOT_PADDING) {
    return undefined;
  }
  const isUserShown =
    userPosition &&
    getDistanceMeters(userPosition, firstOffice) < MAX_PLOT_RADIUS_METERS;
  const origin = isUserShown ? userPosition : firstOffice;
  const plot = {...size, ...fitProjection(origin, offices, size)};
  const user = isUserShown ? plot.projectPoint(origin) : undefined;

  const compassCenter = {
    x: size.width - COMPASS_SIZE.width / 2,
    y: COMPASS_SIZE.height / 2,
  };
  const reserveBox = createBoxAllocator(size, [
    {...compassCenter, ...COMPASS_SIZE},
    ...(user ? [{...user, ...USER_SIZE}] : []),
  ]);
  const markers = offices.map(plot.projectPoint).map(position => ({
    position,
    center: placeMarker(position, size, reserveBox),
  }));
  const rings = user ? placeRings(user, plot, reserveBox) : [];
  return {...plot, markers, user, rings};
}
