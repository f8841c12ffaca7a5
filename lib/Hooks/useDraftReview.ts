import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {Campaign} from '../Domain/campaign';
import {findMatchingCampaign} from '../Domain/Notice/findMatchingCampaign';
import {hasPendingImport, removeDraft} from '../Domain/Notice/importState';
import type {AiDraft} from '../Domain/Notice/importState';
import type {Fact} from '../Helpers/campaignFacts';
import {listDraftFacts} from '../Helpers/draftFacts';
import {beginCampaignEditing} from '../Services/campaignEditing';
import type {EditingSource} from '../Services/campaignEditing';
import {useDependencies} from './useAppServices';
import {useLocalizer} from './useLocalizer';
import {useCampaigns} from './useRecords';
import {useSave} from './useSave';
import {useSavedToast} from './useSavedToast';
import {useSession} from './useSession';
import {useUndoableSave} from './useUndoableSave';

interface DraftReview {
  /** The campaign that confirming would save. */
  campaign: Campaign;
  facts: Fact[];
  editingSource: EditingSource;
  matchingCampaign: Campaign | null;
  isUpdate: boolean;
  isSaving: boolean;
  setPrefersUpdate(prefersUpdate: boolean): void;
  confirmDraft(): Promise<void>;
  discardDraft(): Promise<boolean>;
}

export function useDraftReview(draft: AiDraft): DraftReview {
  const navigation = useNavigation();
  const dependencies = useDependencies();
  const session = useSession();
  const {imports} = session;
  const localizer = useLocalizer();
  const campaigns = useCampaigns();
  const save = useSave();
  const saveUndoably = useUndoableSave();
  const showSavedToast = useSavedToast();
  const [prefersUpdate, setPrefersUpdate] = useState(true);
  const [isSaving, setIsSaving] = useState(false);

  const matchingCampaign = useMemo(
    () => findMatchingCampaign(campaigns, draft),
    [campaigns, draft],
  );
  const campaignId =
    matchingCampaign && prefersUpdate ? matchingCampaign.id : null;
  const editingSource: EditingSource = {mode: 'draft', draft, campaignId};
  const {base, prefilled, saveCampaign} = beginCampaignEditing(
    editingSource,
    session,
    dependencies,
  );

  return {
    campaign: prefilled,
    facts: listDraftFacts(base, prefilled, draft.proposedJson, localizer),
    editingSource,
    matchingCampaign,
    isUpdate: campaignId !== null,
    isSaving,
    setPrefersUpdate,
    async confirmDraft() {
      setIsSaving(true);
      const isSaved = await save(saveCampaign(prefilled));
      setIsSaving(false);
      if (isSaved) {
        showSavedToast(prefilled.id);
        if (!hasPendingImport(imports.state.getState())) {
          navigation.goBack();
        }
      }
    },
    discardDraft: () =>
      saveUndoably({
        write: imports.updateState(state => removeDraft(state, draft.id)),
        message: localizer.t('noticeImport.discarded'),
        undo: () =>
          imports.updateState(state => ({
            ...state,
            drafts: [draft, ...state.drafts],
          })),
      }),
  };
}
