/** @jest-environment node */
import {
  classifyPhoneMismatch,
  hashSettings,
} from '../../../functions/src/phone/verificationRules';
import {DAY_MS} from '../../../lib/Domain/dates';
import {buildProfile, NOW} from '../../support/builders';

const syncedProfile = buildProfile({
  phone: '+821012345678',
  alimtalkOptIn: true,
  alimtalkConsentedAt: NOW,
});
const verification = {
  verifiedAt: NOW,
  previousPhone: null,
  settingsHash: hashSettings(syncedProfile),
};

test('a mismatch before the number has synced is pendingSync', () => {
  const unsynced = {...verification, settingsHash: null};

  expect(classifyPhoneMismatch(buildProfile(), unsynced, NOW)).toBe(
    'pendingSync',
  );
});

test('removing only the number and the consent is a userChange', () => {
  const profile = buildProfile({updatedAt: NOW + 1});

  expect(classifyPhoneMismatch(profile, verification, NOW)).toBe('userChange');
});

test('the previous number with another edited setting is a staleOverwrite', () => {
  const profile = buildProfile({reminderLeadDays: 3});

  expect(classifyPhoneMismatch(profile, verification, NOW)).toBe(
    'staleOverwrite',
  );
});

test('a new number with another edited setting is a userChange', () => {
  const profile = buildProfile({phone: '+821087654321', reminderLeadDays: 3});

  expect(classifyPhoneMismatch(profile, verification, NOW)).toBe('userChange');
});

test('a mismatch a day after the verification is a userChange', () => {
  const profile = buildProfile({reminderLeadDays: 3});

  expect(classifyPhoneMismatch(profile, verification, NOW + DAY_MS)).toBe(
    'userChange',
  );
});

test('hashSettings ignores the order of keys', () => {
  const reversed = Object.fromEntries(Object.entries(syncedProfile).reverse());

  expect(hashSettings(reversed)).toBe(hashSettings(syncedProfile));
});
