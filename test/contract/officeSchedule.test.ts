import {
  findLastOpenDay,
  getDaySchedule,
  getOpenStatus,
  isOpenOn,
} from '@lutong/contract';
import {CALENDAR_2027} from '../../dev/sampleData/holidays';

const MONDAY = [[480, 960]];
const WEEKDAY = [
  [540, 720],
  [810, 1020],
];
const OFFICE = {
  weeklyHours: [MONDAY, WEEKDAY, WEEKDAY, WEEKDAY, WEEKDAY, [], []],
  exceptions: [],
  calendar: CALENDAR_2027,
};

const toInstant = beijingTime => Date.parse(`${beijingTime}+08:00`);
const buildDailyOffice = intervals => ({
  ...OFFICE,
  weeklyHours: Array(7).fill(intervals),
});

describe('the hours of a day', () => {
  test.each([
    ['a weekday', '2027-01-08', WEEKDAY],
    ['a Sunday', '2027-01-10', []],
    ['a holiday on a weekday', '2027-02-08', []],
    ['a make-up working day', '2027-02-14', MONDAY],
  ])('on %s', (_name, date, expected) => {
    expect(getDaySchedule(OFFICE, date)).toMatchObject({
      intervals: expected,
      isConfirmed: true,
    });
  });

  test.each([
    ['the week', '2027-01-08', []],
    ['a holiday', '2027-02-08', [[600, 660]]],
    ['a make-up working day', '2027-02-14', []],
  ])('an exception overrides %s', (_name, date, intervals) => {
    const office = {...OFFICE, exceptions: [{date, intervals, note: null}]};
    expect(getDaySchedule(office, date).intervals).toEqual(intervals);
  });

  test('are unconfirmed in a year with no calendar', () => {
    expect(getDaySchedule(OFFICE, '2028-01-04')).toMatchObject({
      intervals: WEEKDAY,
      isConfirmed: false,
    });
  });

  test('stay unconfirmed when only New Year is loaded', () => {
    const calendar = [{...CALENDAR_2027[0], date: '2028-01-01'}];
    expect(
      getDaySchedule({...OFFICE, calendar}, '2028-01-26').isConfirmed,
    ).toBe(false);
  });
});

describe('the status', () => {
  test.each([
    ['08:59:59', {state: 'closed', next: {day: {date: '2027-01-08'}}}],
    ['09:00:00', {state: 'open', closesAt: 720}],
    ['11:59:59', {state: 'open', closesAt: 720}],
    ['12:00:00', {state: 'lunch', opensAt: 810}],
    ['13:30:00', {state: 'open', closesAt: 1020}],
    ['17:00:00', {state: 'closed', next: {day: {date: '2027-01-11'}}}],
  ])('on a Friday at %s', (time, expected) => {
    expect(
      getOpenStatus(OFFICE, toInstant(`2027-01-08T${time}`)),
    ).toMatchObject(expected);
  });

  test('looks past a holiday to its make-up working day', () => {
    expect(getOpenStatus(OFFICE, toInstant('2027-02-05T10:00'))).toMatchObject({
      next: {day: {date: '2027-02-14'}, opensAt: 480},
    });
  });

  test('does not call an evening break lunch', () => {
    const office = buildDailyOffice([
      [540, 1020],
      [1140, 1260],
    ]);
    expect(getOpenStatus(office, toInstant('2027-01-08T18:00')).state).toBe(
      'break',
    );
  });

  test.each([
    ['2027-01-08', null],
    ['2027-02-04', 1440],
  ])('of a 24-hour office late on %s closes at %s', (date, closesAt) => {
    expect(
      getOpenStatus(buildDailyOffice([[0, 1440]]), toInstant(`${date}T23:45`)),
    ).toEqual({state: 'open', closesAt});
  });
});

test.each([
  ['16:59', true],
  ['17:00', false],
])('at %s, whether today still counts as open is %s', (time, expected) => {
  expect(isOpenOn(OFFICE, '2027-01-08', toInstant(`2027-01-08T${time}`))).toBe(
    expected,
  );
});

test.each([
  ['includes the due date', '2027-01-15', '10:00', '2027-01-15'],
  ['precedes a holiday', '2027-02-13', '10:00', '2027-02-04'],
  ['can be a make-up working day', '2027-01-31', '10:00', '2027-01-31'],
  ['can be today', '2027-01-10', '16:00', '2027-01-08'],
  ['is absent after the last closing time', '2027-01-10', '17:00', undefined],
  ['is absent after the due date', '2027-01-07', '10:00', undefined],
])('the last open day %s', (_name, dueDate, time, expected) => {
  expect(
    findLastOpenDay(OFFICE, dueDate, toInstant(`2027-01-08T${time}`))?.date,
  ).toBe(expected);
});
