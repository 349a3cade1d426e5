import {
  DAY_MS,
  HOUR_MS,
  SESSION_LIFETIME_DAYS,
  type Verification,
} from '@lutong/contract';
import type {Account, Context} from '../common/context';
import {Refusal} from '../common/refusal';
import {generateToken, hashToken} from '../common/secrets';

// Recording every use would turn each read into a write.
const LAST_USE_PRECISION_MS = HOUR_MS;

export interface Session {
  tokenHash: Buffer;
  phone: string;
  /** Null until the confirmed phone number has registered. */
  account: Account | null;
}

export interface SessionContext extends Context {
  session: Session;
}

interface SessionRow {
  phone: string;
  last_used_at: Date;
  account_id: string | null;
  person_id: string;
  home_region: string;
  verification: Verification;
  embedded_json: unknown;
}

export interface EmbeddedQuery {
  /** Names the prepared statement, so it must be unique to `sql`. */
  name: string;
  sql: string;
}

export function getSessionCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_LIFETIME_DAYS * DAY_MS);
}

export async function createSession(
  {db, now}: Context,
  phone: string,
  accountId: string | null,
): Promise<string> {
  const token = generateToken();
  await db('sessions').insert({
    token_hash: hashToken(token),
    phone,
    account_id: accountId,
    last_used_at: now,
  });
  return token;
}

function toAccount(row: SessionRow): Account | null {
  return row.account_id === null
    ? null
    : {
        id: row.account_id,
        personId: row.person_id,
        homeRegion: row.home_region,
        verification: row.verification,
      };
}

/** Finds the live session of `token`, and runs `embedded` in the same statement. */
export async function authenticateSession(
  {db, now}: Context,
  token: string,
  embedded: EmbeddedQuery = {name: 'session', sql: 'null'},
): Promise<{session: Session; embeddedJson: unknown}> {
  const tokenHash = hashToken(token);
  const {rows} = await db
    .raw<{rows: SessionRow[]}>(
      `select session.phone, session.last_used_at, session.account_id,
         account.person_id, account.home_region, account.verification,
         (${embedded.sql}) as embedded_json
       from (select cast(? as timestamptz) as now) request, sessions session
       left join accounts account on account.id = session.account_id
       where session.token_hash = ? and session.last_used_at > ?`,
      [now, tokenHash, getSessionCutoff(now)],
    )
    .options({name: embedded.name});
  const [row] = rows;
  if (!row) {
    throw new Refusal('session_expired');
  }
  if (now.getTime() - row.last_used_at.getTime() > LAST_USE_PRECISION_MS) {
    await db('accounts')
      .where({id: row.account_id})
      .update({last_used_at: now});
    await db('sessions')
      .where({token_hash: tokenHash})
      .update({last_used_at: now});
  }
  return {
    session: {tokenHash, phone: row.phone, account: toAccount(row)},
    embeddedJson: row.embedded_json,
  };
}

export async function endSession({db, session}: SessionContext): Promise<void> {
  await db('sessions').where({token_hash: session.tokenHash}).delete();
}
