import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {AppIcon} from './AppIcon';

// In a shorter window the stacked logo would push the form's errors out of view.
const MIN_STACKED_WINDOW_HEIGHT = 720;

export function BrandHeader(): ReactElement {
  const {t} = useLocalizer();
  const {height, fontScale} = useWindowDimensions();
  const isStacked = height / fontScale >= MIN_STACKED_WINDOW_HEIGHT;
  return (
    <View style={[styles.header, isStacked && styles.stackedHeader]}>
      <View style={isStacked ? styles.stackedLogo : layout.row}>
        <AppIcon size={isStacked ? 72 : 36} />
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1.4}>
          {t('account.appName')}
        </AppText>
      </View>
      <AppText color="secondaryText" style={layout.centeredText}>
        {t('account.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', gap: 4, paddingTop: 20},
  stackedHeader: {paddingBottom: 12, paddingTop: 36},
  stackedLogo: {alignItems: 'center', gap: 12},
});
