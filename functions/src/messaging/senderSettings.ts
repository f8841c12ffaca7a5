import {createAlimtalkSender} from './alimtalkSender';
import {SEND_TIMEOUT_MS} from './messageSender';
import type {MessageSender} from './messageSender';
import {createSmtpSender} from './smtpSender';

/** Environment variables and secrets, by name. */
export type Settings = Record<string, string | undefined>;

export function requireSetting(settings: Settings, name: string): string {
  const value = settings[name];
  if (!value) {
    throw new Error(`The server setting ${name} is missing`);
  }
  return value;
}

function configureAlimtalkSender(
  settings: Settings,
  templateSettingPrefix: string,
): MessageSender {
  return createAlimtalkSender({
    baseUrl: requireSetting(settings, 'ALIMTALK_BASE_URL'),
    clientId: requireSetting(settings, 'ALIMTALK_CLIENT_ID'),
    clientSecret: requireSetting(settings, 'ALIMTALK_CLIENT_SECRET'),
    senderKey: requireSetting(settings, 'ALIMTALK_SENDER_KEY'),
    senderNumber: requireSetting(settings, 'ALIMTALK_SENDER_NUMBER'),
    templateCodes: {
      ko: requireSetting(settings, `${templateSettingPrefix}_KO`),
      en: requireSetting(settings, `${templateSettingPrefix}_EN`),
    },
    timeoutMs: SEND_TIMEOUT_MS,
  });
}

function configureSmtpSender(settings: Settings): MessageSender {
  const addressTemplate = requireSetting(settings, 'SMTP_ADDRESS_TEMPLATE');
  // A fixed address would receive every user's code.
  if (!/\{(inter)?national\}/.test(addressTemplate)) {
    throw new Error(
      `SMTP_ADDRESS_TEMPLATE must contain {national} or {international}, received ${addressTemplate}`,
    );
  }
  return createSmtpSender({
    url: requireSetting(settings, 'SMTP_URL'),
    fromAddress: requireSetting(settings, 'SMTP_FROM_ADDRESS'),
    addressTemplate,
    timeoutMs: SEND_TIMEOUT_MS,
  });
}

export function configureDigestSender(settings: Settings): MessageSender {
  return configureAlimtalkSender(settings, 'ALIMTALK_DIGEST_TEMPLATE');
}

export function configurePhoneCodeSender(settings: Settings): MessageSender {
  const senderName = requireSetting(settings, 'PHONE_CODE_SENDER');
  switch (senderName) {
    case 'alimtalk':
      return configureAlimtalkSender(settings, 'ALIMTALK_CODE_TEMPLATE');
    case 'smtp':
      return configureSmtpSender(settings);
    default:
      throw new Error(
        `PHONE_CODE_SENDER must be alimtalk or smtp, received ${senderName}`,
      );
  }
}
