import type {Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type {Timestamp} from '../../../lib/Domain/dates';
import {runAccountTransaction} from '../messaging/accountState';
import type {MessageSender, SendReceipt} from '../messaging/messageSender';
import {getUsersCollection} from '../shared/firestoreLayout';
import type {ServerContext} from '../shared/serverContext';
import {claimDigest, MAX_DIGEST_ATTEMPT_COUNT} from './claimDigest';
import {closeDigest} from './digestDocuments';
import type {DailyDigest, FinalSentState} from './digestDocuments';

export interface DigestRunOptions {
  pageSize: number;
  concurrency: number;
}

export const DIGEST_RUN_OPTIONS: DigestRunOptions = {
  pageSize: 500,
  concurrency: 50,
};

export interface DigestRunSummary {
  sentCount: number;
  skippedCount: number;
  failedCount: number;
}

async function recordResult(
  firestore: Firestore,
  digest: DailyDigest,
  sentState: FinalSentState,
): Promise<void> {
  await runAccountTransaction(
    firestore,
    digest.userId,
    async (transaction, state) => {
      if (!state.deletionMarker.exists) {
        closeDigest(transaction, state, digest, sentState);
      }
    },
  );
}

/** Returns `false` when there was nothing to send, and rejects when the send fails. */
async function sendUserDigest(
  context: ServerContext,
  getSender: () => MessageSender,
  userId: string,
): Promise<boolean> {
  const claim = await claimDigest(context, userId);
  if (claim === null) {
    return false;
  }

  let receipt: SendReceipt;
  try {
    receipt = await getSender().sendMessage(claim.message);
  } catch (error) {
    if (claim.digest.attemptCount >= MAX_DIGEST_ATTEMPT_COUNT) {
      await recordResult(context.firestore, claim.digest, 'failed');
    }
    throw error;
  }
  await recordResult(context.firestore, {...claim.digest, ...receipt}, 'sent');
  return true;
}

async function* listDueUserIdPages(
  firestore: Firestore,
  now: Timestamp,
  pageSize: number,
): AsyncGenerator<string[]> {
  const query = getUsersCollection(firestore)
    .where('nextDigestAt', '<=', now)
    .orderBy('nextDigestAt')
    .select('nextDigestAt')
    .limit(pageSize);

  let {docs} = await query.get();
  yield docs.map(document => document.id);
  while (docs.length === pageSize) {
    // The cursor moves past a user whose claim failed and who is therefore still due.
    ({docs} = await query.startAfter(docs[pageSize - 1]).get());
    yield docs.map(document => document.id);
  }
}

/** Calls `getSender` only for a message, so that an idle run needs no sender settings. */
export async function sendDigests(
  context: ServerContext,
  getSender: () => MessageSender,
  {pageSize, concurrency}: DigestRunOptions = DIGEST_RUN_OPTIONS,
): Promise<DigestRunSummary> {
  const summary = {sentCount: 0, skippedCount: 0, failedCount: 0};

  async function processUser(userId: string): Promise<void> {
    try {
      const isSent = await sendUserDigest(context, getSender, userId);
      summary[isSent ? 'sentCount' : 'skippedCount'] += 1;
    } catch (error) {
      summary.failedCount += 1;
      logger.error(`The digest for userId ${userId} failed`, error);
    }
  }

  const pages = listDueUserIdPages(
    context.firestore,
    context.getNow(),
    pageSize,
  );
  for await (const userIds of pages) {
    await pMap(userIds, processUser, {concurrency});
  }
  return summary;
}
