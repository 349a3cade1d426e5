import fc from 'fast-check';
import {FEATURES, getDistanceMeters, PROVINCES} from '@lutong/contract';
import {importRows} from '../../dev/seeding/importRows';
import {listLocations} from '../../server/src/features/offices/offices';
import {buildOffice} from '../support/officeFactories';
import {setUpServer} from './support/setUpServer';

const SEED = 5;
const server = setUpServer();

const createDegreesArbitrary = (min, max) =>
  fc
    .noBias(fc.integer({min: min * 1e6, max: max * 1e6}))
    .map(value => value / 1e6);
const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(25, 42),
  lng: createDegreesArbitrary(100, 120),
});

// Each province is a strip one degree wide, so every search crosses a border.
const rows = fc
  .sample(pointArbitrary, {seed: SEED, numRuns: 10_000})
  .map((point, index) =>
    buildOffice({
      ...point,
      region: PROVINCES[Math.floor(point.lng) - 100].code,
      business_types: FEATURES[index % FEATURES.length],
    }),
  );

beforeAll(async () => {
  await importRows(server.getContext(), 'offices', rows);
  await server.db.raw('analyze offices');
});

function findNearestByBruteForce(point, business) {
  return rows
    .filter(row => !business || row.business_types === business)
    .map(row => ({name: row.name, meters: getDistanceMeters(point, row)}))
    .sort((first, second) => first.meters - second.meters)
    .slice(0, 100)
    .map(row => row.name);
}

test('the nearest 100 of 10,000 offices, and their order, equal brute force', async () => {
  const businessArbitrary = fc.option(fc.constantFrom(...FEATURES), {freq: 2});
  await fc.assert(
    fc.asyncProperty(
      pointArbitrary,
      businessArbitrary,
      async (point, business) => {
        const {body} = await server.call('listLocations', {
          query: {
            near: `${point.lat},${point.lng}`,
            ...(business && {business}),
          },
        });
        expect(body.items.map(office => office.name)).toEqual(
          findNearestByBruteForce(point, business),
        );
        expect(
          new Set(body.items.map(office => office.region)).size,
        ).toBeGreaterThan(1);
      },
    ),
    {seed: SEED + 1, numRuns: 40},
  );
});

test.each([
  {near: {lat: 30, lng: 110}},
  {near: {lat: 30, lng: 110}, business: 'exams'},
  {region: '131000'},
  {first: ['110000', '310000'], business: 'exams'},
])('%j does not scan the offices table', async query => {
  const statements = [];
  const recordStatement = statement => statements.push(statement);
  server.db.on('query', recordStatement);
  await listLocations(server.getContext(), query);
  server.db.removeListener('query', recordStatement);

  expect(statements).not.toEqual([]);
  for (const {sql, bindings} of statements) {
    const plan = await server.db.raw(
      `explain ${sql.replace(/\$\d+/g, '?')}`,
      bindings,
    );
    expect(JSON.stringify(plan.rows)).not.toContain('Seq Scan on offices');
  }
});
