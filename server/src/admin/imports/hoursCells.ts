import {z} from 'zod';
import {
  MAX_NOTE_LENGTH,
  MINUTES_PER_DAY,
  removeInvisibleCharacters,
  toHalfWidth,
  WEEKDAY_CODES,
  type OpeningInterval,
  type WeeklyHours,
} from '@lutong/contract';
import {rejectCell} from './cells';

/** Applied in order. They rewrite each accepted spelling as `Mo-Fr 9:00-12:00`. */
const SPELLINGS: [pattern: RegExp, replacement: string][] = [
  // Holidays close an office anyway.
  [/\(?(国家)?(法定)?节假日(除外|休息)\)?|\bph off\b/g, ''],
  [/\bmo(n|nday)?(?![a-z])|(周|星期)一/g, 'Mo'],
  [/\btu(es?|esday)?(?![a-z])|(周|星期)?二/g, 'Tu'],
  [/\bwe(d|dnesday)?(?![a-z])|(周|星期)?三/g, 'We'],
  [/\bth(u|urs?|ursday)?(?![a-z])|(周|星期)?四/g, 'Th'],
  [/\bfr(i|iday)?(?![a-z])|(周|星期)?五/g, 'Fr'],
  [/\bsa(t|turday)?(?![a-z])|(周|星期)?六/g, 'Sa'],
  [/\bsu(n|nday)?(?![a-z])|(周|星期)[日天]/g, 'Su'],
  [/工作日/g, 'Mo-Fr'],
  [/周末/g, 'Sa-Su'],
  [/每[天日]|daily/g, 'Mo-Su'],
  [/closed|休息|关闭|暂停办公|不办公/g, 'off'],
  // 下午 before a 12-hour time stays, so that 下午1:30 is refused, not read as 01:30.
  [/上午|下午(?=\s*1[2-9]:)/g, ' '],
  [/\s*[-\u2010-\u2015−~〜至到]+\s*/g, '-'],
  [/[\s,;、。]+/g, ' '],
];

const DAY = `(?:${WEEKDAY_CODES.join('|')})`;
const DAY_RANGE = new RegExp(`(${DAY})(?:-(${DAY}))?`, 'g');
const RULE = new RegExp(`((?:${DAY}(?:-${DAY})? ?)+):?([^A-Z]+)`, 'g');
const INTERVAL = /^(\d{1,2}):([0-5]\d)-(\d{1,2}):([0-5]\d)$/;
const REGULAR_HOURS = /^(regular|正常|照常)$/;

class HoursError extends Error {}

function normalizeHours(cell: string): string {
  return SPELLINGS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    toHalfWidth(removeInvisibleCharacters(cell)).toLowerCase(),
  ).trim();
}

function parseInterval(text: string): OpeningInterval {
  const match = INTERVAL.exec(text);
  if (!match) {
    throw new HoursError(`Cannot read "${text}" as a range of 24-hour times.`);
  }
  const opensAt = Number(match[1]) * 60 + Number(match[2]);
  const closesAt = Number(match[3]) * 60 + Number(match[4]);
  if (opensAt >= closesAt || closesAt > MINUTES_PER_DAY) {
    throw new HoursError(`${text} must end after it starts, and by 24:00.`);
  }
  return [opensAt, closesAt];
}

/** Adjacent intervals are merged, because the office does not close between them. */
function parseIntervals(text: string): OpeningInterval[] {
  const intervals: OpeningInterval[] = [];
  for (const part of text === 'off' ? [] : text.split(' ')) {
    const [opensAt, closesAt] = parseInterval(part);
    const previous = intervals.at(-1);
    if (!previous || opensAt > previous[1]) {
      intervals.push([opensAt, closesAt]);
    } else if (opensAt === previous[1]) {
      previous[1] = closesAt;
    } else {
      throw new HoursError(`${part} starts before the previous range ends.`);
    }
  }
  return intervals;
}

/** A range may wrap around the week, as in `Sa-Mo`. */
function parseDayIndexes(text: string): number[] {
  return [...text.matchAll(DAY_RANGE)].flatMap(([, from = '', to = from]) => {
    const startIndex = WEEKDAY_CODES.indexOf(from);
    const length = ((WEEKDAY_CODES.indexOf(to) - startIndex + 7) % 7) + 1;
    return Array.from({length}, (_value, offset) => (startIndex + offset) % 7);
  });
}

function parseWeeklyHours(text: string): WeeklyHours {
  if (text.replace(RULE, '') !== '') {
    throw new HoursError('Each part needs weekdays, then times.');
  }
  const intervalsByDay = new Map<number, OpeningInterval[]>();
  for (const [, days = '', times = ''] of text.matchAll(RULE)) {
    for (const dayIndex of parseDayIndexes(days)) {
      if (intervalsByDay.has(dayIndex)) {
        throw new HoursError(`${WEEKDAY_CODES[dayIndex]} is listed twice.`);
      }
      intervalsByDay.set(dayIndex, parseIntervals(times.trim()));
    }
  }
  if ([...intervalsByDay.values()].flat().length === 0) {
    throw new HoursError('No day has opening hours.');
  }
  return WEEKDAY_CODES.map((_code, index) => intervalsByDay.get(index) ?? []);
}

function createHoursCell<Value>(
  parseText: (text: string) => Value,
  example: string,
): z.ZodType<Value, string> {
  return z
    .string()
    .min(1, 'required')
    .max(MAX_NOTE_LENGTH, 'too_long')
    .transform((cell, context) => {
      try {
        return parseText(normalizeHours(cell));
      } catch (error) {
        if (error instanceof HoursError) {
          return rejectCell(context, `${error.message} Example: ${example}`);
        }
        throw error;
      }
    });
}

export const weeklyHoursCell = createHoursCell(
  parseWeeklyHours,
  'Mo-Fr 09:00-12:00,13:30-17:00; Sa 09:00-12:00',
);

/** One date's hours. `regular` gives null, which cancels an earlier exception. */
export const dayHoursCell = createHoursCell(
  text => (REGULAR_HOURS.test(text) ? null : parseIntervals(text)),
  '09:00-12:00,13:30-15:00, or closed, or regular',
);
