import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {getZonedDate, getZonedTime} from '../../lib/Domain/dates';
import {useIsOnline} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile, useRecordState} from '../../lib/Hooks/useRecords';
import {useSession} from '../../lib/Hooks/useSession';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {ListRow} from '../Common/ListRow';
import {RejectionBanner} from './RejectionBanner';

export function SyncRow(): ReactElement {
  const {sync} = useSession();
  const {t, formatDate, formatTime} = useLocalizer();
  const {timezone} = useProfile();
  const isOnline = useIsOnline();
  const dirtyCount = useRecordState(state => state.dirtyRecords.size);
  const {isSyncing, hasFailed, lastSyncedAt, rejections} = useStore(sync.state);

  return (
    <>
      <ListRow
        icon={faCloud}
        tone={dirtyCount > 0 || hasFailed ? 'warning' : 'success'}
        title={
          dirtyCount > 0
            ? t('settings.sync.pending', {count: dirtyCount})
            : t('settings.sync.nonePending')
        }
        subtitle={
          lastSyncedAt === null
            ? t('settings.sync.never')
            : t('settings.sync.last', {
                date: formatDate(getZonedDate(lastSyncedAt, timezone)),
                time: formatTime(getZonedTime(lastSyncedAt, timezone)),
              })
        }
      />
      <View style={styles.details}>
        {!isOnline && <Banner tone="neutral" message={t('common.offline')} />}
        {isOnline && hasFailed && (
          <Banner tone="warning" message={t('common.syncFailed')} />
        )}
        {rejections.length > 0 && <RejectionBanner rejections={rejections} />}
        <Button
          isCompact
          variant="outline"
          icon={faArrowsRotate}
          label={t('settings.sync.now')}
          isDisabled={!isOnline}
          isLoading={isSyncing}
          onPress={sync.syncNow}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  details: {gap: 8, paddingBottom: 8},
});
