/** @jest-environment node */
import {once} from 'node:events';
import {createServer} from 'node:net';
import {createSmtpSender} from '../../../functions/src/messaging/smtpSender';
import {startSmtpServer} from './loopbackServers';

const BRITISH_PHONE = '+447400123456';

let server;

function sendCode({phone = '+821012345678', ...options} = {}) {
  const sender = createSmtpSender({
    url: server.url,
    fromAddress: 'codes@example.com',
    addressTemplate: '{national}@sms.example.com',
    timeoutMs: 30_000,
    ...options,
  });
  return sender.sendMessage({
    phone,
    language: 'en',
    text: 'Code 123456',
    button: null,
  });
}

beforeEach(async () => {
  server = await startSmtpServer();
});

afterEach(() => server.close());

test("mails the text to the number's gateway address", async () => {
  await sendCode();

  expect(server.mails).toEqual([
    {
      from: 'codes@example.com',
      to: ['01012345678@sms.example.com'],
      content: expect.stringContaining('\r\n\r\nCode 123456'),
    },
  ]);
});

test('includes the country code for {international}', async () => {
  await sendCode({
    phone: BRITISH_PHONE,
    addressTemplate: '{international}@sms.example.com',
  });

  expect(server.mails[0].to).toEqual(['447400123456@sms.example.com']);
});

test('rejects a foreign number for {national}', async () => {
  await expect(sendCode({phone: BRITISH_PHONE})).rejects.toThrow(
    'requires a Korean number',
  );
});

test('rejects when the server refuses the credentials', async () => {
  await expect(
    sendCode({url: server.url.replace('secret', 'wrong')}),
  ).rejects.toThrow('Invalid credentials');
});

test('rejects when the server refuses the recipient', async () => {
  await expect(
    sendCode({addressTemplate: '{national}@example.org'}),
  ).rejects.toThrow('Unknown recipient');
});

test('sends nothing in plain text when the URL has requireTLS', async () => {
  await expect(
    sendCode({url: `${server.url}?requireTLS=true`}),
  ).rejects.toMatchObject({code: 'ETLS'});
  expect(server.mails).toEqual([]);
});

test('times out when the server sends no greeting', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1').unref();
  await once(silentServer, 'listening');
  const url = `smtp://127.0.0.1:${silentServer.address().port}`;

  await expect(sendCode({url, timeoutMs: 100})).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
  silentServer.close();
});
