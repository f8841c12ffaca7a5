import {type} from 'arktype';
import {syncRecordSchema} from '../records';
import type {SyncRecord} from '../records';
import {
  countJsonBytes,
  MAX_RECORD_BYTE_COUNT,
  MAX_REJECTION_REASON_LENGTH,
} from './limits';

// The union's own error message also lists the branches of the other record types.
const SCHEMAS_BY_RECORD_TYPE = new Map<unknown, (value: unknown) => unknown>(
  ['profile', 'campaign', 'weddingItem'].map(recordType => [
    recordType,
    syncRecordSchema.extract({type: type.unit(recordType)}),
  ]),
);

export function isSoftDeleted(record: SyncRecord): boolean {
  return record.type !== 'profile' && record.data.deletedAt !== null;
}

export function findSizeViolation(byteCount: number): string | null {
  return byteCount > MAX_RECORD_BYTE_COUNT
    ? `record must be at most ${MAX_RECORD_BYTE_COUNT} bytes, received ${byteCount}`
    : null;
}

/** Returns the reason why `value` cannot be stored, or `null` for a valid `SyncRecord`. */
export function findRecordViolation(value: unknown): string | null {
  const sizeViolation = findSizeViolation(countJsonBytes(value));
  if (sizeViolation !== null) {
    return sizeViolation;
  }
  const recordType = (value as {type?: unknown} | null)?.type;
  const schema = SCHEMAS_BY_RECORD_TYPE.get(recordType) ?? syncRecordSchema;
  const result = schema(value);
  return result instanceof type.errors
    ? result.summary.slice(0, MAX_REJECTION_REASON_LENGTH)
    : null;
}
