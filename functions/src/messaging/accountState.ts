import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import {EMPTY_ACCOUNT_STATUS} from '../../../lib/Domain/accountStatus';
import type {AccountStatus} from '../../../lib/Domain/accountStatus';
import type {Profile} from '../../../lib/Domain/profile';
import {
  getDeletionMarkerReference,
  getRecordsCollection,
  getUserReference,
  parseRecordDocument,
} from '../shared/firestoreLayout';
import type {RecordDocument, UserDocument} from '../shared/firestoreLayout';

/** The documents that the digest and its schedule depend on. */
export interface AccountState {
  userReference: DocumentReference<UserDocument>;
  user: UserDocument & AccountStatus;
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
