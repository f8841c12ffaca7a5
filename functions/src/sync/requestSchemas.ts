import {type} from 'arktype';
import {
  countJsonBytes,
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_RECORD_COUNT,
} from '../../../lib/Domain/Sync/limits';
import {syncCursorSchema} from '../../../lib/Domain/Sync/protocol';

export const pullRequestSchema = type({
  '+': 'reject',
  since: syncCursorSchema.or('null'),
});

/** `pushRecords` validates each record, so that an invalid one is rejected alone. */
export const pushRequestSchema = type({
  '+': 'reject',
  records: type('unknown[]')
    .atMostLength(MAX_PUSH_RECORD_COUNT)
    .narrow((records, context) => {
      const byteCount = records.reduce<number>(
        (total, record) => total + countJsonBytes(record),
        0,
      );
      return (
        byteCount <= MAX_PUSH_BYTE_COUNT ||
        context.reject({
          expected: `at most ${MAX_PUSH_BYTE_COUNT} bytes`,
          actual: String(byteCount),
        })
      );
    }),
});
