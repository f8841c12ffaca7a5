import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {hasPendingImport} from '../../lib/Domain/Notice/importState';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSession} from '../../lib/Hooks/useSession';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

/** Work in progress that the agenda does not show: a restore, a rejected record, an import. */
export function HomeNotices(): ReactElement {
  const navigation = useNavigation();
  const {imports, sync} = useSession();
  const {t} = useLocalizer();
  const isImportPending = useStore(imports.state, hasPendingImport);
  const pullProgress = useStore(sync.state, state => state.pullProgress);
  const hasRejections = useStore(
    sync.state,
    state => state.rejections.length > 0,
  );
  return (
    <>
      {pullProgress && (
        <Banner tone="primary" message={t('home.restoring', pullProgress)} />
      )}
      {hasRejections && (
        <Banner tone="warning" message={t('home.syncRejected')} />
      )}
      {isImportPending && (
        <Banner tone="primary" message={t('home.pendingImport')}>
          <Button
            isCompact
            variant="outline"
            label={t('home.openImport')}
            onPress={() => navigation.navigate('NoticeImport')}
          />
        </Banner>
      )}
    </>
  );
}
