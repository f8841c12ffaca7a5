import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';
import {useSave} from './useSave';

interface UndoableWrite {
  write: Promise<unknown>;
  message: string;
  undo(): Promise<unknown>;
}

/** Like `useSave`, and confirms a success with a toast that offers Undo. */
export function useUndoableSave(): (
  request: UndoableWrite,
) => Promise<boolean> {
  const {showToast} = useFeedback();
  const {t} = useLocalizer();
  const save = useSave();

  return async ({write, message, undo}) => {
    const isSaved = await save(write);
    if (isSaved) {
      const action = {label: t('common.undo'), onPress: () => save(undo())};
      showToast({message, action});
    }
    return isSaved;
  };
}
