import express, {type Express} from 'express';
import {createApp} from '../server/src/app';
import type {
  CoreServices,
  Services,
} from '../server/src/features/common/context';
import {SAMPLE_PEOPLE} from './sampleData';
import {createCodeInbox, type CodeInbox} from './standIns/codeInbox';

interface DevBackend {
  router: Express;
  inbox: CodeInbox;
}

/** The real server with stand-in gateways, plus the routes under /dev. */
export function createDevBackend(
  services: CoreServices & Pick<Services, 'logger'>,
): DevBackend {
  const inbox = createCodeInbox();
  const router = express()
    .use(createApp({...services, codeSender: inbox}))
    .get('/dev/inbox', (_request, response) => {
      response.json(inbox.messages);
    })
    .get('/dev/people', (_request, response) => {
      response.json(
        SAMPLE_PEOPLE.map(({phone, name, idNumber, verification, purpose}) => ({
          phone,
          name,
          idNumber,
          verification,
          purpose,
        })),
      );
    });
  return {router, inbox};
}
