import type {Language} from '../../../lib/Domain/profile';

/** Below the app's 10 s timeout, so that a failed send reaches the user as an error. */
export const SEND_TIMEOUT_MS = 8000;

export interface OutgoingMessage {
  /** E.164. */
  phone: string;
  language: Language;
  text: string;
  button: {label: string; url: string} | null;
}

export interface SendReceipt {
  providerMessageId: string;
}

export interface MessageSender {
  /** Resolves once the provider has accepted the message; rejects otherwise. */
  sendMessage(message: OutgoingMessage): Promise<SendReceipt>;
}
