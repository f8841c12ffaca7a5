import {DEFAULT_SUMMARY_TIME} from '../blankRecords';
import type {Timestamp} from '../dates';
import type {Profile} from '../profile';
import {setDigestConsent} from './digestSubscription';

export type OnboardingAnswers = Pick<
  Profile,
  'displayName' | 'alimtalkOptIn' | 'summaryTime' | 'weddingEnabled'
>;

export const DEFAULT_ONBOARDING_ANSWERS: OnboardingAnswers = {
  displayName: '',
  alimtalkOptIn: false,
  summaryTime: DEFAULT_SUMMARY_TIME,
  weddingEnabled: false,
};

export function applyOnboardingAnswers(
  profile: Profile,
  answers: OnboardingAnswers,
  now: Timestamp,
): Profile {
  const consentedAt = answers.alimtalkOptIn ? now : null;
  return setDigestConsent({...profile, ...answers}, consentedAt);
}
