import type {Licence, LicenceLink, RefusalCode} from '@lutong/contract';
import type {LicenceRow} from '../../db/rows/registry';
import {runAccountQuery} from '../common/accountQuery';
import type {AccountContext} from '../common/context';
import {requireFound} from '../common/refusal';
import {runRegistryCheck} from '../common/registryCheck';
import {requireFeatureEnabled} from '../regions/regions';
import {linkedLicenceQuery} from './licenceRecord';
import {notifyHighPoints} from './points';

async function findOwnLicence(
  {db, secrets, account}: AccountContext,
  link: LicenceLink,
): Promise<LicenceRow | RefusalCode> {
  const isOwnNumber =
    link.number === undefined ||
    secrets.getPersonId(link.number) === account.personId;
  const licence = await db<LicenceRow>('licences')
    .where({person_id: account.personId})
    // Waits for an import that is changing the points.
    .forShare()
    .first();
  if (!licence || !isOwnNumber) {
    return 'licence_not_owned';
  }
  return licence.file_number === link.fileNumber
    ? licence
    : 'file_number_incorrect';
}

export async function linkLicence(
  context: AccountContext,
  link: LicenceLink,
): Promise<Licence> {
  const licence = await runRegistryCheck(context, () =>
    findOwnLicence(context, link),
  );
  const existing = await runAccountQuery(context, linkedLicenceQuery);
  if (existing) {
    return existing;
  }
  await requireFeatureEnabled(context, 'licence', licence.region);
  await context
    .db('licence_links')
    .insert({licence_id: licence.id, account_id: context.account.id});
  await notifyHighPoints(context, [licence.person_id]);
  return requireFound(await runAccountQuery(context, linkedLicenceQuery));
}

export async function unlinkLicence({
  db,
  account,
}: AccountContext): Promise<void> {
  await db('licence_links').where({account_id: account.id}).delete();
}
