import {
  clampOffset,
  scaleTransform,
} from '../../src/components/photos/zoomTransform';

const VIEWPORT = {width: 400, height: 600};
const IDENTITY = {scale: 1, x: 0, y: 0};

test('the content under the focus does not move', () => {
  const focus = {x: 100, y: -50};
  const {scale, x, y} = scaleTransform(IDENTITY, 3, focus, VIEWPORT);
  expect({x: focus.x * scale + x, y: focus.y * scale + y}).toEqual(focus);
});

test.each([
  [100, 4],
  [0.01, 1],
])('a factor of %d gives the scale %d', (factor, expectedScale) => {
  const {scale} = scaleTransform(IDENTITY, factor, {x: 0, y: 0}, VIEWPORT);
  expect(scale).toBe(expectedScale);
});

test("panning stops at the content's edge", () => {
  expect(clampOffset({scale: 2, x: 999, y: -999}, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -300,
  });
});
