import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {Screen} from '../Common/Screen';

export function LoadingView(): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  return (
    <Screen>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        size="large"
        style={layout.fill}
      />
    </Screen>
  );
}
