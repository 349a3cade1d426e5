import path from 'node:path';
import cookieParser from 'cookie-parser';
import express, {Router, type ErrorRequestHandler} from 'express';
import helmet from 'helmet';
import type {Services} from '../features/common/context';
import {Refusal, toRefusal} from '../features/common/refusal';
import {parseFormBody} from '../requestBody';
import {applicationRouter} from './applicationPages';
import {identityRouter} from './identityPages';
import {selectLanguage} from './language';
import {renderPage} from './render';
import {checkCsrfToken, requireStaff} from './session';
import {createSignInRouter} from './signInPages';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      imgSrc: ["'self'"],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** The pages behind the sign-in, by path. */
export const CASE_ROUTERS = {
  '/identity': identityRouter,
  '/applications': applicationRouter,
};

function createErrorPage({logger}: Services): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const {status} = toRefusal(error);
    if (status >= 500) {
      logger.error({endpoint: 'desk', status, error});
    }
    renderPage(response.status(status), 'error', {status});
  };
}

export function createDeskRouter(services: Services): Router {
  const router = Router()
    .use(securityHeaders, cookieParser(), selectLanguage)
    .use('/assets', express.static(path.join(__dirname, 'assets')))
    .use((_request, response, next) => {
      response.set('cache-control', 'no-store');
      next();
    })
    .use(parseFormBody, checkCsrfToken(services))
    .use(createSignInRouter(services))
    .use(requireStaff(services))
    .get('/', (_request, response) => response.redirect('/desk/identity'));
  for (const [section, caseRouter] of Object.entries(CASE_ROUTERS)) {
    router.use(section, caseRouter);
  }
  return router
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(createErrorPage(services));
}
