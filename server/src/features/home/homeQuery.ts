import type {Home} from '@lutong/contract';
import type {AccountRow} from '../../db/rows/accounts';
import {userQuery} from '../accounts/profile';
import type {AccountQuery} from '../common/accountQuery';
import {
  linkedLicenceQuery,
  type LicenceRecordRow,
} from '../licence/licenceRecord';
import {getInProvinceSql} from '../offices/offices';
import {getProvinceSql} from '../regions/regionFilter';
import {
  LINKED_VEHICLES_SQL,
  linkedVehiclesQuery,
  type LinkedVehicleRow,
} from '../vehicles/linkedVehicles';
import {
  OPEN_VIOLATION_SQL,
  VISIBLE_VIOLATIONS_SQL,
} from '../violations/visibleViolations';
import {INVOICE_REGIONS_SQL, OPEN_BUSINESS_SQL} from './openBusiness';

type HomeJson = Omit<Home, 'user' | 'vehicles' | 'licence'> & {
  user: AccountRow;
  vehicles: LinkedVehicleRow[];
  licence: LicenceRecordRow | null;
};

const VIOLATION_SUMMARY_SQL = `
  select json_build_object(
    'unhandledCount', count(*) filter (where state = 'unhandled'),
    'unpaidCount', count(*) filter (where state = 'handled_unpaid'),
    'totalFine', coalesce(sum(fine), 0),
    'regions', coalesce(json_agg(distinct region), '[]'))
  from open_violations`;

const RECORD_REGIONS_SQL = `
  select account.home_region as region
  union all select region from ${LINKED_VEHICLES_SQL}
  union all select region from licence_links join licences on id = licence_id
    where account_id = account.id
  union all select region from open_violations
  union all select region from invoice_regions`;

const REGION_FEATURES_SQL = `
  select coalesce(json_agg(region_features), '[]') from region_features
  where region = any(array(
    select unnest(array[region, ${getProvinceSql('region')}])
    from (${RECORD_REGIONS_SQL}) records))`;

const OFFICE_COUNT_SQL = `
  select count(*) from offices
  where active and ${getInProvinceSql(getProvinceSql('account.home_region'))}`;

export const homeQuery: AccountQuery<HomeJson, Home> = {
  sql: `
    with invoice_regions as (${INVOICE_REGIONS_SQL}),
    open_violations as (
      select region, state, fine from (${VISIBLE_VIOLATIONS_SQL}) visible where ${OPEN_VIOLATION_SQL})
    select json_build_object(
      'user', (${userQuery.sql}),
      'vehicles', (${linkedVehiclesQuery.sql}),
      'licence', (${linkedLicenceQuery.sql}),
      'violations', (${VIOLATION_SUMMARY_SQL}),
      'openBusiness', (${OPEN_BUSINESS_SQL}),
      'invoiceRegions', array(select region from invoice_regions),
      'officeCount', (${OFFICE_COUNT_SQL}),
      'unreadCount', (select count(*) from reminders where account_id = account.id and not read),
      'regionFeatures', (${REGION_FEATURES_SQL}))`,
  toResult: (json, accountId, today) => ({
    ...json,
    user: userQuery.toResult(json.user, accountId, today),
    vehicles: linkedVehiclesQuery.toResult(json.vehicles, accountId, today)
      .items,
    licence: linkedLicenceQuery.toResult(json.licence, accountId, today),
  }),
};
