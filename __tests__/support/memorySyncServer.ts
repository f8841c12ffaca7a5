import {type} from 'arktype';
import {parseRecordDocument} from '../../functions/src/shared/firestoreLayout';
import {pullRecords} from '../../functions/src/sync/pullRecords';
import {purgeUserRecords} from '../../functions/src/sync/purgeUserRecords';
import {pushRecords} from '../../functions/src/sync/pushRecords';
import {
  pullRequestSchema,
  pushRequestSchema,
} from '../../functions/src/sync/requestSchemas';
import {NEW_SYNC_USER} from '../../functions/src/sync/syncRepository';
import {ServerError} from '../../lib/Domain/serverError';
import {MAX_PAGE_BYTE_COUNT} from '../../lib/Domain/Sync/limits';
import {createTaskQueue} from '../../lib/Services/taskQueue';

function copyThroughJson(value) {
  return JSON.parse(JSON.stringify(value));
}

function parseRequest(schema, request) {
  const result = schema(copyThroughJson(request));
  if (result instanceof type.errors) {
    throw new ServerError('invalidRequest', result.summary);
  }
  return result;
}

function openTransaction(account) {
  const listDocuments = predicate =>
    Array.from(account.documents, ([key, document]) => ({key, ...document}))
      .filter(predicate)
      .sort((left, right) => left.sequence - right.sequence);
  const listAfter = start => listDocuments(({sequence}) => sequence > start);
  const listDeleted = () => listDocuments(({purgeAt}) => purgeAt !== null);

  return {
    user: account.user,
    getRecords: async keys =>
      new Map(
        keys
          .filter(key => account.documents.has(key))
          .map(key => [key, account.documents.get(key)]),
      ),
    listRecordsAfter: async (start, limit) => listAfter(start).slice(0, limit),
    countRecordsAfter: async start => listAfter(start).length,
    listDeletedKeys: async () => listDeleted().map(({key}) => key),
    listExpiredRecords: async (now, limit) =>
      listDeleted()
        .filter(({purgeAt}) => purgeAt <= now)
        .slice(0, limit),
    setRecord: (key, document) => account.documents.set(key, document),
    deleteRecord: key => account.documents.delete(key),
    updateUser(fields) {
      account.user = {...account.user, ...fields};
    },
  };
}

/** The server's sync logic over an in-memory repository. Calls reject with a `ServerError`. */
export function createMemorySyncServer({
  getNow,
  onProfileWrite = async _userId => {},
}) {
  const accounts = new Map();
  const deletedUserIds = new Set();
  const enqueue = createTaskQueue();

  function getAccount(userId) {
    if (!accounts.has(userId)) {
      accounts.set(userId, {user: NEW_SYNC_USER, documents: new Map()});
    }
    return accounts.get(userId);
  }

  function updateUser(userId, fields) {
    openTransaction(getAccount(userId)).updateUser(fields);
  }

  function runTransaction(userId, task) {
    return enqueue(async () => {
      if (deletedUserIds.has(userId)) {
        throw new ServerError('accountDeleted', `${userId} is deleted`);
      }
      return task(openTransaction(getAccount(userId)));
    });
  }

  const repository = {readSnapshot: runTransaction, runTransaction};

  return {
    async syncPull(userId, request) {
      const {since} = parseRequest(pullRequestSchema, request);
      return copyThroughJson(await pullRecords(repository, userId, since));
    },
    async syncPush(userId, request) {
      const {records} = parseRequest(pushRequestSchema, request);
      const context = {repository, getNow, onProfileWrite};
      return copyThroughJson(await pushRecords(context, userId, records));
    },
    async purgeDeletedRecords() {
      for (const userId of Array.from(accounts.keys())) {
        if (!deletedUserIds.has(userId)) {
          await purgeUserRecords(repository, userId, getNow());
        }
      }
    },
    listRecords: userId =>
      Array.from(getAccount(userId).documents.values(), parseRecordDocument),
    setAccountStatus: updateUser,
    setRecordCount: (userId, recordCount) => updateUser(userId, {recordCount}),
    /** Shrinks pages in the way that a large record does. */
    setPageRecordCount: (userId, recordCount) =>
      updateUser(userId, {
        largestRecordByteCount: Math.floor(MAX_PAGE_BYTE_COUNT / recordCount),
      }),
    deleteUser(userId) {
      deletedUserIds.add(userId);
      accounts.delete(userId);
    },
  };
}
