import type {Knex} from 'knex';
import type {Logger} from 'pino';
import {
  getBeijingDate,
  type IsoDate,
  type Verification,
} from '@lutong/contract';
import type {PaymentGateway} from '../payments/paymentGateway';
import type {Secrets} from './secrets';

export interface CodeSender {
  sendCode(phone: string, code: string): Promise<void>;
}

/** What the admin commands need. */
export interface CoreServices {
  db: Knex;
  secrets: Secrets;
  getNow(): Date;
}

/** What an entry point hands to `createApp`. */
export interface Services extends CoreServices {
  logger: Logger;
  codeSender: CodeSender;
  paymentGateway: PaymentGateway;
}

/** One operation's view: `db` may be a transaction, and the time is fixed. */
export interface Context {
  db: Knex;
  secrets: Secrets;
  now: Date;
  today: IsoDate;
}

export interface Account {
  id: string;
  personId: string;
  homeRegion: string;
  verification: Verification;
}

export interface AccountContext extends Context {
  account: Account;
}

export interface Staff {
  id: string;
  username: string;
  regions: string[];
}

export interface StaffContext extends Context {
  staff: Staff;
}

export function createContext({db, secrets, getNow}: CoreServices): Context {
  const now = getNow();
  return {db, secrets, now, today: getBeijingDate(now)};
}
