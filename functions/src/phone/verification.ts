import type {Transaction} from 'firebase-admin/firestore';
import type {Profile} from '../../../lib/Domain/profile';
import type {SyncRecord} from '../../../lib/Domain/records';
import {getNextDigestAt} from '../digest/digestSchedule';
import {
  getProfileReference,
  runAccountTransaction,
} from '../messaging/accountState';
import type {
  AccountState,
  MessagingUserDocument,
} from '../messaging/accountState';
import {assertAccountNotDeleted} from '../shared/requestGuards';
import type {ServerContext} from '../shared/serverContext';
import {buildRecordDocument} from '../sync/recordDocument';
import {unlinkAuthPhone} from './authUsers';
import {classifyPhoneMismatch, hashSettings} from './verificationRules';

/** Stores `changes` together with the digest schedule that follows from them. */
function writeUserChanges(
  {getNow}: ServerContext,
  transaction: Transaction,
  {userReference, user, profile}: AccountState,
  changes: MessagingUserDocument,
): void {
  const nextDigestAt = getNextDigestAt(
    {...user, ...changes},
    profile,
    getNow(),
  );
  transaction.set(userReference, {...changes, nextDigestAt}, {merge: true});
}

export async function recordVerification(
  context: ServerContext,
  userId: string,
  phone: string,
): Promise<void> {
  await runAccountTransaction(
    context.firestore,
    userId,
    async (transaction, state) => {
      const {deletionMarker, profile, user} = state;
      assertAccountNotDeleted(deletionMarker);
      const isInProfile = profile?.phone === phone;
      if (isInProfile && user.verifiedPhone === phone) {
        return;
      }
      writeUserChanges(context, transaction, state, {
        verifiedPhone: phone,
        phoneVerification: {
          verifiedAt: context.getNow(),
          previousPhone: profile?.phone ?? null,
          settingsHash: isInProfile ? hashSettings(profile) : null,
        },
      });
    },
  );
}

/** Returns the changes to `users/{uid}` that `profile` calls for. */
async function reconcileVerification(
  {auth, firestore, getNow}: ServerContext,
  transaction: Transaction,
  user: AccountState['user'],
  profile: Profile,
): Promise<MessagingUserDocument> {
  const {verifiedPhone} = user;
  if (verifiedPhone === null) {
    return {};
  }
  const phoneVerification = user.phoneVerification
    ? {...user.phoneVerification, settingsHash: hashSettings(profile)}
    : null;
  if (profile.phone === verifiedPhone) {
    return {phoneVerification};
  }

  switch (classifyPhoneMismatch(profile, user.phoneVerification, getNow())) {
    case 'pendingSync':
      return {};
    case 'staleOverwrite': {
      const sequence = (user.sequence ?? 0) + 1;
      const restored: SyncRecord = {
        type: 'profile',
        data: {
          ...profile,
          phone: verifiedPhone,
          updatedAt: profile.updatedAt + 1,
        },
      };
      transaction.set(
        getProfileReference(firestore, profile.id),
        buildRecordDocument(restored, sequence, getNow()),
      );
      return {phoneVerification, sequence};
    }
    case 'userChange':
      // Before the commit, so that a repeated push still sees the number to unlink.
      await unlinkAuthPhone(auth, profile.id, verifiedPhone);
      return {verifiedPhone: null, phoneVerification: null};
  }
}

/** Updates the verification and the digest schedule from the stored profile. Idempotent. */
export async function applyProfileWrite(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await runAccountTransaction(
    context.firestore,
    userId,
    async (transaction, state) => {
      const {deletionMarker, profile, user} = state;
      if (deletionMarker.exists || profile === null) {
        return;
      }
      const changes = await reconcileVerification(
        context,
        transaction,
        user,
        profile,
      );
      writeUserChanges(context, transaction, state, changes);
    },
  );
}
