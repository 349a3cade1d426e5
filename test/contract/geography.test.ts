import fc from 'fast-check';
import {
  convertDatum,
  getDistanceMeters,
  isInServiceArea,
} from '@lutong/contract';

test.each(['wgs84', 'bd09'])(
  'a point survives a round trip through %s',
  datum => {
    const points = fc.record({
      lat: fc.double({min: 18, max: 53, noNaN: true}),
      lng: fc.double({min: 75, max: 134, noNaN: true}),
    });
    fc.assert(
      fc.property(points, point => {
        const converted = convertDatum(point, 'gcj02', datum);
        expect(getDistanceMeters(point, converted)).toBeGreaterThan(10);
        expect(
          getDistanceMeters(point, convertDatum(converted, datum, 'gcj02')),
        ).toBeLessThan(1);
      }),
      {seed: 5},
    );
  },
);

test.each([
  ['Mohe', 53.48, 122.36],
  ['Heihe', 50.25, 127.5],
  ['Fuyuan', 48.36, 134.3],
  ['Hunchun', 42.86, 130.37],
  ['Changbai', 41.42, 128.2],
  ['Donggang', 39.86, 124.15],
  ['Shengsi', 30.73, 122.45],
  ['Pingtan', 25.5, 119.79],
  ['Sanya', 18.25, 109.51],
  ['Dongxing', 21.55, 107.97],
  ['Hekou', 22.51, 103.96],
  ['Mohan', 21.19, 101.68],
  ['Ruili', 24.01, 97.85],
  ['Yadong', 27.48, 88.91],
  ['Burang', 30.29, 81.18],
  ['Taxkorgan', 37.77, 75.23],
  ['Khorgos', 44.21, 80.41],
  ['Tacheng', 46.75, 82.98],
  ['Erenhot', 43.65, 111.98],
  ['Manzhouli', 49.6, 117.43],
])('the service area includes %s', (_name, lat, lng) => {
  expect(isInServiceArea({lat, lng})).toBe(true);
});

test.each([
  ['Seoul', 37.57, 126.98],
  ['Ulaanbaatar', 47.92, 106.92],
  ['Vladivostok', 43.12, 131.89],
  ['Almaty', 43.24, 76.89],
  ['Delhi', 28.61, 77.21],
  ['Hanoi', 21.03, 105.85],
  ['London', 51.51, -0.13],
])('the service area excludes %s', (_name, lat, lng) => {
  expect(isInServiceArea({lat, lng})).toBe(false);
});
