import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {faWifi} from '@fortawesome/free-solid-svg-icons/faWifi';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {RestoreProgress} from '../components/Account/RestoreProgress';
import {SignOutButton} from '../components/Account/SignOutButton';
import {Button} from '../components/Common/Button';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {ScrollBody} from '../components/Common/ScrollBody';
import {useIsOnline} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useSession} from '../lib/Hooks/useSession';
import type {SyncState} from '../lib/Services/Sync/syncService';
import {layout} from '../styles/layout';

const ICON_BY_PHASE = {
  loading: faCloudArrowDown,
  offline: faWifi,
  failed: faTriangleExclamation,
};

function getRestorePhase(
  {isSyncing, hasFailed}: SyncState,
  isOnline: boolean,
): keyof typeof ICON_BY_PHASE {
  if (isSyncing || !hasFailed) {
    return 'loading';
  }
  return isOnline ? 'failed' : 'offline';
}

export function RestoreScreen(): ReactElement {
  const {sync} = useSession();
  const {t} = useLocalizer();
  const syncState = useStore(sync.state);
  const phase = getRestorePhase(syncState, useIsOnline());

  return (
    <Screen>
      <ScrollBody contentContainerStyle={layout.centeredContent}>
        <EmptyState
          icon={ICON_BY_PHASE[phase]}
          tone={phase === 'loading' ? 'primary' : 'warning'}
          title={t(`account.restore.${phase}.title`)}
          message={t(`account.restore.${phase}.message`)}>
          {phase === 'loading' ? (
            <RestoreProgress progress={syncState.pullProgress} />
          ) : (
            <Button label={t('common.retry')} onPress={sync.syncNow} />
          )}
          <SignOutButton variant="text" />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
