import type {Knex} from 'knex';
import {HIGH_POINTS_THRESHOLD, MAX_LICENCE_POINTS} from '@lutong/contract';
import {executeSql} from '../../db/sql';
import type {Context} from '../common/context';
import {getAccountExistsSql} from '../reminders/createReminder';

/** The points of `licence`: the registry's, plus those taken here since its `as_of`. */
export const LICENCE_POINTS_SQL = `
  least(${MAX_LICENCE_POINTS}, licence.points_used + (
    select coalesce(sum(points), 0)::integer from violations
    where driver_licence_id = licence.id and handled_at > licence.as_of))`;

/** Reminds the holders among `personIds` whose points rose to the threshold or above. */
export async function notifyHighPoints(
  {db, now}: Context,
  personIds: string[] | Knex.QueryBuilder,
): Promise<void> {
  const currentPoints = db('licences as licence')
    .join('licence_links', 'licence_id', 'licence.id')
    .whereIn('person_id', personIds as string[])
    .select(
      'licence_id',
      'last_points_used',
      db.raw(`${LICENCE_POINTS_SQL} as points`),
    );
  await executeSql(
    db,
    `with changed as (
       update licence_links link set last_points_used = latest.points
       from :currentPoints latest
       where link.licence_id = latest.licence_id and link.last_points_used <> latest.points
       returning link.account_id, latest.*
     )
     insert into reminders (account_id, kind, target_id, details, created_at)
     select account_id, 'points_high', licence_id, jsonb_build_object('pointsUsed', points), :now
     from changed where points >= :threshold and points > last_points_used
       and ${getAccountExistsSql('account_id')}`,
    {currentPoints, now, threshold: HIGH_POINTS_THRESHOLD},
  );
}
