import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  getDeletionMarkerReference,
  getRecordsCollection,
  getUserReference,
} from '../shared/firestoreLayout';
import type {RecordDocument} from '../shared/firestoreLayout';
import {assertAccountNotDeleted} from '../shared/requestGuards';
import {NEW_SYNC_USER} from './syncRepository';
import type {SyncRepository, SyncTransaction} from './syncRepository';

async function openSyncTransaction(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<SyncTransaction> {
  const userReference = getUserReference(firestore, userId);
  const records = getRecordsCollection(firestore, userId);
  const [deletionMarker, userSnapshot] = await transaction.getAll(
    getDeletionMarkerReference(firestore, userId),
    userReference,
  );
  assertAccountNotDeleted(deletionMarker);

  return {
    user: {...NEW_SYNC_USER, ...userSnapshot.data()},
    async getRecords(keys) {
      const references = keys.map(key => records.doc(key));
      // `getAll` throws when it receives no reference.
      const snapshots =
        keys.length > 0 ? await transaction.getAll(...references) : [];
      const documents = new Map<string, RecordDocument>();
      for (const snapshot of snapshots) {
        const document = snapshot.data();
        if (document) {
          documents.set(snapshot.id, document);
        }
      }
      return documents;
    },
    async listRecordsAfter(sequence, limit) {
      const {docs} = await transaction.get(
        records
          .where('sequence', '>', sequence)
          .orderBy('sequence')
          .limit(limit),
      );
      return docs.map(snapshot => snapshot.data());
    },
    async countRecordsAfter(sequence) {
      const aggregate = await transaction.get(
        records.where('sequence', '>', sequence).count(),
      );
      return aggregate.data().count;
    },
    async listDeletedKeys() {
      const {docs} = await transaction.get(
        records.where('purgeAt', '!=', null).select(),
      );
      return docs.map(snapshot => snapshot.id);
    },
    async listExpiredRecords(now, limit) {
      const {docs} = await transaction.get(
        records.where('purgeAt', '<=', now).select('sequence').limit(limit),
      );
      return docs.map(snapshot => ({
        key: snapshot.id,
        sequence: snapshot.get('sequence'),
      }));
    },
    setRecord: (key, document) => transaction.set(records.doc(key), document),
    deleteRecord: key => transaction.delete(records.doc(key)),
    updateUser: fields => transaction.set(userReference, fields, {merge: true}),
  };
}

export function createFirestoreSyncRepository(
  firestore: Firestore,
): SyncRepository {
  return {
    readSnapshot: (userId, task) =>
      firestore.runTransaction(
        transaction =>
          openSyncTransaction(firestore, transaction, userId).then(task),
        {readOnly: true},
      ),
    runTransaction: (userId, task) =>
      firestore.runTransaction(transaction =>
        openSyncTransaction(firestore, transaction, userId).then(task),
      ),
  };
}
