import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {getDigestSubscription} from '../../lib/Domain/Account/digestSubscription';
import {MAX_REMINDER_LEAD_DAYS} from '../../lib/Domain/limits';
import {REMINDER_TIME} from '../../lib/Domain/reminderPlan';
import {useAccountStatus} from '../../lib/Hooks/useAccountStatus';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {useSaveProfile} from '../../lib/Hooks/useSaveProfile';
import {OptionRow} from './OptionRow';
import {SettingRow} from './SettingRow';
import {SettingsSection} from './SettingsSection';

function listLeadDays(): number[] {
  return Array.from({length: MAX_REMINDER_LEAD_DAYS + 1}, (_, index) => index);
}

export function NotificationSection(): ReactElement {
  const navigation = useNavigation();
  const {t, formatTime} = useLocalizer();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const subscription = getDigestSubscription(profile, useAccountStatus());

  function getLeadLabel(dayCount: number): string {
    const time = formatTime(REMINDER_TIME);
    return dayCount === 0
      ? t('settings.reminder.sameDay', {time})
      : t('settings.reminder.daysBefore', {count: dayCount, time});
  }

  return (
    <SettingsSection title={t('settings.section.notifications')}>
      <OptionRow
        icon={faBell}
        title={t('settings.reminder.label')}
        value={profile.reminderLeadDays}
        listValues={listLeadDays}
        getLabel={getLeadLabel}
        onChange={reminderLeadDays => saveProfile({reminderLeadDays})}
      />
      <SettingRow
        icon={faComment}
        title={t('settings.digest.title')}
        value={t(`settings.digest.subscription.${subscription}`, {
          time: formatTime(profile.summaryTime),
        })}
        onPress={() => navigation.navigate('MorningMessage')}
      />
    </SettingsSection>
  );
}
