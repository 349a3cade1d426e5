import path from 'node:path';
import cookieParser from 'cookie-parser';
import express, {Router, type ErrorRequestHandler} from 'express';
import helmet from 'helmet';
import {MAX_JSON_BODY_BYTES} from '@lutong/contract';
import type {Services} from '../features/common/context';
import {Refusal, toRefusal} from '../features/common/refusal';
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
  return Router()
    .use(securityHeaders)
    .use('/assets', express.static(path.join(__dirname, 'assets')))
    .use((_request, response, next) => {
      response.set('cache-control', 'no-store');
      next();
    })
    .use(cookieParser(), selectLanguage)
    .use(express.urlencoded({limit: MAX_JSON_BODY_BYTES}))
    .use(checkCsrfToken(services))
    .use(createSignInRouter(services))
    .use(requireStaff(services))
    .get('/', (_request, response) => response.redirect('/desk/identity'))
    .use('/identity', identityRouter)
    .use('/applications', applicationRouter)
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(createErrorPage(services));
}
