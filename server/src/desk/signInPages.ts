import {Router} from 'express';
import {z} from 'zod';
import {createTextSchema, MAX_IDENTIFIER_LENGTH} from '@lutong/contract';
import {getClientAddress} from '../clientAddress';
import {createContext, type Services} from '../features/common/context';
import {parseOrRefuse} from '../features/common/refusal';
import {signInStaff, signOutStaff} from '../features/staff/staffSessions';
import {renderPage} from './render';
import {getSessionToken, setSessionToken} from './session';

const credentialsSchema = z.object({
  username: createTextSchema(MAX_IDENTIFIER_LENGTH).toLowerCase(),
  password: z.string(),
});

export function createSignInRouter(services: Services): Router {
  return Router()
    .get('/sign-in', (_request, response) => {
      renderPage(response, 'signIn', {username: '', hasFailed: false});
    })
    .post('/sign-in', async (request, response) => {
      const credentials = parseOrRefuse(credentialsSchema, request.body);
      const token = await signInStaff(
        createContext(services),
        credentials,
        getClientAddress(request),
      );
      if (token === null) {
        renderPage(response.status(422), 'signIn', {
          username: credentials.username,
          hasFailed: true,
        });
        return;
      }
      setSessionToken(response, token);
      response.redirect(303, '/desk');
    })
    .post('/sign-out', async (request, response) => {
      await signOutStaff(createContext(services), getSessionToken(request));
      response.redirect(303, '/desk/sign-in');
    });
}
