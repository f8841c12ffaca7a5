import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useFeedback} from '../../lib/Hooks/useFeedback';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSession} from '../../lib/Hooks/useSession';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';

/** Says why no reminders are scheduled. */
export function ReminderBanner(): ReactElement | null {
  const {logger, notifications} = useDependencies();
  const {reminders} = useSession();
  const {showToast} = useFeedback();
  const {t} = useLocalizer();
  const {permission, hasFailed} = useStore(reminders.state);

  function openSystemSettings(): void {
    notifications.openSystemSettings().catch(error => {
      logger.logError('Failed to open the system settings', error);
      showToast({message: t('settings.reminder.openFailed'), isError: true});
    });
  }

  if (permission !== 'denied' && !hasFailed) {
    return null;
  }
  const {message, ...action} =
    permission === 'denied'
      ? {
          message: t('settings.reminder.denied'),
          label: t('settings.reminder.openSystemSettings'),
          onPress: openSystemSettings,
        }
      : {
          message: t('settings.reminder.failed'),
          label: t('common.retry'),
          onPress: reminders.reschedule,
        };
  return (
    <Banner tone="warning" message={message}>
      <Button isCompact variant="outline" {...action} />
    </Banner>
  );
}
