import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineJsonSecret} from 'firebase-functions/params';
import {createFunctions} from './createFunctions';
import {
  configureDigestSender,
  configurePhoneCodeSender,
  requireSetting,
} from './messaging/senderSettings';
import type {Settings} from './messaging/senderSettings';
import {createNoticeExtractor} from './notices/createNoticeExtractor';
import type {NoticeExtractor} from './notices/noticeExtractor';

// Every declared secret must exist at deployment. One JSON secret lets a
// project omit the credentials of the services that it does not use.
const serverSecrets = defineJsonSecret<Settings>('SERVER_SECRETS');

/** Configures on first use, so that a missing setting fails only the functions that need it. */
function configureOnce<Value>(
  configure: (settings: Settings) => Value,
): () => Value {
  let value: Value | undefined;
  return () => {
    value ??= configure({...process.env, ...serverSecrets.value()});
    return value;
  };
}

function configureNoticeExtractor(settings: Settings): NoticeExtractor {
  if (!settings.AI_BASE_URL) {
    return createNoticeExtractor(null);
  }
  return createNoticeExtractor({
    baseUrl: settings.AI_BASE_URL,
    // A self-hosted server may need no key, but the client rejects an empty one.
    apiKey: settings.AI_API_KEY || 'none',
    name: requireSetting(settings, 'AI_MODEL'),
  });
}

initializeApp();

export const {
  analyseText,
  deleteAccount,
  purgeDeletedRecords,
  removePhone,
  requestPhoneCode,
  sendDigest,
  syncPull,
  syncPush,
  verifyPhoneCode,
} = createFunctions({
  secrets: [serverSecrets],
  loadContext: async () => ({
    auth: getAuth(),
    firestore: getFirestore(),
    getNow: Date.now,
  }),
  getNoticeExtractor: configureOnce(configureNoticeExtractor),
  getPhoneHashKey: configureOnce(settings =>
    requireSetting(settings, 'PHONE_HASH_KEY'),
  ),
  getPhoneCodeSender: configureOnce(configurePhoneCodeSender),
  getDigestSender: configureOnce(configureDigestSender),
});
