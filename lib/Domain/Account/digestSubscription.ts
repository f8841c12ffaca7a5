import type {AccountStatus} from '../accountStatus';
import type {Timestamp} from '../dates';
import type {Profile} from '../profile';

export type DigestSubscription = 'off' | 'needsPhone' | 'on';

export function getDigestSubscription(
  profile: Profile,
  account: AccountStatus,
): DigestSubscription {
  if (!profile.alimtalkOptIn) {
    return 'off';
  }
  return account.phone === null ? 'needsPhone' : 'on';
}

/** A `consentedAt` of `null` withdraws the consent. */
export function setDigestConsent(
  profile: Profile,
  consentedAt: Timestamp | null,
): Profile {
  return {
    ...profile,
    alimtalkOptIn: consentedAt !== null,
    alimtalkConsentedAt: consentedAt,
  };
}
