import {
  BEIJING,
  GUANGDONG,
  SHANGHAI,
  SHENZHEN,
} from '../../dev/sampleData/regions';
import {importRows} from '../../dev/seeding/importRows';
import {buildOffice} from '../support/officeFactories';
import {setUpServer} from './support/setUpServer';

const GUANGZHOU = '440100';
const UNIMPORTED_DISTRICT = '110108';
const server = setUpServer();

beforeAll(() =>
  importRows(server.getContext(), 'offices', [
    buildOffice({region: SHENZHEN}),
    buildOffice({region: GUANGZHOU, business_types: 'exams'}),
    buildOffice({region: SHANGHAI}),
    buildOffice({region: BEIJING}),
    buildOffice({region: UNIMPORTED_DISTRICT}),
    buildOffice({region: '120000', status: 'closed'}),
  ]),
);

async function listRegionsByPage(query) {
  const {body} = await server.call('listLocations', {query});
  const laterPages = body.next
    ? await listRegionsByPage({...query, after: body.next})
    : [];
  return [body.items.map(office => office.region), ...laterPages];
}

test.each([
  [
    'one province a page, by code',
    {},
    [[BEIJING, UNIMPORTED_DISTRICT], [SHANGHAI], [GUANGZHOU, SHENZHEN]],
  ],
  [
    'the preferred provinces first, and once',
    {first: `${SHENZHEN},${SHANGHAI}`},
    [
      [SHANGHAI, GUANGZHOU, SHENZHEN],
      [BEIJING, UNIMPORTED_DISTRICT],
    ],
  ],
  [
    'no page for a province without the business',
    {business: 'exams', first: BEIJING},
    [[GUANGZHOU]],
  ],
  ['an empty page when nothing matches', {business: 'plate_custom'}, [[]]],
  ['a city alone', {region: SHENZHEN}, [[SHENZHEN]]],
  ['a province with its cities', {region: GUANGDONG}, [[GUANGZHOU, SHENZHEN]]],
  [
    'the province of a city without the business',
    {region: SHENZHEN, business: 'exams'},
    [[GUANGZHOU]],
  ],
  [
    'the province of a code that was not imported',
    {region: UNIMPORTED_DISTRICT},
    [[BEIJING, UNIMPORTED_DISTRICT]],
  ],
])('lists %s', async (_name, query, expected) => {
  expect(await listRegionsByPage(query)).toEqual(expected);
});

test.each([
  {near: '116.42,39.92'},
  {near: '39.92'},
  {near: 'NaN,NaN'},
  {region: '990000'},
  {business: 'towing'},
  {first: '110000,'},
  {after: '\0'},
])('refuses %j', async query => {
  const {status, body} = await server.call('listLocations', {query});
  expect(status).toBe(422);
  expect(Object.keys(body.fields)).toEqual(Object.keys(query));
});

test('does not log the position', async () => {
  await server.call('listLocations', {query: {near: '39.87,116.53'}});
  const log = server.logLines.join('');
  expect(log).toMatch(/locations/i);
  expect(log).not.toContain('116.53');
});
