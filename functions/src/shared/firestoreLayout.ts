import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {AccountStatus} from '../../../lib/Domain/accountStatus';
import type {Timestamp} from '../../../lib/Domain/dates';
import type {SyncRecord} from '../../../lib/Domain/records';

/** `users/{uid}`. Each feature merges its own fields, so any of them can be absent. */
export interface UserDocument extends Partial<AccountStatus> {
  sequence?: number;
  purgedSequence?: number;
  recordCount?: number;
  /** The size of the largest record ever stored; it bounds the size of a page. */
  largestRecordByteCount?: number;
  /** When `sendDigest` next has work for this user; `null` when it has none. */
  nextDigestAt?: Timestamp | null;
}

/** `users/{uid}/records/{recordKey}`. */
export interface RecordDocument {
  /** The serialised `SyncRecord`. One string field encodes faster than a nested map. */
  json: string;
  sequence: number;
  /** True while the record can produce an unfinished agenda item. */
  isOpen: boolean;
  /** Server time after which a soft-deleted record is purged. */
  purgeAt: Timestamp | null;
}

export const RECORDS_COLLECTION_ID = 'records';

export function getUsersCollection(
  firestore: Firestore,
): CollectionReference<UserDocument> {
  return firestore.collection('users');
}

export function getUserReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<UserDocument> {
  return getUsersCollection(firestore).doc(userId);
}

export function getRecordsCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<RecordDocument> {
  return getUserReference(firestore, userId).collection(
    RECORDS_COLLECTION_ID,
  ) as CollectionReference<RecordDocument>;
}

export function getDeletionMarkersCollection(
  firestore: Firestore,
): CollectionReference {
  return firestore.collection('deletedUsers');
}

/** Exists from the start of an account's deletion until its ID tokens have expired. */
export function getDeletionMarkerReference(
  firestore: Firestore,
  userId: string,
): DocumentReference {
  return getDeletionMarkersCollection(firestore).doc(userId);
}

export function parseRecordDocument(document: RecordDocument): SyncRecord {
  return JSON.parse(document.json);
}
