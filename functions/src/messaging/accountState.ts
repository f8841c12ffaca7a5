import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {EMPTY_ACCOUNT_STATUS} from '../../../lib/Domain/accountStatus';
import type {AccountStatus} from '../../../lib/Domain/accountStatus';
import type {Timestamp} from '../../../lib/Domain/dates';
import type {Profile} from '../../../lib/Domain/profile';
import {
  getDeletionMarkerReference,
  getRecordsCollection,
  getUserReference,
  parseRecordDocument,
} from '../shared/firestoreLayout';
import type {RecordDocument, UserDocument} from '../shared/firestoreLayout';

export interface PhoneVerification {
  verifiedAt: Timestamp;
  /** The profile's number before the verification. */
  previousPhone: string | null;
  /** Of the last profile that held the verified number; `null` until one arrives. */
  settingsHash: string | null;
}

export interface MessagingUserDocument extends UserDocument {
  phoneVerification?: PhoneVerification | null;
}

/** What verification and the digest decide on. */
export interface AccountState {
  userReference: DocumentReference<MessagingUserDocument>;
  user: MessagingUserDocument & AccountStatus;
  profile: Profile | null;
  deletionMarker: DocumentSnapshot;
}

export function getProfileReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<RecordDocument> {
  return getRecordsCollection(firestore, userId).doc(`profile:${userId}`);
}

async function readAccountState(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<AccountState> {
  const userReference = getUserReference(firestore, userId);
  const references: DocumentReference[] = [
    getDeletionMarkerReference(firestore, userId),
    userReference,
    getProfileReference(firestore, userId),
  ];
  const [deletionMarker, userSnapshot, profileSnapshot] =
    await transaction.getAll(...references);
  const record = profileSnapshot.exists
    ? parseRecordDocument(profileSnapshot.data() as RecordDocument)
    : null;
  return {
    userReference,
    user: {...EMPTY_ACCOUNT_STATUS, ...userSnapshot.data()},
    profile: record?.type === 'profile' ? record.data : null,
    deletionMarker,
  };
}

export function runAccountTransaction<Result>(
  firestore: Firestore,
  userId: string,
  task: (transaction: Transaction, state: AccountState) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async transaction =>
    task(transaction, await readAccountState(firestore, transaction, userId)),
  );
}
