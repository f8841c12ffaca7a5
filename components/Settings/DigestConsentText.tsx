import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {AppText} from '../Common/AppText';

/** What the user agrees to, under the consent control. Never truncated. */
export function DigestConsentText(): ReactElement {
  const {t} = useLocalizer();
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {t('settings.digest.consentDetails')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: {paddingBottom: 12},
});
