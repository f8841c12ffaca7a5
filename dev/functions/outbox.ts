import {FieldValue, getFirestore} from 'firebase-admin/firestore';
import type {MessageSender} from '../../functions/src/messaging/messageSender';
import {loadDevContext} from './devClock';
import type {OutboxMessage} from './devProtocol';

const OUTBOX_PATH = 'devOutbox';
const MAX_LISTED_MESSAGE_COUNT = 100;

/** Stores and prints each message instead of delivering it. */
export function createOutboxSender(kind: OutboxMessage['kind']): MessageSender {
  return {
    async sendMessage({phone, text, button}) {
      const {firestore, getNow} = await loadDevContext();
      const reference = firestore.collection(OUTBOX_PATH).doc();
      const message: OutboxMessage = {
        id: reference.id,
        kind,
        phone,
        text,
        url: button?.url ?? null,
        sentAt: getNow(),
      };
      // `sentAt` cannot order the messages, because the clock can be set back.
      await reference.set({message, storedAt: FieldValue.serverTimestamp()});
      console.log(`Outbox: ${kind} for ${phone}\n${text}`);
      return {providerMessageId: reference.id};
    },
  };
}

export async function listOutboxMessages(): Promise<OutboxMessage[]> {
  const snapshot = await getFirestore()
    .collection(OUTBOX_PATH)
    .orderBy('storedAt', 'desc')
    .limit(MAX_LISTED_MESSAGE_COUNT)
    .get();
  return snapshot.docs.map(document => document.get('message'));
}
