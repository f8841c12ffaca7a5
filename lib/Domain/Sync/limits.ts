export const MAX_PUSH_RECORD_COUNT = 200;
export const MAX_PUSH_BYTE_COUNT = 1_000_000;

/** Firestore limits a document to 1 MiB. */
export const MAX_RECORD_BYTE_COUNT = 500_000;
/** Includes soft-deleted records until they are purged. */
export const MAX_USER_RECORD_COUNT = 20_000;

export const MAX_PAGE_RECORD_COUNT = 400;
/** Firestore limits a transaction to 10 MiB, including the documents that it deletes. */
export const MAX_PAGE_BYTE_COUNT = 8_000_000;

export const MAX_REJECTION_REASON_LENGTH = 300;

// Hermes and Node provide TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** Returns the length of `value` as UTF-8 JSON, the unit of every byte limit. */
export function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}
