import { createSmtpMailSender } from '@rowrose/server/mail/smtpMailSender.ts';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtpServer } from '../support/loopbackServers.ts';

function sendMail(url) {
  const sender = createSmtpMailSender({
    url,
    from: 'Rowrose <rowrose@example.com>',
    timeoutMs: 2_000,
  });
  return sender.sendMail({ to: 'sofia@example.com', subject: 'Code', text: '123456' });
}

it('delivers a mail', async () => {
  const server = await startSmtpServer();
  onTestFinished(server.close);
  await sendMail(server.url);
  expect(server.mails).toMatchObject([
    { to: { text: 'sofia@example.com' }, text: expect.stringContaining('123456') },
  ]);
});

it.each([
  ['reject', /unavailable/],
  ['hang', /Greeting never received|Timeout/],
])('fails if the server mode is %s', async (mode, expectedMessage) => {
  const server = await startSmtpServer();
  onTestFinished(server.close);
  server.mode = mode;
  await expect(sendMail(server.url)).rejects.toThrow(expectedMessage);
});

it('fails on a reply that is not SMTP', async () => {
  const server = createServer((socket) => socket.end('<html>\r\n')).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  await expect(sendMail(`smtp://127.0.0.1:${server.address().port}`)).rejects.toThrow(/greeting/i);
});
