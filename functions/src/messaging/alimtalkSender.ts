import {randomBytes} from 'node:crypto';
import {type} from 'arktype';
import {MINUTE_MS} from '../../../lib/Domain/dates';
import type {Language} from '../../../lib/Domain/profile';
import type {MessageSender, OutgoingMessage} from './messageSender';

export interface AlimtalkOptions {
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  senderKey: string;
  senderNumber: string;
  templateCodes: Record<Language, string>;
  /** Covers one whole send, token request included. */
  timeoutMs: number;
}

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;
// "100" is accepted for delivery and "200" is sent.
const SUCCESS_CODES = ['100', '200'];

const tokenResponseSchema = type({
  access_token: 'string > 0',
  expires_in: 'number | string.integer.parse',
});
const sendResponseSchema = type({
  code: 'string | number',
  'uid?': 'string | null',
});

async function readJsonBody(response: Response): Promise<unknown> {
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`POST ${response.url} returned HTTP ${response.status}`);
  }
  return response.json();
}

function buildSendBody(
  options: AlimtalkOptions,
  {phone, language, text, button}: OutgoingMessage,
  clientMessageId: string,
): string {
  return JSON.stringify({
    message_type: 'AT',
    sender_key: options.senderKey,
    sender_no: options.senderNumber,
    cid: clientMessageId,
    template_code: options.templateCodes[language],
    phone_number: phone.replace('+', ''),
    message: text,
    fall_back_yn: false,
    button: button
      ? [
          {
            type: 'AL',
            name: button.label,
            scheme_android: button.url,
            scheme_ios: button.url,
          },
        ]
      : undefined,
  });
}

/** Sends through Kakao's BizMessage API. */
export function createAlimtalkSender(options: AlimtalkOptions): MessageSender {
  const baseUrl = options.baseUrl.replace(/\/$/, '');
  let tokenRequest: Promise<string> | null = null;
  let tokenExpiresAt = 0;

  async function requestToken(): Promise<string> {
    const response = await fetch(`${baseUrl}/v2/oauth/token`, {
      method: 'POST',
      // The API separates the two values with a space and does not use base64.
      headers: {
        Authorization: `Basic ${options.clientId} ${options.clientSecret}`,
      },
      body: new URLSearchParams({grant_type: 'client_credentials'}),
      signal: AbortSignal.timeout(options.timeoutMs),
    });
    const token = tokenResponseSchema.assert(await readJsonBody(response));
    tokenExpiresAt =
      Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS;
    return token.access_token;
  }

  /** Concurrent sends share one token request. */
  function getToken(): Promise<string> {
    if (tokenRequest === null || Date.now() >= tokenExpiresAt) {
      tokenExpiresAt = Infinity;
      tokenRequest = requestToken().catch(error => {
        tokenRequest = null;
        throw error;
      });
    }
    return tokenRequest;
  }

  async function postMessage(
    body: string,
    signal: AbortSignal,
  ): Promise<Response> {
    const usedTokenRequest = getToken();
    const response = await fetch(`${baseUrl}/v2/send/kakao`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${await usedTokenRequest}`,
        'Content-Type': 'application/json',
      },
      body,
      signal,
    });
    if (response.status === 401 && tokenRequest === usedTokenRequest) {
      tokenRequest = null;
    }
    return response;
  }

  return {
    async sendMessage(message) {
      const clientMessageId = randomBytes(10).toString('hex');
      const body = buildSendBody(options, message, clientMessageId);
      const signal = AbortSignal.timeout(options.timeoutMs);

      let response = await postMessage(body, signal);
      // A request with a revoked token sent nothing, so it is safe to repeat.
      if (response.status === 401) {
        await response.body?.cancel();
        response = await postMessage(body, signal);
      }

      const {code, uid} = sendResponseSchema.assert(
        await readJsonBody(response),
      );
      if (!SUCCESS_CODES.includes(String(code))) {
        throw new Error(
          `AlimTalk returned code ${code} for cid ${clientMessageId}`,
        );
      }
      return {providerMessageId: uid ?? clientMessageId};
    },
  };
}
