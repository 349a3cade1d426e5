import {convertDatum, getDistanceMeters} from '@lutong/contract';
import {loadOffices} from '../../dev/sampleData/offices';
import {importFileContent, importRows} from '../../dev/seeding/importRows';
import {buildOffice, importOffice} from '../support/officeFactories';
import {setUpServer} from './support/setUpServer';

const server = setUpServer();

const importKind = (kind, ...rows) =>
  importRows(server.getContext(), kind, rows);

async function readOffice({id}) {
  return (await server.call('getLocation', {params: {id}})).body;
}

describe('offices', () => {
  test.each(['wgs84', 'gcj02', 'bd09'])(
    'in %s are served in GCJ-02',
    async datum => {
      const expected = {lat: 31.2215, lng: 121.5444};
      const office = await importOffice(server, {
        ...convertDatum(expected, 'gcj02', datum),
        datum,
      });
      expect(
        getDistanceMeters(await readOffice(office), expected),
      ).toBeLessThan(1);
    },
  );

  test.each([
    [{lat: 116.42, lng: 39.92}, 'lat: lat 116.42 and lng 39.92 are swapped'],
    [{lat: 37.57, lng: 126.98}, 'lat: lat 37.57, lng 126.98 is outside'],
    [{lng: '116°25′'}, 'lng: Write decimal degrees'],
    [{datum: ''}, 'datum: Use one of bd09, gcj02, wgs84'],
    [{hours: 'by appointment'}, 'hours: Each part needs weekdays'],
    [{business_types: 'licence|towing'}, 'business_types: Join any of'],
    [{phone: '1000000101'}, 'phone: Write one number with its area code'],
  ])('with %j are refused by row', async (columns, message) => {
    await expect(
      importKind('offices', buildOffice(), buildOffice(columns)),
    ).rejects.toThrow(`Row 3, column ${message}`);
  });

  test('under Chinese column names equal the clean file', async () => {
    const {code, name} = await importOffice(server);
    const content = [
      '网点编号,行政区划代码,网点名称,地址,联系电话,经度,纬度,坐标系,业务类型,办公时间',
      `${code},110000,${name},示范路１号,010-00000101,116.42,39.92,GCJ-02,驾驶证、机动车、补换牌证、延期业务,周一至周五 9:00-12:00，13:30-17:00`,
    ].join('\r\n');
    expect(
      await importFileContent(server.getContext(), 'offices', content),
    ).toMatchObject({read: 1, unchanged: 1});
  });

  test('keep their id when they change', async () => {
    const office = await importOffice(server);
    await importOffice(server, {code: office.code, hours: 'Sa 9:00-12:00'});
    expect((await readOffice(office)).hours).toBe('Sa 09:00-12:00');
  });

  test('marked closed are no longer served', async () => {
    const office = await importOffice(server, {status: 'closed'});
    expect((await readOffice(office)).code).toBe('not_found');
  });
});

describe('exceptions', () => {
  const importException = ({code}, date, hours) =>
    importKind('office-exceptions', {office_code: code, date, hours});

  test('are served from today on', async () => {
    const office = await importOffice(server);
    await importException(office, '2027/1/7', 'closed');
    await importException(office, '2027/1/8', '休息');
    await importException(office, '2027/1/9', '9:00-11:00');
    expect((await readOffice(office)).exceptions).toEqual([
      {date: '2027-01-08', intervals: [], note: null},
      {date: '2027-01-09', intervals: [[540, 660]], note: null},
    ]);
  });

  test('are cancelled by regular hours', async () => {
    const office = await importOffice(server);
    await importException(office, '2027-01-11', 'closed');
    await importException(office, '2027-01-11', 'regular');
    expect((await readOffice(office)).exceptions).toEqual([]);
  });

  test('of an unknown office are refused', async () => {
    await expect(
      importException({code: 'UNKNOWN'}, '2027-01-11', 'closed'),
    ).rejects.toThrow('Row 2, column office_code: No office has this code');
  });
});

test('a holiday is cancelled by a regular day', async () => {
  const holiday = {
    date: '2027-03-03',
    kind: '放假',
    name_zh: '假日',
    name_en: 'Holiday',
  };
  await importKind('holidays', holiday, {...holiday, date: '2027-03-04'});
  await importKind('holidays', {...holiday, kind: 'regular'});
  const {calendar} = await readOffice(await importOffice(server));
  expect(calendar.filter(day => day.nameEn === 'Holiday')).toMatchObject([
    {date: '2027-03-04', kind: 'holiday'},
  ]);
});

test('the sample data has 60 offices', async () => {
  await loadOffices(server.getContext());
  expect(await server.db('offices').whereLike('code', '%-%')).toHaveLength(60);
});
