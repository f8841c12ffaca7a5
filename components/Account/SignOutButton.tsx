import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSignOut} from '../../lib/Hooks/useSignOut';
import {Button} from '../Common/Button';

interface SignOutButtonProps {
  variant: 'outline' | 'text';
}

export function SignOutButton({variant}: SignOutButtonProps): ReactElement {
  const {t} = useLocalizer();
  const {isSyncing, requestSignOut} = useSignOut();
  return (
    <Button
      variant={variant}
      label={t('account.signOut.label')}
      isCompact={variant === 'text'}
      isLoading={isSyncing}
      onPress={requestSignOut}
    />
  );
}
