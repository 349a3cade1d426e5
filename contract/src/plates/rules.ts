import type {PlateCandidate, PlateCandidateState} from './schemas';

export const PLATE_CANDIDATE_COUNT = 5;
export const MAX_PLATE_REFRESHES_PER_DAY = 10;
export const PLATE_OFFER_HOURS = 24;
export const PLATE_HOLD_DAYS = 30;

/** Expiry follows the clock, whether or not the daily job has recorded it. */
export function getCandidateState(
  {state, heldUntil}: Pick<PlateCandidate, 'state' | 'heldUntil'>,
  nowMs: number,
): PlateCandidateState {
  return state !== 'used' && Date.parse(heldUntil) <= nowMs ? 'expired' : state;
}
