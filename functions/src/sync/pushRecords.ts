import isEqual from 'fast-deep-equal';
import type {Timestamp} from '../../../lib/Domain/dates';
import {getRecordKey} from '../../../lib/Domain/records';
import type {SyncRecord} from '../../../lib/Domain/records';
import {
  countJsonBytes,
  MAX_USER_RECORD_COUNT,
} from '../../../lib/Domain/Sync/limits';
import {mergeRecords} from '../../../lib/Domain/Sync/mergeRecords';
import type {SyncPushResponse} from '../../../lib/Domain/Sync/protocol';
import {findRecordViolation} from '../../../lib/Domain/Sync/recordChecks';
import {parseRecordDocument} from '../shared/firestoreLayout';
import {buildRecordDocument} from './recordDocument';
import type {SyncRepository, SyncTransaction} from './syncRepository';

export type ProfileWriteListener = (userId: string) => Promise<void>;

interface PushContext {
  repository: SyncRepository;
  getNow(): Timestamp;
  onProfileWrite: ProfileWriteListener;
}

interface Candidate {
  index: number;
  key: string;
  record: SyncRecord;
}

type Rejections = SyncPushResponse['rejections'];

function findIdentityViolation(
  record: SyncRecord,
  userId: string,
  earlierCandidates: Candidate[],
): string | null {
  const [fieldName, ownerId] =
    record.type === 'profile'
      ? ['id', record.data.id]
      : ['userId', record.data.userId];
  if (ownerId !== userId) {
    return `data.${fieldName} must be the caller's uid`;
  }
  const key = getRecordKey(record);
  return earlierCandidates.some(candidate => candidate.key === key)
    ? `${key} must appear at most once in a push`
    : null;
}

function validateRecords(
  values: unknown[],
  userId: string,
): {candidates: Candidate[]; rejections: Rejections} {
  const candidates: Candidate[] = [];
  const rejections: Rejections = [];
  values.forEach((value, index) => {
    const record = value as SyncRecord;
    const reason =
      findRecordViolation(value) ??
      findIdentityViolation(record, userId, candidates);
    if (reason === null) {
      candidates.push({index, key: getRecordKey(record), record});
    } else {
      rejections.push({index, reason});
    }
  });
  return {candidates, rejections};
}

function findCapacityViolation(recordCount: number): string | null {
  return recordCount >= MAX_USER_RECORD_COUNT
    ? `an account must have at most ${MAX_USER_RECORD_COUNT} records`
    : null;
}

async function storeWinners(
  transaction: SyncTransaction,
  candidates: Candidate[],
  now: Timestamp,
): Promise<SyncPushResponse> {
  const documents = await transaction.getRecords(
    candidates.map(({key}) => key),
  );
  const previousSequence = transaction.user.sequence;
  let {sequence, recordCount, largestRecordByteCount} = transaction.user;
  const records: SyncRecord[] = [];
  const rejections: Rejections = [];

  for (const {index, key, record} of candidates) {
    const document = documents.get(key);
    const stored = document ? parseRecordDocument(document) : null;
    const winner = stored ? mergeRecords(stored, record) : record;
    // Two valid copies can merge into a record that exceeds a limit.
    const reason = stored
      ? findRecordViolation(winner)
      : findCapacityViolation(recordCount);
    if (reason !== null) {
      rejections.push({index, reason});
      continue;
    }

    if (!isEqual(winner, record)) {
      records.push(winner);
    }
    if (!isEqual(winner, stored)) {
      sequence += 1;
      recordCount += stored ? 0 : 1;
      largestRecordByteCount = Math.max(
        largestRecordByteCount,
        countJsonBytes(winner),
      );
      transaction.setRecord(key, buildRecordDocument(winner, sequence, now));
    }
  }

  if (sequence > previousSequence) {
    transaction.updateUser({sequence, recordCount, largestRecordByteCount});
  }
  return {records, rejections, previousSequence, sequence};
}

/** Merges `values` into the user's records in one transaction. Repeating a push writes nothing. */
export async function pushRecords(
  {repository, getNow, onProfileWrite}: PushContext,
  userId: string,
  values: unknown[],
): Promise<SyncPushResponse> {
  const {candidates, rejections} = validateRecords(values, userId);
  const response = await repository.runTransaction(userId, transaction =>
    storeWinners(transaction, candidates, getNow()),
  );
  // Also called for an unchanged profile: the push may be the retry of a failed call.
  if (candidates.some(({record}) => record.type === 'profile')) {
    await onProfileWrite(userId);
  }
  return {...response, rejections: [...rejections, ...response.rejections]};
}
