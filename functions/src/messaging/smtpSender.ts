import {parsePhoneNumberWithError} from 'libphonenumber-js/mobile';
import {createTransport} from 'nodemailer';
import {getTranslator} from '../../../locales';
import type {MessageSender} from './messageSender';

export interface SmtpOptions {
  /** `smtp://` or `smtps://`, with any credentials and nodemailer query options. */
  url: string;
  fromAddress: string;
  /** The mail-to-SMS address, with a `{national}` or `{international}` placeholder. */
  addressTemplate: string;
  /** Applies to each phase of the SMTP connection. */
  timeoutMs: number;
}

function getRecipientAddress(addressTemplate: string, phone: string): string {
  const phoneNumber = parsePhoneNumberWithError(phone);
  // Without its country code, a foreign number could be another person's Korean number.
  if (addressTemplate.includes('{national}') && phoneNumber.country !== 'KR') {
    throw new Error(
      `{national} in addressTemplate requires a Korean number, received country ${phoneNumber.country}`,
    );
  }
  return addressTemplate
    .replace('{national}', `0${phoneNumber.nationalNumber}`)
    .replace('{international}', phone.replace('+', ''));
}

/** Sends a phone code to the operator's mail-to-SMS gateway. */
export function createSmtpSender(options: SmtpOptions): MessageSender {
  const transport = createTransport({
    url: options.url,
    connectionTimeout: options.timeoutMs,
    dnsTimeout: options.timeoutMs,
    greetingTimeout: options.timeoutMs,
    socketTimeout: options.timeoutMs,
  });

  return {
    async sendMessage({phone, language, text}) {
      const {messageId} = await transport.sendMail({
        from: options.fromAddress,
        to: getRecipientAddress(options.addressTemplate, phone),
        subject: getTranslator(language)('digest.phoneCode.subject'),
        text,
      });
      return {providerMessageId: messageId};
    },
  };
}
