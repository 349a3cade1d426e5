import type {Knex} from 'knex';
import {
  formatWeeklyHours,
  getProvinceCode,
  NEAREST_OFFICE_COUNT,
  PROVINCES,
  type CalendarDay,
  type LocationDetail,
  type LocationPage,
  type LocationQuery,
  type Page,
  type ServiceLocation,
} from '@lutong/contract';
import type {Context} from '../common/context';
import {requireFound} from '../common/refusal';

const EXCEPTIONS_SQL = `(
  select coalesce(json_agg(
    json_build_object('date', date, 'intervals', intervals, 'note', note) order by date
  ), '[]')
  from office_exceptions
  where office_code = offices.code and date >= ? and intervals is not null
) as exceptions`;

/** A range, unlike a prefix comparison, can use the index on `region`. */
export function getInProvinceSql(provinceSql: string): string {
  return `region between ${provinceSql} and left(${provinceSql}, 2) || '9999'`;
}

function selectOffices(db: Knex, {business}: LocationQuery): Knex.QueryBuilder {
  const offices = db('offices').where({active: true});
  return business
    ? offices.whereRaw('? = any(business_types)', [business])
    : offices;
}

async function readOffices(
  {db, today}: Context,
  query: LocationQuery,
  restrictRows: Knex.QueryCallback,
): Promise<ServiceLocation[]> {
  const offices = selectOffices(db, query)
    .modify(restrictRows)
    .select('id', 'region', 'name', 'address', 'phone', 'lat', 'lng')
    .select({businessTypes: 'business_types', weeklyHours: 'weekly_hours'})
    .select(db.raw(EXCEPTIONS_SQL, [today]));
  // A second sort key after the distance would prevent the use of its index.
  const rows: Omit<ServiceLocation, 'hours'>[] = await (query.near
    ? offices.orderByRaw(
        'unit_vector <-> cube(array[cosd(:lat) * cosd(:lng), cosd(:lat) * sind(:lng), sind(:lat)])',
        {...query.near},
      )
    : offices.orderBy(['region', 'code']));
  return rows.map(row => ({...row, hours: formatWeeklyHours(row.weeklyHours)}));
}

async function readProvinces(
  context: Context,
  query: LocationQuery,
  provinces: string[],
): Promise<ServiceLocation[]> {
  if (provinces.length === 0) {
    return [];
  }
  return readOffices(context, query, offices =>
    offices.where(condition =>
      provinces.forEach(province =>
        condition.orWhereRaw(getInProvinceSql(':province'), {province}),
      ),
    ),
  );
}

/** A city that was not imported, or has no matching office, falls under its province. */
async function readRegion(
  context: Context,
  query: LocationQuery,
  region: string,
): Promise<ServiceLocation[]> {
  const province = getProvinceCode(region);
  const city = context.db('cities').where({code: region});
  const cityOffices =
    region === province
      ? []
      : await readOffices(context, query, offices =>
          offices.where({region}).whereExists(city),
        );
  return cityOffices.length > 0
    ? cityOffices
    : readProvinces(context, query, [province]);
}

function listProvincesWithOffices(
  {db}: Context,
  query: LocationQuery,
): Promise<string[]> {
  const codes = PROVINCES.map(({code}) => code);
  const firstOffice = selectOffices(db, query)
    .whereRaw(getInProvinceSql('province'))
    .select('region')
    .orderBy('region')
    .limit(1);
  return db
    .from(
      db.raw('unnest(?::text[]) province, lateral ? office', [
        codes,
        firstOffice,
      ]),
    )
    .orderBy('province')
    .pluck('province');
}

/** The provinces of `first` share the first page. Each other one has its own. */
async function readProvincePage(
  context: Context,
  query: LocationQuery,
): Promise<Page<ServiceLocation>> {
  const {first = [], after = ''} = query;
  const provinces = await listProvincesWithOffices(context, query);
  const preferred = provinces.filter(code =>
    first.map(getProvinceCode).includes(code),
  );
  const remaining = provinces.filter(
    code => code >= after && !preferred.includes(code),
  );
  const pageProvinces =
    after === '' && preferred.length > 0 ? preferred : remaining.slice(0, 1);
  return {
    items: await readProvinces(context, query, pageProvinces),
    next: remaining.find(code => !pageProvinces.includes(code)) ?? null,
  };
}

async function readPage(
  context: Context,
  query: LocationQuery,
): Promise<Page<ServiceLocation>> {
  if (query.region) {
    return {items: await readRegion(context, query, query.region), next: null};
  }
  if (query.near) {
    const items = await readOffices(context, query, offices =>
      offices.limit(NEAREST_OFFICE_COUNT),
    );
    return {items, next: null};
  }
  return readProvincePage(context, query);
}

function readCalendar({db, today}: Context): Promise<CalendarDay[]> {
  return db('calendar_days')
    .where('date', '>=', `${today.slice(0, 4)}-01-01`)
    .whereNot({kind: 'regular'})
    .orderBy('date')
    .select('date', 'kind', {nameZh: 'name_zh', nameEn: 'name_en'});
}

export async function listLocations(
  context: Context,
  query: LocationQuery,
): Promise<LocationPage> {
  const page = await readPage(context, query);
  return {...page, calendar: await readCalendar(context)};
}

export async function getLocation(
  context: Context,
  id: string,
): Promise<LocationDetail> {
  const [office] = await readOffices(context, {}, offices =>
    offices.where({id}),
  );
  return {...requireFound(office), calendar: await readCalendar(context)};
}
