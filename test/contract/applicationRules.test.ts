import {
  APPLICATION_STATES,
  APPLICATION_TRANSITIONS,
  createRequestedDateSchema,
  getDeferralEligibility,
  isOpenState,
  isOverdueByOverAYear,
  listDeferralShortcuts,
} from '@lutong/contract';
import {LICENCE} from '../screens/support/records';
import {TODAY} from '../support/clock';

function getEligibility(validUntil, {today = TODAY, status = 'valid'} = {}) {
  return getDeferralEligibility(
    {...LICENCE, validUntil, status},
    'renewal',
    today,
  );
}

describe('eligibility', () => {
  test('opens 90 days before the due date', () => {
    expect(getEligibility('2027-04-08').status).toBe('eligible');
  });

  test('names the opening day 91 days before the due date', () => {
    expect(getEligibility('2027-04-09')).toEqual({
      status: 'not_open',
      opensOn: '2027-01-09',
    });
  });

  test.each([
    ['valid', 'eligible'],
    ['expired', 'eligible'],
    ['suspended', 'eligible'],
    ['revoked', 'revoked'],
  ])('of a %s licence is %s', (status, expected) => {
    expect(getEligibility('2027-01-01', {status}).status).toBe(expected);
  });

  test('needs a due date', () => {
    expect(getEligibility(null).status).toBe('not_required');
  });

  test('ends when the latest date has passed', () => {
    expect(getEligibility('2024-01-07').status).toBe('no_date_left');
  });
});

test.each([
  ['a future due date', '2027-03-08', '2027-03-09', '2030-03-08'],
  ['the due date itself', TODAY, '2027-01-09', '2030-01-08'],
  ['a past due date', '2026-06-30', TODAY, '2029-06-30'],
  ['a due date three years ago', '2024-01-08', TODAY, TODAY],
  ['29 February', '2024-02-29', TODAY, '2027-02-28'],
])('the allowed range for %s', (_case, dueDate, earliest, latest) => {
  expect(getEligibility(dueDate).range).toEqual({earliest, latest});
});

test.each(['2028-3-8', '20280308', '２０２８年３月８日', ' 2028/03/08 '])(
  'the typed date %p is accepted',
  text => {
    const {range} = getEligibility('2027-03-08');
    expect(createRequestedDateSchema(range).parse(text)).toBe('2028-03-08');
  },
);

test.each([
  [
    'a future due date',
    '2027-03-31',
    ['2027-09-30', '2028-03-31', '2030-03-31'],
  ],
  ['a past due date', '2026-06-30', ['2027-07-08', '2028-01-08', '2029-06-30']],
  ['a short range', '2024-07-08', ['2027-07-08']],
])('the shortcuts for %s', (_case, dueDate, expected) => {
  const shortcuts = listDeferralShortcuts(getEligibility(dueDate), TODAY);
  expect(shortcuts.map(({date}) => date)).toEqual(expected);
});

test('the cancellation warning starts after one full year', () => {
  expect(isOverdueByOverAYear('2026-01-08', TODAY)).toBe(false);
  expect(isOverdueByOverAYear('2026-01-07', TODAY)).toBe(true);
});

test('exactly the open states have a transition', () => {
  const sourceStates = Object.values(APPLICATION_TRANSITIONS).flatMap(
    ({from}) => from,
  );
  expect(new Set(sourceStates)).toEqual(
    new Set(APPLICATION_STATES.filter(isOpenState)),
  );
});
