import type {Profile} from '../profile';
import {setDigestConsent} from './digestSubscription';

/** Without `email`, the number is the account's only sign-in method. */
export function canRemovePhone(
  profile: Profile,
  email: string | null,
): boolean {
  return profile.phone !== null && email !== null;
}

/** Also withdraws the consent, so that a later number starts without it. */
export function removePhone(profile: Profile): Profile {
  return {...setDigestConsent(profile, null), phone: null};
}
