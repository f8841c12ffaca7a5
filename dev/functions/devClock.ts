import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {ServerContext} from '../../functions/src/shared/serverContext';

// The emulator runs each function in its own process, so the offset is kept in Firestore.
const CLOCK_PATH = 'devSettings/clock';

export async function setClockOffset(offsetMs: number): Promise<void> {
  await getFirestore().doc(CLOCK_PATH).set({offsetMs});
}

export async function loadDevContext(): Promise<ServerContext> {
  const firestore = getFirestore();
  const clock = await firestore.doc(CLOCK_PATH).get();
  const offsetMs: number = clock.get('offsetMs') ?? 0;
  return {auth: getAuth(), firestore, getNow: () => Date.now() + offsetMs};
}
