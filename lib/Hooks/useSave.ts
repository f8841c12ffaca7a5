import {useCallback} from 'react';
import {useDependencies} from './useAppServices';
import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';

/** Resolves with whether `write` succeeded. */
type Save = (write: Promise<unknown>) => Promise<boolean>;

/** Returns a function that awaits a storage write and shows its failure. */
export function useSave(): Save {
  const {logger} = useDependencies();
  const {showToast} = useFeedback();
  const {t} = useLocalizer();

  return useCallback<Save>(
    async write => {
      try {
        await write;
        return true;
      } catch (error) {
        logger.logError('Failed to write to storage', error);
        showToast({message: t('common.saveFailed'), isError: true});
        return false;
      }
    },
    [logger, showToast, t],
  );
}
