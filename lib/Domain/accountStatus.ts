import type {LocalDate} from './dates';
import type {Profile} from './profile';

export type DigestSentState = 'queued' | 'sent' | 'failed';

export interface DigestResult {
  date: LocalDate;
  sentState: DigestSentState;
}

/** Written only by the server; the app receives it with every pull. */
export interface AccountStatus {
  verifiedPhone: string | null;
  lastDigest: DigestResult | null;
}

export const EMPTY_ACCOUNT_STATUS: AccountStatus = {
  verifiedPhone: null,
  lastDigest: null,
};

export function isPhoneVerified(
  profile: Pick<Profile, 'phone'>,
  account: Pick<AccountStatus, 'verifiedPhone'>,
): boolean {
  return profile.phone !== null && profile.phone === account.verifiedPhone;
}
