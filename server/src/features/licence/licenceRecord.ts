import {
  applyDeferrals,
  type Deferral,
  type IsoDate,
  type Licence,
} from '@lutong/contract';
import type {LicenceRow} from '../../db/rows/registry';
import type {AccountQuery} from '../common/accountQuery';
import {LICENCE_POINTS_SQL} from './points';

export type LicenceRecordRow = Omit<LicenceRow, 'person_id' | 'holder_name'> & {
  number_masked: string;
  grants: Deferral[];
};

/** The registry's columns of `licence`, with what happened to it in Lutong. */
export const LICENCE_RECORD_COLUMNS_SQL = `
  licence.id, licence.file_number, licence.class, licence.region, licence.status,
  licence.valid_until, licence.review_due, licence.medical_due, licence.as_of,
  ${LICENCE_POINTS_SQL} as points_used,
  (select coalesce(json_agg(json_build_object(
      'obligation', obligation,
      'originalDate', original_date,
      'deferredUntil', deferred_until) order by sequence), '[]')
    from licence_deferrals where licence_id = licence.id) as grants`;

export function toLicence(
  row: LicenceRecordRow,
  accountId: string,
  today: IsoDate,
): Licence {
  const registryLicence = {
    id: row.id,
    userId: accountId,
    number: row.number_masked,
    fileNumber: row.file_number,
    class: row.class,
    issueRegion: row.region,
    validUntil: row.valid_until,
    pointsUsed: row.points_used,
    reviewDue: row.review_due,
    medicalDue: row.medical_due,
    status: row.status,
    asOf: new Date(row.as_of).toISOString(),
  };
  return applyDeferrals(registryLicence, row.grants, today);
}

export const linkedLicenceQuery: AccountQuery<
  LicenceRecordRow | null,
  Licence | null
> = {
  sql: `
    select to_json(linked) from (
      select ${LICENCE_RECORD_COLUMNS_SQL}, account.id_number_masked as number_masked
      from licence_links link join licences licence on licence.id = link.licence_id
      where link.account_id = account.id
    ) linked`,
  toResult: (row, accountId, today) => row && toLicence(row, accountId, today),
};
