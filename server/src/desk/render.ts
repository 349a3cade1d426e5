import path from 'node:path';
import {Eta} from 'eta';
import type {Response} from 'express';
import {
  DAY_MS,
  formatBeijingTime,
  getRegionName,
  HOUR_MS,
  MINUTE_MS,
} from '@lutong/contract';
import {MESSAGES} from './messages';

const eta = new Eta({views: path.join(__dirname, 'views'), cache: true});

function formatDuration(durationMs: number, language: string): string {
  const formatUnit = (unit: string, unitMs: number): string =>
    Math.floor(Math.max(durationMs, 0) / unitMs).toLocaleString(language, {
      style: 'unit',
      unit,
      unitDisplay: 'long',
    });
  if (durationMs >= DAY_MS) {
    return formatUnit('day', DAY_MS);
  }
  return durationMs >= HOUR_MS
    ? formatUnit('hour', HOUR_MS)
    : formatUnit('minute', MINUTE_MS);
}

/** Views receive `data`, the language's `text`, and the formatters below. */
export function renderPage(
  response: Response,
  view: string,
  data: object,
): void {
  const {language, csrfToken, context, cities} = response.locals;
  const html = eta.render(view, {
    language,
    csrfToken,
    staff: context?.staff,
    text: MESSAGES[language],
    // A page that answers a POST cannot be loaded again in another language.
    languageSwitchPath: response.req.method === 'GET' ? '' : '/desk',
    formatTime: formatBeijingTime,
    formatRegion: (code: string) => getRegionName(code, cities, language),
    formatAge: (since: Date) =>
      formatDuration(context.now.getTime() - since.getTime(), language),
    ...data,
  });
  response.type('html').send(html);
}
