import {useState} from 'react';
import type {ReactElement} from 'react';
import {useAppServices} from '../../lib/Hooks/useAppServices';
import {useFeedback} from '../../lib/Hooks/useFeedback';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Button} from '../Common/Button';

export function DeleteAccountButton(): ReactElement {
  const {dependencies, sessions} = useAppServices();
  const {askConfirmation, showToast} = useFeedback();
  const {t} = useLocalizer();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    setIsDeleting(true);
    try {
      await sessions.deleteAccount();
      showToast({message: t('account.deletion.done')});
    } catch (error) {
      dependencies.logger.logError('Failed to delete the account', error);
      showToast({message: t('account.deletion.failed'), isError: true});
      setIsDeleting(false);
    }
  }

  return (
    <Button
      variant="danger"
      label={t('account.deletion.label')}
      isLoading={isDeleting}
      onPress={requestDeletion}
    />
  );
}
