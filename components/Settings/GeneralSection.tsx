import {faEarthAsia} from '@fortawesome/free-solid-svg-icons/faEarthAsia';
import {faLanguage} from '@fortawesome/free-solid-svg-icons/faLanguage';
import type {ReactElement} from 'react';
import {listTimezones} from '../../lib/Domain/Account/timezones';
import {LANGUAGES} from '../../lib/Domain/profile';
import {getTimezoneLabel} from '../../lib/Helpers/timezoneLabel';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {useSaveProfile} from '../../lib/Hooks/useSaveProfile';
import {getTranslator} from '../../locales';
import {OptionRow} from './OptionRow';
import {SettingsSection} from './SettingsSection';
import {WeddingSwitch} from './WeddingSwitch';

export function GeneralSection(): ReactElement {
  const {clock, deviceLocale} = useDependencies();
  const {t} = useLocalizer();
  const profile = useProfile();
  const saveProfile = useSaveProfile();

  return (
    <SettingsSection title={t('settings.section.general')}>
      <WeddingSwitch
        description={t('settings.wedding.description')}
        isOn={profile.weddingEnabled}
        onChange={weddingEnabled => saveProfile({weddingEnabled})}
      />
      <OptionRow
        icon={faLanguage}
        title={t('settings.language.label')}
        value={profile.language}
        listValues={() => LANGUAGES}
        getLabel={language => getTranslator(language)('settings.language.name')}
        onChange={language => saveProfile({language})}
      />
      <OptionRow
        icon={faEarthAsia}
        title={t('settings.timezone.label')}
        value={profile.timezone}
        listValues={() =>
          listTimezones(profile.timezone, deviceLocale.timezone)
        }
        getLabel={timezone => getTimezoneLabel(timezone, clock.getNow(), t)}
        onChange={timezone => saveProfile({timezone})}
      />
    </SettingsSection>
  );
}
