import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {formatMobileNumber} from '../../lib/Domain/Input/phone';
import {useAccountStatus} from '../../lib/Hooks/useAccountStatus';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {usePhoneRemoval} from '../../lib/Hooks/usePhoneRemoval';
import {useSession} from '../../lib/Hooks/useSession';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {IconButton} from '../Common/IconButton';
import {SettingRow} from './SettingRow';

interface PhoneRowProps {
  onPress(): void;
}

function RemovePhoneButton(): ReactElement {
  const {t} = useLocalizer();
  const {colors} = useTheme();
  const {isRemoving, requestRemoval} = usePhoneRemoval();

  return isRemoving ? (
    <ActivityIndicator
      aria-label={t('account.phone.removing')}
      color={colors.primary}
    />
  ) : (
    <IconButton
      icon={faTrash}
      label={t('account.phone.remove')}
      size={14}
      onPress={requestRemoval}
      style={layout.trailingIconButton}
    />
  );
}

export function PhoneRow({onPress}: PhoneRowProps): ReactElement {
  const {user} = useSession();
  const {phone} = useAccountStatus();
  const {t} = useLocalizer();
  // Without an email address, the number is the account's only sign-in method.
  const canRemovePhone = phone !== null && user.email !== null;

  return (
    <SettingRow
      icon={faMobileScreen}
      title={t('account.phone.label')}
      value={phone ? formatMobileNumber(phone) : t('account.phone.add')}
      action={canRemovePhone ? <RemovePhoneButton /> : undefined}
      onPress={onPress}
    />
  );
}
