import type {Profile} from '../Domain/profile';
import {useSave} from './useSave';
import {useSession} from './useSession';

/** Returns a function that stores `changes` in the profile and shows a failure. */
export function useSaveProfile(): (
  changes: Partial<Profile>,
) => Promise<boolean> {
  const {editor} = useSession();
  const save = useSave();
  return changes =>
    save(editor.updateProfile(profile => ({...profile, ...changes})));
}
