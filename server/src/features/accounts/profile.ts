import type {User} from '@lutong/contract';
import type {AccountRow} from '../../db/rows/accounts';
import {runAccountQuery, type AccountQuery} from '../common/accountQuery';
import type {AccountContext} from '../common/context';

export function toUser(row: AccountRow): User {
  return {
    id: row.id,
    phone: row.phone ?? '',
    name: row.name,
    idNumberMasked: row.id_number_masked,
    verification: row.verification,
    hasFacePhoto: row.face_photo_id !== null,
    rejectReason: row.reject_reason,
    homeRegion: row.home_region,
    createdAt: new Date(row.created_at).toISOString(),
  };
}

export const userQuery: AccountQuery<AccountRow, User> = {
  sql: 'select to_json(account)',
  toResult: toUser,
};

export async function changeHomeRegion(
  context: AccountContext,
  homeRegion: string,
): Promise<User> {
  await context
    .db('accounts')
    .where({id: context.account.id})
    .update({home_region: homeRegion});
  return runAccountQuery(context, userQuery);
}
