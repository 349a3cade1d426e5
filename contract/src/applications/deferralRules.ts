import type {z} from 'zod';
import {
  addToDate,
  isWithinRange,
  type DateRange,
  type IsoDate,
} from '../common/dates';
import {dateTextSchema} from '../input/dateText';
import {getDueDate} from '../licence/rules';
import type {Licence, Obligation} from '../licence/schemas';

const DEFERRAL_WINDOW_DAYS = 90;
const MAX_DEFERRAL_YEARS = 3;

export interface DeferralWindow {
  dueDate: IsoDate;
  /** The dates that may be requested. */
  range: DateRange;
}

export type DeferralEligibility =
  | {status: 'revoked' | 'not_required' | 'no_date_left'}
  | {status: 'not_open'; opensOn: IsoDate}
  | ({status: 'eligible'} & DeferralWindow);

export function getLatestDeferralDate(dueDate: IsoDate): IsoDate {
  return addToDate(dueDate, MAX_DEFERRAL_YEARS, 'years');
}

export function getDeferralEligibility(
  licence: Licence,
  obligation: Obligation,
  today: IsoDate,
): DeferralEligibility {
  const dueDate = getDueDate(licence, obligation);
  if (licence.status === 'revoked') {
    return {status: 'revoked'};
  }
  if (dueDate === null) {
    return {status: 'not_required'};
  }
  const opensOn = addToDate(dueDate, -DEFERRAL_WINDOW_DAYS, 'days');
  if (today < opensOn) {
    return {status: 'not_open', opensOn};
  }
  const earliest = dueDate < today ? today : addToDate(dueDate, 1, 'days');
  const latest = getLatestDeferralDate(dueDate);
  return earliest > latest
    ? {status: 'no_date_left'}
    : {status: 'eligible', dueDate, range: {earliest, latest}};
}

export function createRequestedDateSchema(
  range: DateRange,
): z.ZodType<IsoDate, string> {
  return dateTextSchema.refine(
    date => isWithinRange(date, range),
    'date_out_of_range',
  );
}

/** Order 162, article 79: a licence is cancelled a year after it falls due. */
export function isOverdueByOverAYear(
  dueDate: IsoDate,
  today: IsoDate,
): boolean {
  return today > addToDate(dueDate, 1, 'years');
}

interface DeferralShortcut {
  name: 'sixMonths' | 'oneYear' | 'latest';
  date: IsoDate;
}

/** Lengths count from the due date, or from today once it has passed. */
export function listDeferralShortcuts(
  {dueDate, range}: DeferralWindow,
  today: IsoDate,
): DeferralShortcut[] {
  const startDate = dueDate < today ? today : dueDate;
  const fixedLengths: DeferralShortcut[] = [
    {name: 'sixMonths', date: addToDate(startDate, 6, 'months')},
    {name: 'oneYear', date: addToDate(startDate, 1, 'years')},
  ];
  return [
    ...fixedLengths.filter(({date}) => date < range.latest),
    {name: 'latest', date: range.latest},
  ];
}
