import {useState} from 'react';
import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';
import {useSession} from './useSession';

interface RefreshProps {
  refreshing: boolean;
  onRefresh(): Promise<void>;
}

/** Returns the list props that run a sync on pull-to-refresh. */
export function usePullToRefresh(): RefreshProps {
  const {sync} = useSession();
  const {showToast} = useFeedback();
  const {t} = useLocalizer();
  const [refreshing, setRefreshing] = useState(false);

  return {
    refreshing,
    async onRefresh() {
      setRefreshing(true);
      await sync.syncNow();
      setRefreshing(false);
      if (sync.state.getState().hasFailed) {
        showToast({message: t('common.syncFailed'), isError: true});
      }
    },
  };
}
