export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

export interface ViewportSize {
  width: number;
  height: number;
}

/** In points from the viewport's centre. */
export interface Offset {
  x: number;
  y: number;
}

export interface ZoomTransform extends Offset {
  scale: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset so that the zoomed content still covers the viewport. */
export function clampOffset(
  {scale, x, y}: ZoomTransform,
  {width, height}: ViewportSize,
): ZoomTransform {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
}

/** Multiplies the scale by `factor`. The content under `focus` does not move. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focus: Offset,
  viewport: ViewportSize,
): ZoomTransform {
  'worklet';
  const scale = clampValue(transform.scale * factor, MIN_ZOOM, MAX_ZOOM);
  const ratio = scale / transform.scale;
  const x = focus.x + (transform.x - focus.x) * ratio;
  const y = focus.y + (transform.y - focus.y) * ratio;
  return clampOffset({scale, x, y}, viewport);
}
