import {initializeApp} from 'firebase-admin/app';
import {createFunctions} from '../../functions/src/createFunctions';
import {createNoticeExtractor} from '../../functions/src/notices/createNoticeExtractor';
import {loadDevContext} from './devClock';
import {createOutboxSender} from './outbox';

initializeApp();

export * from './devCallables';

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
  secrets: [],
  loadContext: loadDevContext,
  getNoticeExtractor: () => createNoticeExtractor(null),
  getPhoneHashKey: () => 'dev-phone-hash-key',
  getPhoneCodeSender: () => createOutboxSender('phoneCode'),
  getDigestSender: () => createOutboxSender('digest'),
});
