import type {Request, RequestHandler, Response} from 'express';
import {createContext, type Services} from '../features/common/context';
import {generateToken, isSameSecret} from '../features/common/secrets';
import {listCities} from '../features/regions/regions';
import {findSignedInStaff} from '../features/staff/staffSessions';
import {renderPage} from './render';

const SESSION_COOKIE = 'desk_session';

export function getSessionToken(request: Request): string {
  const token: unknown = request.cookies[SESSION_COOKIE];
  return typeof token === 'string' ? token : '';
}

export function setSessionToken(response: Response, token: string): void {
  response.cookie(SESSION_COOKIE, token, {
    path: '/desk',
    httpOnly: true,
    sameSite: 'lax',
    secure: response.req.secure,
  });
}

/** A visitor gets an anonymous token first, so the sign-in form is protected too. */
export function checkCsrfToken({secrets}: Services): RequestHandler {
  return (request, response, next) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const token = getSessionToken(request) || generateToken();
    if (isRead && token !== getSessionToken(request)) {
      setSessionToken(response, token);
    }
    response.locals.csrfToken = secrets
      .computeHash('csrf', token)
      .toString('hex');
    if (
      isRead ||
      isSameSecret(response.locals.csrfToken, String(request.body?.csrfToken))
    ) {
      next();
    } else {
      renderPage(response.status(403), 'error', {status: 403});
    }
  };
}

export function requireStaff(services: Services): RequestHandler {
  return async (request, response, next) => {
    const context = createContext(services);
    const staff = await findSignedInStaff(context, getSessionToken(request));
    if (!staff) {
      response.redirect(303, '/desk/sign-in');
      return;
    }
    response.locals.context = {...context, staff};
    response.locals.cities = await listCities(context);
    next();
  };
}
