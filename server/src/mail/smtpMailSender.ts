import { createTransport } from 'nodemailer';
import type { MailSender } from './mailSender.ts';

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailSender({ url, from, timeoutMs = 10_000 }: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
