import type {LocalDate} from './dates';

/** `cancelled`: the user unsubscribed or finished every item before the retry. */
export type DigestSentState = 'queued' | 'sent' | 'failed' | 'cancelled';

export interface DigestResult {
  date: LocalDate;
  sentState: DigestSentState;
}

/** Written only by the server; the app receives it with every pull. */
export interface AccountStatus {
  /** E.164. Only `verifyPhoneCode` stores a number, so it is always verified. */
  phone: string | null;
  lastDigest: DigestResult | null;
}

export const EMPTY_ACCOUNT_STATUS: AccountStatus = {
  phone: null,
  lastDigest: null,
};
