/** @jest-environment node */
import {
  configureDigestSender,
  configurePhoneCodeSender,
} from '../../../functions/src/messaging/senderSettings';
import {startAlimtalkServer, startSmtpServer} from './loopbackServers';

const MESSAGE = {
  phone: '+821012345678',
  language: 'en',
  text: 'Text',
  button: null,
};

let alimtalkServer;
let smtpServer;
let alimtalkSettings;
let smtpSettings;

function getLastTemplateCode() {
  return JSON.parse(alimtalkServer.send.requests.at(-1).body).template_code;
}

beforeAll(async () => {
  alimtalkServer = await startAlimtalkServer();
  smtpServer = await startSmtpServer();
  alimtalkSettings = {
    ALIMTALK_BASE_URL: alimtalkServer.url,
    ALIMTALK_CLIENT_ID: 'client-id',
    ALIMTALK_CLIENT_SECRET: 'client-secret',
    ALIMTALK_SENDER_KEY: 'sender-key',
    ALIMTALK_SENDER_NUMBER: '0212345678',
  };
  smtpSettings = {
    PHONE_CODE_SENDER: 'smtp',
    SMTP_URL: smtpServer.url,
    SMTP_FROM_ADDRESS: 'codes@example.com',
    SMTP_ADDRESS_TEMPLATE: '{national}@sms.example.com',
  };
});

afterAll(() => Promise.all([alimtalkServer.close(), smtpServer.close()]));

test('the SMTP code sender needs no AlimTalk setting', async () => {
  await configurePhoneCodeSender(smtpSettings).sendMessage(MESSAGE);

  expect(smtpServer.mails).toHaveLength(1);
});

test("the AlimTalk code sender uses the code template of the message's language", async () => {
  await configurePhoneCodeSender({
    ...alimtalkSettings,
    PHONE_CODE_SENDER: 'alimtalk',
    ALIMTALK_CODE_TEMPLATE_KO: 'CODE_KO',
    ALIMTALK_CODE_TEMPLATE_EN: 'CODE_EN',
  }).sendMessage(MESSAGE);

  expect(getLastTemplateCode()).toBe('CODE_EN');
});

test('the digest sender needs no code template', async () => {
  await configureDigestSender({
    ...alimtalkSettings,
    ALIMTALK_DIGEST_TEMPLATE_KO: 'DIGEST_KO',
    ALIMTALK_DIGEST_TEMPLATE_EN: 'DIGEST_EN',
  }).sendMessage(MESSAGE);

  expect(getLastTemplateCode()).toBe('DIGEST_EN');
});

test.each([
  [{SMTP_URL: ''}, 'SMTP_URL is missing'],
  [{PHONE_CODE_SENDER: 'sms'}, 'must be alimtalk or smtp, received sms'],
  [{SMTP_ADDRESS_TEMPLATE: 'inbox@example.com'}, 'must contain {national}'],
])('rejects the setting %j', (overrides, expectedMessage) => {
  expect(() =>
    configurePhoneCodeSender({...smtpSettings, ...overrides}),
  ).toThrow(expectedMessage);
});
