import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faUser} from '@fortawesome/free-solid-svg-icons/faUser';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {useSession} from '../../lib/Hooks/useSession';
import {PhoneSheet} from '../Account/PhoneSheet';
import {ListRow} from '../Common/ListRow';
import {NameSheet} from './NameSheet';
import {PhoneRow} from './PhoneRow';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

export function AccountSection(): ReactElement {
  const {user} = useSession();
  const {displayName} = useProfile();
  const {t} = useLocalizer();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);

  return (
    <SettingsSection title={t('settings.section.account')}>
      <SettingRow
        icon={faUser}
        title={t('account.name.label')}
        value={displayName}
        onPress={() => setIsNameSheetOpen(true)}
      />
      {user.email !== null && (
        <ListRow
          icon={faEnvelope}
          tone="primary"
          title={t('account.email.label')}
          subtitle={user.email}
        />
      )}
      <PhoneRow onPress={() => setIsPhoneSheetOpen(true)} />
      {isNameSheetOpen && (
        <NameSheet onClose={() => setIsNameSheetOpen(false)} />
      )}
      {isPhoneSheetOpen && (
        <PhoneSheet onClose={() => setIsPhoneSheetOpen(false)} />
      )}
    </SettingsSection>
  );
}
