import type {RequestHandler} from 'express';
import {DAY_MS} from '@lutong/contract';

const LANGUAGE_COOKIE = 'desk_language';

/** `?language=` wins and is remembered; the browser's preference is the default. */
export const selectLanguage: RequestHandler = (request, response, next) => {
  const preference =
    request.query.language ??
    request.cookies[LANGUAGE_COOKIE] ??
    request.acceptsLanguages('zh', 'en');
  const language = preference === 'en' ? 'en' : 'zh';
  if (request.query.language) {
    response.cookie(LANGUAGE_COOKIE, language, {
      path: '/desk',
      sameSite: 'lax',
      maxAge: 365 * DAY_MS,
    });
  }
  response.locals.language = language;
  next();
};
