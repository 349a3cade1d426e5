import type {Knex} from 'knex';
import {PAGE_SIZE} from '@lutong/contract';
import type {AccountRow} from '../../db/rows/accounts';
import {acquireAdvisoryLock, queryRows} from '../../db/sql';
import type {StaffContext} from '../common/context';
import {requireFound} from '../common/refusal';
import {runInTransaction} from '../common/transaction';
import {readPhoto} from '../photos/photos';
import {filterByRegions} from '../regions/regionFilter';
import {createReminder} from '../reminders/createReminder';
import {recordAuditEvent} from '../staff/audit';
import {selectQueueHeads} from '../staff/queueHeads';
import {findVerifiedAccount, notifyVerifiedHolder} from './claims';
import {closeAccount} from './closeAccount';

export interface IdentityCase {
  claim: AccountRow;
  idNumber: string;
  registryName: 'match' | 'mismatch' | 'absent';
  /** The account that approval would close. Present when the claim is a recovery. */
  verifiedAccount: AccountRow | undefined;
}

/** `holderId` is the verified account that the reviewer was shown, or empty. */
export type IdentityDecision =
  | {verification: 'verified'; holderId: string}
  | {verification: 'rejected'; reason: string};

function selectPendingClaims({
  db,
}: StaffContext): Knex.QueryBuilder<AccountRow, AccountRow[]> {
  return db<AccountRow, AccountRow[]>('accounts')
    .where({verification: 'pending_verification'})
    .whereNotNull('face_photo_id');
}

/** A claim's id is that of its face photo. */
async function getPendingClaim(
  context: StaffContext,
  claimId: string,
): Promise<AccountRow> {
  const [claim] = await selectPendingClaims(context)
    .where({face_photo_id: claimId})
    .where(filterByRegions('home_region', context.staff.regions))
    .forUpdate();
  return requireFound(claim);
}

export function listPendingClaims(
  context: StaffContext,
): Promise<AccountRow[]> {
  const sortColumns = ['claim_submitted_at', 'id'];
  const queues = [selectPendingClaims(context)];
  const heads = selectQueueHeads(context, queues, 'home_region', sortColumns);
  return context
    .db<AccountRow>('accounts')
    .whereIn(sortColumns, heads)
    .orderBy(sortColumns)
    .limit(PAGE_SIZE);
}

async function compareRegistryName(
  {db}: StaffContext,
  claim: AccountRow,
): Promise<IdentityCase['registryName']> {
  const rows = await queryRows<{name: string}>(
    db,
    `select holder_name as name from licences where person_id = :personId
     union select owner_name from vehicles where owner_person_id = :personId`,
    {personId: claim.person_id},
  );
  if (rows.length === 0) {
    return 'absent';
  }
  return rows.some(row => row.name.toUpperCase() === claim.name.toUpperCase())
    ? 'match'
    : 'mismatch';
}

export async function getIdentityCase(
  context: StaffContext,
  claimId: string,
): Promise<IdentityCase> {
  const claim = await getPendingClaim(context, claimId);
  const person = await context
    .db('people')
    .where({id: claim.person_id})
    .first<{sealed_id_number: Buffer}>();
  await recordAuditEvent(context, 'identity_viewed', claimId, claim.person_id);
  return {
    claim,
    idNumber: context.secrets.unsealText(person.sealed_id_number),
    registryName: await compareRegistryName(context, claim),
    verifiedAccount: await findVerifiedAccount(context, claim.person_id),
  };
}

export async function viewFacePhoto(
  context: StaffContext,
  claimId: string,
  owner: 'claimant' | 'holder',
): Promise<Buffer> {
  const claim = await getPendingClaim(context, claimId);
  const account =
    owner === 'claimant'
      ? claim
      : await findVerifiedAccount(context, claim.person_id);
  const photoId = requireFound(account?.face_photo_id);
  await recordAuditEvent(context, 'photo_viewed', photoId, claim.person_id);
  return readPhoto(context, photoId, 'full');
}

/** Closes the verified account, if any. Returns false unless that is `holderId`. */
async function releaseIdNumber(
  context: StaffContext,
  personId: string,
  holderId: string,
): Promise<boolean> {
  await acquireAdvisoryLock(context.db, `verify:${personId}`);
  const holder = await findVerifiedAccount(context, personId);
  if (holder?.id === holderId) {
    await closeAccount(context, holderId);
    return true;
  }
  return !holder;
}

/** An approval turns any other pending claim to the ID number into a recovery. */
async function notifyOfOtherClaim(
  context: StaffContext,
  personId: string,
): Promise<void> {
  const otherClaim = await context
    .db<AccountRow>('accounts')
    .where({person_id: personId, verification: 'pending_verification'})
    .first();
  if (otherClaim) {
    await notifyVerifiedHolder(context, otherClaim);
  }
}

/** Returns false, deciding nothing, rather than close an account that the reviewer did not see. */
export function decideIdentityClaim(
  context: StaffContext,
  claimId: string,
  decision: IdentityDecision,
): Promise<boolean> {
  return runInTransaction(context, async transaction => {
    const claim = await getPendingClaim(transaction, claimId);
    if (
      decision.verification === 'verified' &&
      !(await releaseIdNumber(transaction, claim.person_id, decision.holderId))
    ) {
      return false;
    }
    await transaction
      .db('accounts')
      .where({id: claim.id})
      .update({
        verification: decision.verification,
        reject_reason: 'reason' in decision ? decision.reason : null,
      });
    const outcome = `identity_${decision.verification}` as const;
    await recordAuditEvent(transaction, outcome, claimId, claim.person_id);
    await createReminder(transaction, {
      accountId: claim.id,
      targetId: claim.id,
      kind: 'account_notice',
      details: {notice: outcome},
    });
    if (decision.verification === 'verified') {
      await notifyOfOtherClaim(transaction, claim.person_id);
    }
    return true;
  });
}
