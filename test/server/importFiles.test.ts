import {stringify} from 'csv-stringify/sync';
import {importFileContent, importRows} from '../../dev/seeding/importRows';
import {buildLicenceRow} from '../../dev/seeding/registryRows';
import {TODAY} from '../support/clock';
import {buildPerson, buildVehicle} from '../support/factories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();
const OWNER = buildPerson();
const ROW = buildVehicle(OWNER, {
  model: '别克 GL8, "陆尊"; 2.0T',
  inspection_due: '2027-01-07',
});
const CHINESE_HEADER =
  '号牌种类,品牌型号,登记地,所有人,身份证号码,登记日期,状态,检验有效期止,保险终止日期,号牌号码,车辆识别代号';

function formatCsv(changes = {}, options = {}) {
  return stringify([{...ROW, ...changes}], {header: true, ...options});
}

function importVehicles(content, options?) {
  return importFileContent(server.getContext(), 'vehicles', content, options);
}

describe('a file equals the clean one with', () => {
  beforeEach(() => importVehicles(formatCsv()));

  test.each([
    ['a BOM', formatCsv({}, {bom: true})],
    ['CRLF', formatCsv({}, {record_delimiter: 'windows'})],
    ['CR', formatCsv({}, {record_delimiter: 'mac'})],
    ['semicolons', formatCsv({}, {delimiter: ';'})],
    ['tabs', formatCsv({}, {delimiter: '\t'})],
    [
      'tabs and an empty cell',
      stringify([{note: '', ...ROW}], {header: true, delimiter: '\t'}),
    ],
    [
      'quoted cells and semicolons',
      formatCsv({}, {quoted: true, delimiter: ';'}),
    ],
    ['a title and empty rows', `机动车登记表,一月\n\n${formatCsv()}\n,,,\n`],
    ['columns reversed', formatCsv({}, {columns: Object.keys(ROW).reverse()})],
    [
      'a header in capitals with spaces',
      formatCsv().replace(/^.+/, header =>
        header.toUpperCase().replaceAll('_', ' '),
      ),
    ],
    ['a Chinese header', formatCsv().replace(/^.+/, CHINESE_HEADER)],
    ['stray spaces', formatCsv({owner_name: ' 张　伟 ', region: ' 110000 '})],
    [
      'full-width characters',
      formatCsv({region: '１１００００', status: 'ＮＯＲＭＡＬ'}),
    ],
    ['a slashed date', formatCsv({inspection_due: '2027/1/7'})],
    ['a Chinese date', formatCsv({inspection_due: '2027年1月7日'})],
    ['a date at midnight', formatCsv({inspection_due: '2027/1/7 0:00'})],
    ['plate type 2', formatCsv({plate_type: '2'})],
    [
      'an ID number guarded as text',
      formatCsv({owner_id: `'${OWNER.idNumber}`}),
    ],
  ])('%s', async (_name, content) => {
    expect(await importVehicles(content)).toEqual({
      read: 1,
      added: 0,
      updated: 0,
      skipped: 0,
      unchanged: 1,
    });
  });
});

test.each([
  [
    formatCsv({inspection_due: '01/02/2027'}),
    /Row 2, column inspection_due: .*ambiguous/,
  ],
  [
    formatCsv({inspection_due: '2027-02-30'}),
    /Row 2, column inspection_due: Enter a real date/,
  ],
  [
    `标题\n\n${formatCsv({owner_id: '1.10101E+17'})}`,
    /Row 4, column owner_id: A spreadsheet turned/,
  ],
  [formatCsv({plate_type: '52'}), /Row 2, column plate_type/],
  [
    formatCsv({owned_since: '2027-01-09'}),
    /Row 2, column owned_since: .*future/,
  ],
  [
    stringify([ROW, ROW], {header: true}),
    /Row 3, column vin: Repeats the key of row 2/,
  ],
  [`${formatCsv().trim()},extra`, /Row 2, .*more cells than the header/],
  [`${formatCsv()}"unclosed`, /Row 3 has an unclosed quote/],
  [formatCsv().replace('owner_id', 'owner'), /lacks these columns: owner_id$/],
  ['', /lacks these columns: plate_number/],
])('bad file %# is refused with its cause', async (content, message) => {
  await expect(importVehicles(content)).rejects.toThrow(message);
});

describe('a GB18030 file', () => {
  // d6e9baa3 is 珠海.
  const content = Buffer.concat([
    Buffer.from('code,name_en,name_zh\n440400,Zhuhai,'),
    Buffer.from('d6e9baa3', 'hex'),
  ]);

  test('is refused with the option to use', async () => {
    await expect(
      importFileContent(server.getContext(), 'cities', content),
    ).rejects.toThrow('--encoding gb18030');
  });

  test('is read with that option', async () => {
    await importFileContent(server.getContext(), 'cities', content, {
      encoding: 'gb18030',
    });
    expect(
      await server.db('cities').where({code: '440400'}).pluck('name_zh'),
    ).toEqual(['珠海']);
  });
});

test('one bad row after many good ones stores nothing', async () => {
  const rows = Array.from({length: 2000}, () =>
    buildVehicle(OWNER, {model: 'atomic'}),
  );
  await expect(
    importRows(server.getContext(), 'vehicles', [
      ...rows,
      {...ROW, status: 'sold'},
    ]),
  ).rejects.toThrow('Row 2002');
  expect(await server.db('vehicles').where({model: 'atomic'})).toEqual([]);
});

test('a dry run counts and stores nothing', async () => {
  const row = buildVehicle(OWNER);
  expect(await importVehicles(formatCsv(row), {dryRun: true})).toMatchObject({
    added: 1,
  });
  expect(await server.db('vehicles').where({vin: row.vin})).toEqual([]);
});

test('a row missing from a later file is kept', async () => {
  await importVehicles(formatCsv());
  await importVehicles(formatCsv(buildVehicle(OWNER)));
  expect(
    await server.db('vehicles').where({vin: ROW.vin}).pluck('model'),
  ).toEqual([ROW.model]);
});

describe("a licence's as_of", () => {
  function importAsOf(asOf: string) {
    return importRows(server.getContext(), 'licences', [
      buildLicenceRow(OWNER, TODAY, {as_of: asOf}),
    ]);
  }

  test('is midnight in Beijing for a bare date', async () => {
    await importAsOf('2027-01-05');
    expect(await importAsOf('2027-01-04T16:00:00Z')).toMatchObject({
      unchanged: 1,
    });
  });

  test('skips a row older than the stored one', async () => {
    await importAsOf('2027-01-05');
    expect(await importAsOf('2027/1/4 23:59')).toMatchObject({
      skipped: 1,
      updated: 0,
    });
  });

  test('is refused in the future', async () => {
    await expect(importAsOf('2027-01-08 10:01')).rejects.toThrow(
      /as_of: .*future/,
    );
  });
});
