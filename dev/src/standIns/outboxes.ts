import { SIGN_IN_CODE_LENGTH } from '@rowrose/contract';
import type { Mail, MailSender } from '@rowrose/server/mail/mailSender.ts';
import type { PushMessage, PushSender } from '@rowrose/server/push/pushSender.ts';
import { randomUUID } from 'node:crypto';

export interface Mailbox extends MailSender {
  /** The code in the latest mail, to `recipient` if given. */
  findLatestCode: (recipient?: string) => { to: string; code: string } | null;
}

export interface PushOutbox extends PushSender {
  messages: (PushMessage & { tokens: string[] })[];
}

export function createMailbox(): Mailbox {
  const mails: Mail[] = [];
  return {
    sendMail(mail) {
      mails.push(mail);
      return Promise.resolve();
    },
    findLatestCode(recipient) {
      const mail = mails.findLast(({ to }) => recipient === undefined || to === recipient);
      const code = mail?.text.match(`\\d{${SIGN_IN_CODE_LENGTH}}`)?.[0];
      return mail && code ? { to: mail.to, code } : null;
    },
  };
}

export function createPushOutbox(): PushOutbox {
  const messages: PushOutbox['messages'] = [];
  return {
    messages,
    sendMessage(tokens, message) {
      messages.push({ ...message, tokens });
      return Promise.resolve(tokens.map(() => ({ status: 'accepted', receiptId: randomUUID() })));
    },
    fetchReceipts: () => Promise.resolve({}),
  };
}
