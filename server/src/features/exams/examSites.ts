import {
  EXAM_SUBJECTS,
  getBeijingDayStart,
  getFirstBookableDate,
  getProvinceCode,
  type ExamSiteList,
} from '@lutong/contract';
import type {LicenceRow} from '../../db/rows/registry';
import type {AccountContext} from '../common/context';
import {filterByRegions} from '../regions/regionFilter';

/** The region of the user's licence, linked or not, else the home region. */
export async function getExamRegion({
  db,
  account,
}: AccountContext): Promise<string> {
  // An unverified account may have claimed another person's ID number.
  const licence =
    account.verification === 'verified'
      ? await db<LicenceRow>('licences')
          .where({person_id: account.personId})
          .first('region')
      : undefined;
  const code = licence?.region ?? account.homeRegion;
  const city = await db('cities').where({code}).first('code');
  return city ? code : getProvinceCode(code);
}

export async function listExamSites(
  context: AccountContext,
): Promise<ExamSiteList> {
  const {db, today} = context;
  const region = await getExamRegion(context);
  const subjects = db.raw(
    `array(
       select listed.subject from unnest(cast(:subjects as integer[])) listed (subject),
       lateral (
         select from exam_slots
         where site_id = site.id and subject = listed.subject
           and starts_at >= :earliestStart and capacity > 0
         limit 1) upcoming
     ) as subjects`,
    {
      subjects: [...EXAM_SUBJECTS],
      earliestStart: getBeijingDayStart(getFirstBookableDate(today)),
    },
  );
  const items = await db('exam_sites as site')
    .where(filterByRegions('region', [region]))
    .orderBy('code')
    .select('id', 'name', 'address', subjects);
  return {region, items, next: null};
}
