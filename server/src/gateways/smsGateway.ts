import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@lutong/contract';
import type {CodeSender} from '../features/common/context';
import {postToGateway} from './postToGateway';

export function createSmsGateway(url: string, token: string): CodeSender {
  return {
    async sendCode(phone, code) {
      await postToGateway(
        url,
        JSON.stringify({
          phone,
          code,
          expiresInMinutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        }),
        {authorization: `Bearer ${token}`},
      );
    },
  };
}
