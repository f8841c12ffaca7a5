import type {Campaign} from '../Domain/campaign';
import type {Edit} from '../Services/Records/recordEditor';
import {useSave} from './useSave';
import {useSession} from './useSession';

/** Returns a function that saves an edit of one campaign and shows a failure. */
export function useUpdateCampaign(
  campaignId: string,
): (edit: Edit<Campaign>) => Promise<boolean> {
  const {editor} = useSession();
  const save = useSave();
  return edit => save(editor.updateCampaign(campaignId, edit));
}
