import fc from 'fast-check';
import {getDistanceMeters} from '@lutong/contract';
import {
  layOutPlot,
  MAX_MARKER_COUNT,
} from '../../src/screens/offices/plotLayout';

const SMALLEST_PLOT = {width: 286, height: 151};
const USER = {lat: 39.92, lng: 116.42};

const measureGap = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);

test('north is up and east is right', () => {
  const {markers, user} = layOutPlot(
    [{lat: 39.95, lng: 116.46}],
    USER,
    SMALLEST_PLOT,
  );
  expect(markers[0].position.y).toBeLessThan(user.y);
  expect(markers[0].position.x).toBeGreaterThan(user.x);
});

test('offices and rings share one scale', () => {
  const office = {lat: 39.9, lng: 116.51};
  const {markers, user, rings} = layOutPlot([office], USER, SMALLEST_PLOT);
  expect(measureGap(markers[0].position, user) / rings[0].radius).toBeCloseTo(
    getDistanceMeters(USER, office) / rings[0].meters,
  );
});

test.each([
  ['no position', undefined],
  ['a distant position', {lat: 31.23, lng: 121.47}],
])('with %s, a single office is centred without rings', (_name, position) => {
  expect(layOutPlot([USER], position, SMALLEST_PLOT)).toMatchObject({
    markers: [{center: {x: 143, y: 75.5}}],
    user: undefined,
    rings: [],
  });
});

test('44-point targets stay apart and inside the smallest plot', () => {
  const offsets = fc.integer({min: -200, max: 200}).map(value => value / 1000);
  const points = fc
    .tuple(offsets, offsets)
    .map(([lat, lng]) => ({lat: USER.lat + lat, lng: USER.lng + lng}));
  const groups = fc.array(points, {
    minLength: MAX_MARKER_COUNT,
    maxLength: MAX_MARKER_COUNT,
  });
  fc.assert(
    fc.property(
      groups,
      fc.constantFrom(USER, undefined),
      (offices, position) => {
        const centers = layOutPlot(
          offices,
          position,
          SMALLEST_PLOT,
        ).markers.map(marker => marker.center);
        centers.forEach(({x, y}, index) => {
          expect(
            Math.min(x, y, SMALLEST_PLOT.width - x, SMALLEST_PLOT.height - y),
          ).toBeGreaterThanOrEqual(22);
          for (const other of centers.slice(0, index)) {
            expect(
              Math.max(Math.abs(x - other.x), Math.abs(y - other.y)),
            ).toBeGreaterThanOrEqual(44);
          }
        });
      },
    ),
    {
      seed: 5,
      numRuns: 300,
      examples: [[Array(MAX_MARKER_COUNT).fill(USER), USER]],
    },
  );
});
