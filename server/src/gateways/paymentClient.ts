import type {z} from 'zod';
import {Refusal} from '../features/common/refusal';
import {isSameSecret} from '../features/common/secrets';
import type {PaymentGateway} from '../features/payments/paymentGateway';
import type {PaymentSettings} from '../settings';
import {
  CONFIRMATION_PATH,
  orderReportSchema,
  orderResponseSchema,
  RETURN_PATH,
  SIGNATURE_HEADER,
  signMessage,
  type MessageType,
  type PaymentCall,
} from './paymentProtocol';
import {postToGateway} from './postToGateway';

function appendPath(baseUrl: string, path: string): string {
  return baseUrl.replace(/\/$/, '') + path;
}

/** The client of the protocol in docs/gateways.md. */
export function createPaymentClient(settings: PaymentSettings): PaymentGateway {
  const key = settings.PAYMENT_GATEWAY_KEY;
  const confirmationUrl = appendPath(settings.PUBLIC_ORIGIN, CONFIRMATION_PATH);
  const returnUrl = appendPath(settings.PUBLIC_ORIGIN, RETURN_PATH);

  function verifyMessage<Message>(
    type: MessageType,
    schema: z.ZodType<Message>,
    body: string,
    signature: string,
  ): Message {
    if (!isSameSecret(signMessage(key, type, body), signature.toLowerCase())) {
      throw new Refusal('signature_invalid');
    }
    try {
      return schema.parse(JSON.parse(body));
    } catch (cause) {
      throw new Refusal('malformed_request', {cause});
    }
  }

  async function sendCall<Message extends {orderId: string}>(
    call: PaymentCall,
    request: {orderId: string},
    responseSchema: z.ZodType<Message>,
  ): Promise<Message> {
    const body = JSON.stringify(request);
    const {headers, text} = await postToGateway(
      appendPath(settings.PAYMENT_GATEWAY_URL, `/${call}`),
      body,
      {[SIGNATURE_HEADER]: signMessage(key, call, body)},
    );
    try {
      const response = verifyMessage(
        `${call}-response`,
        responseSchema,
        text,
        headers.get(SIGNATURE_HEADER) ?? '',
      );
      if (response.orderId !== request.orderId) {
        throw new Error('The response orderId differs from the request');
      }
      return response;
    } catch (cause) {
      throw new Refusal('service_busy', {cause});
    }
  }

  return {
    async createOrder(order) {
      const request = {...order, confirmationUrl, returnUrl};
      const {pageUrl} = await sendCall('order', request, orderResponseSchema);
      return {pageUrl, returnUrl};
    },
    queryOrder: orderId => sendCall('status', {orderId}, orderReportSchema),
    closeOrder: orderId => sendCall('close', {orderId}, orderReportSchema),
    verifyConfirmation: (body, signature) =>
      verifyMessage('confirmation', orderReportSchema, body, signature),
  };
}
