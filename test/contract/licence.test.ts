import {
  applyDeferrals,
  getDrivingVerdict,
  getLicenceStatus,
  licenceClassesSchema,
  listDeadlines,
} from '@lutong/contract';
import {LICENCE, VEHICLE} from '../screens/support/records';
import {TODAY} from '../support/clock';

const GRANTS = [
  {
    obligation: 'renewal',
    originalDate: '2026-12-01',
    deferredUntil: '2027-03-01',
  },
  {
    obligation: 'renewal',
    originalDate: '2026-12-01',
    deferredUntil: '2028-03-01',
  },
];

test.each([
  [{validUntil: TODAY}, 'valid'],
  [{validUntil: '2027-01-07'}, 'expired'],
  [{validUntil: null}, 'valid'],
  [{validUntil: '2027-01-07', status: 'suspended'}, 'suspended'],
  [{status: 'revoked'}, 'revoked'],
])('a licence with %j is %s', (changes, expected) => {
  expect(getLicenceStatus({...LICENCE, ...changes}, TODAY)).toBe(expected);
});

test.each([
  [{pointsUsed: 11}, 'yes', 'valid'],
  [{pointsUsed: 12}, 'no', 'points_full'],
  [{status: 'suspended'}, 'no', 'suspended'],
  [{validUntil: '2027-01-07'}, 'no', 'expired'],
  [{deferrals: [{...GRANTS[0], obligation: 'medical'}]}, 'no', 'deferred'],
  [{reviewDue: '2027-01-07'}, 'uncertain', 'review_overdue'],
  [{medicalDue: '2027-01-07'}, 'uncertain', 'medical_overdue'],
])('with %j, "May I drive?" is %s', (changes, answer, reason) => {
  expect(getDrivingVerdict({...LICENCE, ...changes}, TODAY)).toEqual({
    answer,
    reason,
  });
});

describe('deferrals over the registry', () => {
  test.each(['2026-12-01', '2027-03-01', '2028-03-01'])(
    'hold while it shows %s, and the card stays expired',
    validUntil => {
      expect(
        applyDeferrals({...LICENCE, validUntil}, GRANTS, TODAY),
      ).toMatchObject({
        validUntil: '2028-03-01',
        deferrals: [GRANTS[1]],
        status: 'expired',
      });
    },
  );

  test.each(['2027-06-01', '2036-12-01', null])(
    'end when it shows %s',
    validUntil => {
      expect(
        applyDeferrals({...LICENCE, validUntil}, GRANTS, TODAY),
      ).toMatchObject({validUntil, deferrals: [], status: 'valid'});
    },
  );
});

test('licence classes combine, and unknown ones are refused', () => {
  expect(licenceClassesSchema.parse('c1 + d')).toBe('C1D');
  expect(licenceClassesSchema.safeParse('C9').success).toBe(false);
});

test('deadlines are listed earliest first', () => {
  const deadlines = listDeadlines([VEHICLE], {
    ...LICENCE,
    reviewDue: '2027-09-01',
  });
  expect(deadlines.map(({kind}) => kind)).toEqual([
    'inspection',
    'review',
    'insurance',
    'renewal',
  ]);
});
