import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import type {SyncState} from '../../lib/Services/Sync/syncService';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {ProgressBar} from '../Common/ProgressBar';

interface RestoreProgressProps {
  /** `null` until the first page arrives. */
  progress: SyncState['pullProgress'];
}

export function RestoreProgress({
  progress,
}: RestoreProgressProps): ReactElement {
  const {t, formatNumber} = useLocalizer();
  const {colors} = useTheme();
  return (
    <View style={styles.container}>
      {progress ? (
        <>
          <ProgressBar
            label={t('common.loading')}
            color="primary"
            percent={Math.floor(
              (100 * progress.receivedCount) / progress.totalCount,
            )}
          />
          <AppText
            aria-live="polite"
            variant="label"
            style={layout.centeredText}>
            {t('account.restore.progress', {
              receivedCount: formatNumber(progress.receivedCount),
              totalCount: formatNumber(progress.totalCount),
            })}
          </AppText>
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.primary}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 8, justifyContent: 'center', minHeight: 52},
});
