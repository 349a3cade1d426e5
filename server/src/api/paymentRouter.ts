import {Router} from 'express';
import type {Services} from '../features/common/context';
import {confirmPayment} from '../features/payments/confirmPayment';
import {
  CONFIRMATION_PATH,
  RETURN_PATH,
  SIGNATURE_HEADER,
} from '../gateways/paymentProtocol';
import {readTextBody} from '../requestBody';
import {createJsonHandler} from './router';

/** The two addresses that each order gives to the payment authority. */
export function createPaymentRouter(services: Services): Router {
  const handleConfirmation = createJsonHandler(
    services,
    'confirmPayment',
    async (request, response) => {
      await confirmPayment(
        services,
        await readTextBody(request, response),
        request.get(SIGNATURE_HEADER) ?? '',
      );
      return {};
    },
  );
  return Router()
    .post(CONFIRMATION_PATH, handleConfirmation)
    .all(RETURN_PATH, (_request, response) => {
      // Anyone can open this address, so it reads and changes nothing.
      response.type('text').send('请返回路通。 Please return to Lutong.');
    });
}
