import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {Timestamp} from '../../../lib/Domain/dates';

/** What every handler needs besides its own gateways. */
export interface ServerContext {
  auth: Auth;
  firestore: Firestore;
  getNow(): Timestamp;
}
