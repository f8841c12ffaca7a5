import {useState} from 'react';
import {useDependencies} from './useAppServices';
import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';
import {useSession} from './useSession';
import {useSyncWithTimeout} from './useSyncWithTimeout';

interface SignOut {
  isSyncing: boolean;
  /** Uploads pending changes, asks for confirmation, then signs out. */
  requestSignOut(): Promise<void>;
}

export function useSignOut(): SignOut {
  const {auth, logger} = useDependencies();
  const {records} = useSession();
  const {askConfirmation, showToast} = useFeedback();
  const {t} = useLocalizer();
  const syncWithTimeout = useSyncWithTimeout();
  const [isSyncing, setIsSyncing] = useState(false);

  function countDirtyRecords(): number {
    return records.state.getState().dirtyRecords.size;
  }

  async function requestSignOut(): Promise<void> {
    if (countDirtyRecords() > 0) {
      setIsSyncing(true);
      await syncWithTimeout();
      setIsSyncing(false);
    }
    const dirtyCount = countDirtyRecords();
    const isConfirmed = await askConfirmation({
      title: t('account.signOut.title'),
      message:
        dirtyCount > 0
          ? t('account.signOut.unsynced', {count: dirtyCount})
          : t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
    });
    if (isConfirmed) {
      await auth.signOut().catch(error => {
        logger.logError('Failed to sign out', error);
        showToast({message: t('account.signOut.failed'), isError: true});
      });
    }
  }

  return {isSyncing, requestSignOut};
}
