import type {Timestamp} from '../../lib/Domain/dates';

export interface OutboxMessage {
  id: string;
  kind: 'phoneCode' | 'digest';
  /** E.164. */
  phone: string;
  text: string;
  /** The link that the message's button opens. */
  url: string | null;
  /** By the server's clock, offset included. */
  sentAt: Timestamp;
}

export interface DevListOutboxResponse {
  /** Newest first. */
  messages: OutboxMessage[];
}

export interface DevSetClockRequest {
  /** The server's time becomes `Date.now() + offsetMs`; 0 resets it. */
  offsetMs: number;
}

export interface DevRunDigestResponse {
  sentCount: number;
  skippedCount: number;
  failedCount: number;
}

/** The callables that only the emulator has. None needs a signed-in user. */
export interface DevCallables {
  devListOutbox(): Promise<DevListOutboxResponse>;
  devSetClock(request: DevSetClockRequest): Promise<void>;
  /** Sends today's digest to each user whose send time has passed and who has not had it. */
  devRunDigest(): Promise<DevRunDigestResponse>;
  devRunPurge(): Promise<void>;
}
