import {faFileExcel} from '@fortawesome/free-solid-svg-icons/faFileExcel';
import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import type {ExportState} from '../../lib/Hooks/useExport';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {ProgressBar} from '../Common/ProgressBar';

interface ExportActionsProps {
  state: ExportState;
  onGenerate(): void;
  onCancel(): void;
}

export function ExportActions({
  state,
  onGenerate,
  onCancel,
}: ExportActionsProps): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  if (state.status === 'writing') {
    return (
      <>
        <ProgressBar
          label={t('exporting.writing')}
          percent={Math.round(state.progress * 100)}
          color="primary"
        />
        <View style={layout.row}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText aria-live="polite" style={layout.fill}>
            {t('exporting.writing')}
          </AppText>
          <Button
            isCompact
            variant="outline"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        </View>
      </>
    );
  }
  return (
    <>
      {state.status === 'failed' && (
        <Banner tone="danger" message={t(`exporting.failure.${state.step}`)} />
      )}
      <Button
        icon={faFileExcel}
        label={t('exporting.generate')}
        onPress={onGenerate}
      />
    </>
  );
}
