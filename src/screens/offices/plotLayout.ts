import type {Coordinates} from '@lutong/contract';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {hasNearbyOffice} from './officeOrder';
import {
  fitProjection,
  PLOT_PADDING,
  type Point,
  type Projection,
  type Size,
} from './plotProjection';

/** As many touch targets as fit the plot of a 320-point phone without overlap. */
export const MAX_MARKER_COUNT = 6;
export const COMPASS_SIZE = {width: 36, height: 48};
export const MARKER_SIZE = {width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE};
export const NAME_LABEL_SIZE = {width: 76, height: 34};
export const RING_LABEL_SIZE = {width: 58, height: 20};

// A marker's disc is smaller than its touch target, which leaves the dot clear.
const USER_SIZE = {width: 12, height: 12};
const MIN_RING_SPACING = 44;
const SEARCH_STEP = 4;
const SEARCH_DIRECTION_COUNT = 48;
const RING_STEPS_METERS = [100, 1000, 10_000, 100_000].flatMap(magnitude =>
  [1, 2, 5].map(factor => factor * magnitude),
);

/** `x` and `y` are its centre. */
type Box = Point & Size;

/** Reserves a box at the first of `centers` where it overlaps nothing. */
type ReserveBox = (centers: Point[], size: Size) => Point | undefined;

export interface PlotMarker {
  position: Point;
  /** Differs from `position` where markers would overlap. */
  center: Point;
  /** Undefined when the name has no room. */
  labelCenter: Point | undefined;
}

export interface PlotLayout extends Projection, Size {
  markers: PlotMarker[];
  /** Undefined without a position, or when it is too far away to share the plot. */
  user: Point | undefined;
  rings: {meters: number; radius: number; labelCenter: Point | undefined}[];
}

function isOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

function createBoxAllocator(plot: Size, initialBoxes: Box[]): ReserveBox {
  const reserved = [...initialBoxes];
  const isFree = (box: Box): boolean =>
    Math.abs(box.x - plot.width / 2) <= (plot.width - box.width) / 2 &&
    Math.abs(box.y - plot.height / 2) <= (plot.height - box.height) / 2 &&
    !reserved.some(other => isOverlapping(box, other));

  return (centers, size) => {
    const box = centers.map(center => ({...center, ...size})).find(isFree);
    if (box) {
      reserved.push(box);
    }
    return box;
  };
}

/** Clockwise, starting to the right of `center`. */
function listCirclePoints(
  center: Point,
  radius: number,
  pointCount = SEARCH_DIRECTION_COUNT,
): Point[] {
  return Array.from({length: pointCount}, (_value, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return {
      x: center.x + radius * Math.cos(angle),
      y: center.y + radius * Math.sin(angle),
    };
  });
}

function placeMarker(
  position: Point,
  plot: Size,
  reserveBox: ReserveBox,
): Point {
  for (let radius = 0; radius < plot.width; radius += SEARCH_STEP) {
    const center = reserveBox(listCirclePoints(position, radius), MARKER_SIZE);
    if (center) {
      return center;
    }
  }
  return position;
}

/** To the right of the marker, else to its left. */
function placeName(marker: Point, reserveBox: ReserveBox): Point | undefined {
  const offset = (MARKER_SIZE.width + NAME_LABEL_SIZE.width) / 2 + 1;
  return reserveBox(listCirclePoints(marker, offset, 2), NAME_LABEL_SIZE);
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
    const labelCenter = reserveBox(
      listCirclePoints(user, radius),
      RING_LABEL_SIZE,
    );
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
  const isUserShown = userPosition && hasNearbyOffice(offices, userPosition);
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
  const discs = offices.map(plot.projectPoint).map(position => ({
    position,
    center: placeMarker(position, size, reserveBox),
  }));
  const rings = user ? placeRings(user, plot, reserveBox) : [];
  const markers = discs.map(disc => ({
    ...disc,
    labelCenter: placeName(disc.center, reserveBox),
  }));
  return {...plot, markers, user, rings};
}
