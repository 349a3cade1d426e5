import type {OpeningInterval, WeeklyHours} from './schemas';

export const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
export const MINUTES_PER_DAY = 24 * 60;

export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** For example `Mo-Fr 09:00-12:00,13:30-17:00; Sa 09:00-12:00`. */
export function formatWeeklyHours(weeklyHours: WeeklyHours): string {
  const dayTexts = weeklyHours.map(formatIntervalList);
  const rules: string[] = [];
  let startIndex = 0;
  dayTexts.forEach((text, index) => {
    if (text === dayTexts[index + 1]) {
      return;
    }
    if (text !== '') {
      const rangeEnd = index > startIndex ? `-${WEEKDAY_CODES[index]}` : '';
      rules.push(`${WEEKDAY_CODES[startIndex]}${rangeEnd} ${text}`);
    }
    startIndex = index + 1;
  });
  return rules.join('; ');
}

function formatIntervalList(intervals: OpeningInterval[]): string {
  return intervals
    .map(interval => interval.map(formatMinuteOfDay).join('-'))
    .join(',');
}
