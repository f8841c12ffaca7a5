import {faFileExcel} from '@fortawesome/free-solid-svg-icons/faFileExcel';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faShieldHalved} from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import {faTrashArrowUp} from '@fortawesome/free-solid-svg-icons/faTrashArrowUp';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {DeleteAccountButton} from '../components/Account/DeleteAccountButton';
import {SignOutButton} from '../components/Account/SignOutButton';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {AccountSection} from '../components/Settings/AccountSection';
import {GeneralSection} from '../components/Settings/GeneralSection';
import {NotificationSection} from '../components/Settings/NotificationSection';
import {ReminderBanner} from '../components/Settings/ReminderBanner';
import {SettingRow} from '../components/Settings/SettingRow';
import {SettingsSection} from '../components/Settings/SettingsSection';
import {SyncRow} from '../components/Settings/SyncRow';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS} from '../locales/legal';
import type {ScreenProps} from '../types/navigation';

const LEGAL_ICONS = {privacy: faShieldHalved, terms: faFileLines};

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t, language} = useLocalizer();
  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollBody>
        <ReminderBanner />
        <AccountSection />
        <NotificationSection />
        <GeneralSection />
        <SettingsSection title={t('settings.section.data')}>
          <SyncRow />
          <SettingRow
            icon={faFileExcel}
            title={t('settings.export')}
            onPress={() => navigation.navigate('Export')}
          />
          <SettingRow
            icon={faTrashArrowUp}
            title={t('settings.deleted.title')}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.section.legal')}>
          {LEGAL_DOCUMENT_NAMES.map(document => (
            <SettingRow
              key={document}
              icon={LEGAL_ICONS[document]}
              title={LEGAL_DOCUMENTS[document][language].title}
              onPress={() => navigation.navigate('Legal', {document})}
            />
          ))}
        </SettingsSection>
        <View style={styles.accountActions}>
          <SignOutButton variant="outline" />
          <DeleteAccountButton />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accountActions: {gap: 12, paddingTop: 24},
});
