import fc from 'fast-check';
import {formatWeeklyHours, WEEKDAY_CODES} from '@lutong/contract';
import {weeklyHoursCell} from '../../server/src/admin/imports/hoursCells';

const USUAL_HOURS = 'Mo-Fr 09:00-12:00,13:30-17:00; Sa 09:00-12:00';

test.each([
  ['周一至周五 9:00-12:00，13:30-17:00；周六 9:00-12:00', USUAL_HOURS],
  [
    '星期一到星期五：上午9：00—12：00 下午13：30～17：00\n星期六9:00-12:00。',
    USUAL_HOURS,
  ],
  [
    'Mon – Fri 9:00 - 12:00, 13:30 - 17:00, SATURDAY 9:00-12:00; Sun closed',
    USUAL_HOURS,
  ],
  ['工作日９:００-１７:００（法定节假日除外）', 'Mo-Fr 09:00-17:00'],
  ['周一至五 9:00-17:00，周末休息', 'Mo-Fr 09:00-17:00'],
  ['周一、三 9:00-17:00', 'Mo 09:00-17:00; We 09:00-17:00'],
  ['Sa-Mo 09:00-12:00', 'Mo 09:00-12:00; Sa-Su 09:00-12:00'],
  ['每天 0:00-24:00', 'Mo-Su 00:00-24:00'],
  ['Mo 09:00-12:00,12:00-17:00', 'Mo 09:00-17:00'],
])('reads %j', (text, expected) => {
  expect(formatWeeklyHours(weeklyHoursCell.parse(text))).toBe(expected);
});

test.each([
  ['', 'required'],
  ['9:00-17:00', 'needs weekdays'],
  ['夏季 周一至周五 9:00-17:00', 'needs weekdays'],
  ['Mo-Fr 9-17', 'Cannot read "9-17"'],
  ['Mo 09:60-17:00', 'Cannot read'],
  ['周六 下午1:30-5:00', 'Cannot read'],
  ['周一至周五 9:00-17:00，节假日 9:00-12:00', 'Cannot read'],
  ['Mo 22:00-02:00', 'must end after it starts'],
  ['Mo 09:00-25:00', 'by 24:00'],
  ['Mo 9:00-12:00,1:30-5:00', 'starts before the previous range ends'],
  ['Mo-Fr 09:00-17:00; Fr 09:00-12:00', 'Fr is listed twice'],
  ['Mo-Su off', 'No day has opening hours'],
])('refuses %j', (text, cause) => {
  expect(weeklyHoursCell.safeParse(text).error.issues).toMatchObject([
    {message: expect.stringContaining(cause)},
  ]);
});

const dayArbitrary = fc
  .uniqueArray(fc.integer({min: 0, max: 1440}), {maxLength: 7})
  .map(minutes =>
    minutes
      .sort((first, second) => first - second)
      .flatMap((minute, index) =>
        index % 2 ? [[minutes[index - 1], minute]] : [],
      ),
  );

// Days are drawn from three patterns, so that ranges of equal days occur.
const weekArbitrary = fc
  .tuple(dayArbitrary, dayArbitrary, dayArbitrary)
  .chain(days =>
    fc.array(fc.constantFrom(...days), {minLength: 7, maxLength: 7}),
  )
  .filter(week => week.flat().length > 0);

function translateHours(text) {
  return text
    .replace(/-(?=[A-Z])/g, '至')
    .replace(
      /[A-Z][a-z]/g,
      code => `周${'一二三四五六日'[WEEKDAY_CODES.indexOf(code)]}`,
    )
    .replace(/\b0(\d:)/g, '$1')
    .replaceAll(',', '，')
    .replaceAll('; ', '；');
}

test.each([
  ['English', text => text],
  ['Chinese', translateHours],
])('any week written in %s reads back unchanged', (_name, rewriteText) => {
  fc.assert(
    fc.property(weekArbitrary, week => {
      expect(
        weeklyHoursCell.parse(rewriteText(formatWeeklyHours(week))),
      ).toEqual(week);
    }),
    {seed: 5, numRuns: 500},
  );
});

test('an unknown word anywhere in the text is refused, never skipped', () => {
  fc.assert(
    fc.property(
      weekArbitrary,
      fc.nat(),
      fc.constantFrom('x', '夏季', '?'),
      (week, offset, word) => {
        const text = formatWeeklyHours(week);
        const index = offset % (text.length + 1);
        const damaged = text.slice(0, index) + word + text.slice(index);
        expect(weeklyHoursCell.safeParse(damaged).success).toBe(false);
      },
    ),
    {seed: 5, numRuns: 500},
  );
});
