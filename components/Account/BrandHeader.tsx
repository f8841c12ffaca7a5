import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {AppIcon} from './AppIcon';

export function BrandHeader(): ReactElement {
  const {t} = useLocalizer();
  return (
    <View style={styles.header}>
      <AppIcon size={72} />
      <AppText
        role="heading"
        variant="display"
        maxFontSizeMultiplier={1.4}
        style={styles.name}>
        {t('account.appName')}
      </AppText>
      <AppText color="secondaryText" style={layout.centeredText}>
        {t('account.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', paddingBottom: 12, paddingTop: '10%'},
  name: {marginBottom: 4, marginTop: 12},
});
