export const OPEN_APPLICATION_STATES = [
  'submitted',
  'under_review',
  'approved',
] as const;
export const CLOSED_APPLICATION_STATES = [
  'rejected',
  'completed',
  'withdrawn',
] as const;
export const APPLICATION_STATES = [
  ...OPEN_APPLICATION_STATES,
  ...CLOSED_APPLICATION_STATES,
] as const;
export type ApplicationState = (typeof APPLICATION_STATES)[number];

export function isOpenState(state: ApplicationState): boolean {
  return OPEN_APPLICATION_STATES.some(openState => openState === state);
}

export type ApplicationAction =
  'withdraw' | 'take' | 'approve' | 'reject' | 'complete' | 'close';

/** The state machine of all seven kinds. `close` rejects with a `ClosureCause`. */
export const APPLICATION_TRANSITIONS: Record<
  ApplicationAction,
  {from: ApplicationState[]; to: ApplicationState}
> = {
  withdraw: {from: ['submitted'], to: 'withdrawn'},
  take: {from: ['submitted'], to: 'under_review'},
  approve: {from: ['under_review'], to: 'approved'},
  reject: {from: ['under_review'], to: 'rejected'},
  complete: {from: ['approved'], to: 'completed'},
  // From `approved` too: plates must not be issued to someone who sold the car.
  close: {from: ['under_review', 'approved'], to: 'rejected'},
};

export function isActionAllowed(
  state: ApplicationState,
  action: ApplicationAction,
): boolean {
  return APPLICATION_TRANSITIONS[action].from.includes(state);
}

/** Why a rule, and not a reviewer's judgement, rejected an application. */
export const CLOSURE_CAUSES = [
  'obligation_met',
  'licence_revoked',
  'vehicle_sold',
  'vehicle_scrapped',
  'date_not_allowed',
] as const;
export type ClosureCause = (typeof CLOSURE_CAUSES)[number];
