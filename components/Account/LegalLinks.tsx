import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS} from '../../locales/legal';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {LinkButton, LinkRow} from './LinkRow';

export function LegalLinks(): ReactElement {
  const navigation = useNavigation();
  const {t, language} = useLocalizer();
  return (
    <View style={styles.container}>
      <AppText
        variant="caption"
        color="secondaryText"
        style={layout.centeredText}>
        {t('account.legalNotice')}
      </AppText>
      <LinkRow>
        {LEGAL_DOCUMENT_NAMES.map(document => (
          <LinkButton
            key={document}
            label={LEGAL_DOCUMENTS[document][language].title}
            onPress={() => navigation.navigate('Legal', {document})}
          />
        ))}
      </LinkRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: 'auto'},
});
