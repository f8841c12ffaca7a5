import {useState} from 'react';
import {setDigestConsent} from '../Domain/Account/digestSubscription';
import {getServerErrorReason} from '../Domain/serverError';
import {useDependencies} from './useAppServices';
import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';
import {useSave} from './useSave';
import {useSession} from './useSession';

interface PhoneRemoval {
  isRemoving: boolean;
  /** Asks for confirmation first and shows a failure. Never rejects. */
  requestRemoval(): Promise<void>;
}

export function usePhoneRemoval(): PhoneRemoval {
  const {api} = useDependencies();
  const {editor, sync} = useSession();
  const {askConfirmation, showToast} = useFeedback();
  const {t} = useLocalizer();
  const save = useSave();
  const [isRemoving, setIsRemoving] = useState(false);

  async function removePhone(): Promise<void> {
    try {
      await api.removePhone();
    } catch (error) {
      const reason = getServerErrorReason(error) ?? 'unavailable';
      showToast({message: t(`account.error.${reason}`), isError: true});
      return;
    }
    // A later number must start without consent.
    await save(
      editor.updateProfile(profile => setDigestConsent(profile, null)),
    );
    await save(sync.setAccountPhone(null));
  }

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.phone.removeTitle'),
      message: t('account.phone.removeMessage'),
      confirmLabel: t('account.phone.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsRemoving(true);
      await removePhone();
      setIsRemoving(false);
    }
  }

  return {isRemoving, requestRemoval};
}
