import express, {type Express} from 'express';
import {createApp} from '../server/src/app';
import type {
  CoreServices,
  Services,
} from '../server/src/features/common/context';
import {createPaymentClient} from '../server/src/gateways/paymentClient';
import {SAMPLE_PEOPLE} from './sampleData';
import {createCodeInbox, type CodeInbox} from './standIns/codeInbox';
import {
  createPaymentAuthority,
  type PaymentAuthority,
} from './standIns/paymentAuthority';

interface DevBackend extends Pick<Services, 'paymentGateway'> {
  router: Express;
  inbox: CodeInbox;
  paymentAuthority: PaymentAuthority;
}

/** The real server with stand-in gateways, plus the routes under /dev. */
export function createDevBackend(
  services: CoreServices & Pick<Services, 'logger'>,
  origin: string,
): DevBackend {
  const inbox = createCodeInbox();
  const paymentAuthority = createPaymentAuthority(origin, services.getNow);
  const paymentGateway = createPaymentClient(paymentAuthority.settings);
  const router = express()
    .use(createApp({...services, codeSender: inbox, paymentGateway}))
    .use(paymentAuthority.router)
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
  return {router, inbox, paymentAuthority, paymentGateway};
}
