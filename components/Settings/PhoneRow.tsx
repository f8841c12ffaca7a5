import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {ReactElement} from 'react';
import {
  canRemovePhone,
  removePhone,
} from '../../lib/Domain/Account/phoneRemoval';
import {isPhoneVerified} from '../../lib/Domain/accountStatus';
import {formatMobileNumber} from '../../lib/Domain/Input/phone';
import {joinLabels} from '../../lib/Helpers/labels';
import {useAccountStatus} from '../../lib/Hooks/useAccountStatus';
import {useFeedback} from '../../lib/Hooks/useFeedback';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {layout} from '../../styles/layout';
import {IconButton} from '../Common/IconButton';
import {SettingRow} from './SettingRow';

interface PhoneRowProps {
  onPress(): void;
}

export function PhoneRow({onPress}: PhoneRowProps): ReactElement {
  const {editor, user} = useSession();
  const {askConfirmation} = useFeedback();
  const {t} = useLocalizer();
  const profile = useProfile();
  const isVerified = isPhoneVerified(profile, useAccountStatus());
  const save = useSave();

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.phone.removeTitle'),
      message: t('account.phone.removeMessage'),
      confirmLabel: t('account.phone.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await save(editor.updateProfile(removePhone));
    }
  }

  return (
    <SettingRow
      icon={faMobileScreen}
      title={t('account.phone.label')}
      value={
        profile.phone === null
          ? t('account.phone.add')
          : joinLabels([
              formatMobileNumber(profile.phone),
              isVerified ? null : t('account.phone.unverified'),
            ])
      }
      action={
        canRemovePhone(profile, user.email) ? (
          <IconButton
            icon={faTrash}
            label={t('account.phone.remove')}
            size={14}
            onPress={requestRemoval}
            style={layout.trailingIconButton}
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}
