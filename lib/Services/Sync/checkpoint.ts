import {type} from 'arktype';
import type {Logger} from '../../../types/dependencies';
import type {KeyValueStorage} from '../../../types/gateways';
import {EMPTY_ACCOUNT_STATUS} from '../../Domain/accountStatus';
import type {AccountStatus} from '../../Domain/accountStatus';
import {syncCursorSchema} from '../../Domain/Sync/protocol';
import {SYNC_CHECKPOINT_KEY} from '../Records/recordStorage';

const checkpointSchema = type({
  /** `null` makes the next pull a full pull. */
  cursor: syncCursorSchema.or('null'),
  /** Records that were on the device when a full pull began and that no page has contained yet. */
  unconfirmedKeys: 'string[]',
  hasCompletedPull: 'boolean',
  lastSyncedAt: 'number | null',
  account: type('object').as<AccountStatus>(),
});

export type SyncCheckpoint = typeof checkpointSchema.infer;

const EMPTY_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  unconfirmedKeys: [],
  hasCompletedPull: false,
  lastSyncedAt: null,
  account: EMPTY_ACCOUNT_STATUS,
};

/** A missing or corrupt checkpoint causes a full pull. */
export async function loadCheckpoint(
  storage: KeyValueStorage,
  logger: Logger,
): Promise<SyncCheckpoint> {
  const json = await storage.getItem(SYNC_CHECKPOINT_KEY);
  if (json === null) {
    return EMPTY_CHECKPOINT;
  }
  try {
    return checkpointSchema.assert(JSON.parse(json));
  } catch (error) {
    logger.logError('Ignored a corrupt sync checkpoint', error);
    return EMPTY_CHECKPOINT;
  }
}
