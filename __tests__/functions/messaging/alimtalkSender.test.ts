/** @jest-environment node */
import {createAlimtalkSender} from '../../../functions/src/messaging/alimtalkSender';
import {startAlimtalkServer} from './loopbackServers';

const MESSAGE = {
  phone: '+821012345678',
  language: 'ko',
  text: '[오늘] 장어 #{name}',
  button: {label: '오늘 일정 보기', url: 'magamkok://home'},
};

let server;

function createSender(overrides = {}) {
  return createAlimtalkSender({
    baseUrl: `${server.url}/`,
    clientId: 'client-id',
    clientSecret: 'client-secret',
    senderKey: 'sender-key',
    senderNumber: '0212345678',
    templateCodes: {ko: 'DIGEST_KO', en: 'DIGEST_EN'},
    timeoutMs: 30_000,
    ...overrides,
  });
}

beforeEach(async () => {
  server = await startAlimtalkServer();
});

afterEach(() => server.close());

test('requests a token with the client credentials', async () => {
  await createSender().sendMessage(MESSAGE);

  expect(server.token.requests).toMatchObject([
    {
      body: 'grant_type=client_credentials',
      headers: {
        authorization: 'Basic client-id client-secret',
        'content-type': expect.stringContaining('x-www-form-urlencoded'),
      },
    },
  ]);
});

test('posts the rendered text with an app link and no SMS fallback', async () => {
  await createSender().sendMessage(MESSAGE);

  const [{headers, body}] = server.send.requests;
  expect(headers.authorization).toBe('Bearer token-1');
  expect(JSON.parse(body)).toEqual({
    message_type: 'AT',
    sender_key: 'sender-key',
    sender_no: '0212345678',
    cid: expect.any(String),
    template_code: 'DIGEST_KO',
    phone_number: '821012345678',
    message: '[오늘] 장어 #{name}',
    fall_back_yn: false,
    button: [
      {
        type: 'AL',
        name: '오늘 일정 보기',
        scheme_android: 'magamkok://home',
        scheme_ios: 'magamkok://home',
      },
    ],
  });
});

test('omits the button field from a message without a button', async () => {
  await createSender().sendMessage({...MESSAGE, button: null});

  expect(JSON.parse(server.send.requests[0].body)).not.toHaveProperty('button');
});

test("returns the provider's uid", async () => {
  await expect(createSender().sendMessage(MESSAGE)).resolves.toEqual({
    providerMessageId: 'uid-1',
  });
});

test('returns the cid of an accepted message that has no uid', async () => {
  server.send.queuedResponses.push({body: {code: '100'}});

  const {providerMessageId} = await createSender().sendMessage(MESSAGE);

  expect(providerMessageId).toBe(JSON.parse(server.send.requests[0].body).cid);
});

test('shares one token between concurrent and later sends', async () => {
  const sender = createSender();

  await Promise.all([sender.sendMessage(MESSAGE), sender.sendMessage(MESSAGE)]);
  await sender.sendMessage(MESSAGE);

  expect(server.token.requests).toHaveLength(1);
});

test('renews a token that is about to expire', async () => {
  server.token.queuedResponses.push({
    body: {access_token: 'short', expires_in: 30},
  });
  const sender = createSender();

  await sender.sendMessage(MESSAGE);
  await sender.sendMessage(MESSAGE);

  expect(server.send.requests[1].headers.authorization).toBe('Bearer token-2');
});

test('repeats a send with a new token after HTTP 401', async () => {
  server.send.queuedResponses.push({status: 401});

  await createSender().sendMessage(MESSAGE);

  expect(
    server.send.requests.map(({headers}) => headers.authorization),
  ).toEqual(['Bearer token-1', 'Bearer token-2']);
});

test('rejects after a second HTTP 401', async () => {
  server.send.queuedResponses.push({status: 401}, {status: 401});

  await expect(createSender().sendMessage(MESSAGE)).rejects.toThrow('HTTP 401');
});

test('does not cache a failed token request', async () => {
  server.token.queuedResponses.push({status: 503});
  const sender = createSender();

  await expect(sender.sendMessage(MESSAGE)).rejects.toThrow('HTTP 503');
  await expect(sender.sendMessage(MESSAGE)).resolves.toEqual({
    providerMessageId: 'uid-1',
  });
});

test.each([
  [{body: {code: '410'}}, 'code 410'],
  [{body: {code: '510'}}, 'code 510'],
  [{body: {}}, 'code must be'],
  [{status: 500}, 'HTTP 500'],
])(
  'rejects the response %j without sending again',
  async (response, expectedMessage) => {
    server.send.queuedResponses.push(response);

    await expect(createSender().sendMessage(MESSAGE)).rejects.toThrow(
      expectedMessage,
    );
    expect(server.send.requests).toHaveLength(1);
  },
);

test.each(['token', 'send'])(
  'times out when the %s endpoint stalls',
  async endpointName => {
    server[endpointName].queuedResponses.push({isStalled: true});

    await expect(
      createSender({timeoutMs: 300}).sendMessage(MESSAGE),
    ).rejects.toMatchObject({name: 'TimeoutError'});
  },
);
