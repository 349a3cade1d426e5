import type {CodeSender} from '../../server/src/features/common/context';

export interface InboxMessage {
  phone: string;
  code: string;
}

export interface CodeInbox extends CodeSender {
  /** Newest first. */
  messages: InboxMessage[];
}

export function createCodeInbox(): CodeInbox {
  const messages: InboxMessage[] = [];
  return {
    messages,
    async sendCode(phone, code) {
      messages.unshift({phone, code});
    },
  };
}
