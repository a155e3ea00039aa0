import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { createSmsGatewaySender } from '@crewfolk/backend/adapters/smsGateway';
import { createSmtpSender } from '@crewfolk/backend/adapters/smtp';
import { authRoutes } from '@crewfolk/contract/auth';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { setUpServer } from '../support/testServer';

const server = setUpServer();

async function startSmtpServer(handlers) {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const mailSender = createSmtpSender(
    `smtp://127.0.0.1:${smtp.server.address().port}`,
    'Crewfolk <hello@crewfolk.test>',
  );
  await server.restart({ services: { mailSender } });
}

test('an SMTP refusal is logged with its status and without the recipient', async () => {
  await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`<${address}>: no such user`)),
  });
  await server.anonymous.call(authRoutes.requestCode, { email: 'refused@example.test' }).catch(() => null);

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'sign-in code delivery failed', errorCode: 'EENVELOPE', status: 550 }),
  );
  expect(server.logLines.join()).not.toContain('refused@');
});

test('a code that arrives through an SMTP server signs in', async () => {
  let mail;
  await startSmtpServer({
    async onData(stream, _session, callback) {
      mail = await text(stream);
      callback();
    },
  });

  const email = 'new@example.test';
  await server.anonymous.call(authRoutes.requestCode, { email });
  const [, code] = /(\d{6}) is your Crewfolk/.exec(mail);

  await expect(server.anonymous.call(authRoutes.verifyCode, { email, code })).resolves.toHaveProperty(
    'token',
  );
});

test('the SMS gateway receives the number, the text and its token', async () => {
  let received;
  const gateway = createServer(async (request, response) => {
    received = { authorization: request.headers.authorization, body: await json(request) };
    response.end();
  });
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => gateway.close());
  await server.restart({
    services: { smsSender: createSmsGatewaySender(`http://127.0.0.1:${gateway.address().port}`, 'key') },
  });

  await server.anonymous.call(authRoutes.requestCode, { phone: '98765 43210' });

  expect(received).toEqual({
    authorization: 'Bearer key',
    body: { to: '+919876543210', text: expect.stringMatching(/^\d{6} /) },
  });
});

test('without a gateway, only e-mail is offered', async () => {
  await server.restart({ services: { smsSender: null } });
  expect(await server.anonymous.call(authRoutes.getMethods)).toEqual({ email: true, phone: false });
});

test('without a gateway, a phone number is rejected with the cause', async () => {
  await server.restart({ services: { smsSender: null } });
  await expect(server.anonymous.call(authRoutes.requestCode, { phone: '+919876543210' })).rejects.toThrow(
    /Use e-mail/,
  );
});

test('a failed delivery is reported to the user', async () => {
  await server.restart({
    services: { mailSender: { sendMail: () => Promise.reject(new Error('connection refused')) } },
  });
  await expect(
    server.anonymous.call(authRoutes.requestCode, { email: 'a@example.test' }),
  ).rejects.toMatchObject({ code: 'delivery_failed' });
});
