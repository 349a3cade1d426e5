import fc from 'fast-check';

const SEED = 20270108;

/** Text that a parser or PostgreSQL is known to mishandle. */
const EDGE_TEXTS = [
  '',
  'a\0b',
  '\ud800',
  "'; select 1 --",
  '%_\\?:id',
  '__proto__',
  '-1',
  '1e999,1e999',
  '9'.repeat(18),
  '9'.repeat(30),
  '0000-01-01',
  '2027-02-30',
  '2999-12-31',
  '00000000-0000-0000-0000-00000000000g',
  'paid.-9999999999999.00000000-0000-0000-0000-000000000000',
  '𠮷'.repeat(600),
];
const EDGE_JSON_VALUES = [
  undefined,
  null,
  true,
  0.5,
  2 ** 31,
  1e308,
  [],
  [null],
  ['a\0b'],
  {toString: 1},
];

function sampleValues(arbitrary, count: number) {
  return fc.sample(arbitrary, {seed: SEED, numRuns: count});
}

export const MALFORMED_TEXTS = [
  ...EDGE_TEXTS,
  ...sampleValues(fc.string({unit: 'binary', minLength: 1}), 5),
];

export const MALFORMED_JSON_VALUES = [
  ...MALFORMED_TEXTS,
  ...EDGE_JSON_VALUES,
  ...sampleValues(fc.jsonValue(), 5),
];

const TRUNCATED_MULTIPART =
  '--b\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';

export const MALFORMED_BODIES = sampleValues(
  fc.record({
    body: fc.oneof(
      fc.uint8Array({minLength: 1}),
      fc.json(),
      fc.constantFrom(
        '{"phone":',
        'a=%E0%A4%A&a[]=1',
        '['.repeat(9000) + ']'.repeat(9000),
        TRUNCATED_MULTIPART,
      ),
    ),
    type: fc.constantFrom(
      'application/json',
      'application/json; charset=gbk',
      'application/x-www-form-urlencoded',
      'multipart/form-data; boundary=b',
      'multipart/form-data',
      ';',
    ),
    encoding: fc.constantFrom(
      'identity',
      'identity',
      'identity',
      'gzip',
      'unknown',
    ),
  }),
  30,
).map(({body, type, encoding}) => ({
  body,
  headers: {'content-type': type, 'content-encoding': encoding},
}));
