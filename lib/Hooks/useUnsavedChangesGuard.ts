import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import type {Translator} from '../../locales';
import {useFeedback} from './useFeedback';
import type {ConfirmationRequest} from './useFeedback';
import {useLocalizer} from './useLocalizer';

export function getDiscardConfirmation(t: Translator): ConfirmationRequest {
  return {
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  };
}

/** Asks before leaving an edited form. Returns the function that leaves it after a save. */
export function useUnsavedChangesGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const {askConfirmation} = useFeedback();
  const {t} = useLocalizer();
  const isSavedRef = useRef(false);

  usePreventRemove(isEdited, async ({data}) => {
    const canLeave =
      isSavedRef.current || (await askConfirmation(getDiscardConfirmation(t)));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSavedRef.current = true;
    navigation.goBack();
  };
}
