import {MINUTE_MS} from './dates';
import type {Language} from './profile';

export const PHONE_CODE_LENGTH = 6;
export const PHONE_CODE_TTL_MS = 10 * MINUTE_MS;
export const PHONE_CODE_RESEND_INTERVAL_MS = MINUTE_MS;
export const MAX_PHONE_CODE_ATTEMPT_COUNT = 5;

export interface RequestPhoneCodeRequest {
  phone: string;
  language?: Language;
}

/** A signed-out caller signs in; a signed-in caller links the number to the account. */
export interface VerifyPhoneCodeRequest {
  phone: string;
  code: string;
}

export interface VerifyPhoneCodeResponse {
  customToken: string;
}
