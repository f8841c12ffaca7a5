import type {Campaign} from '../campaign';
import {toSearchKey} from '../Input/text';
import {isOpen} from '../status';
import type {AiDraft} from './importState';

// A shorter title, such as 카페, is contained in too many others to identify a campaign.
const MIN_PARTIAL_TITLE_LENGTH = 3;

function containsTitle(title: string, partialTitle: string): boolean {
  return (
    partialTitle.length >= MIN_PARTIAL_TITLE_LENGTH &&
    toSearchKey(title).includes(toSearchKey(partialTitle))
  );
}

/** Finds the open campaign that a repeated or corrected notice refers to. */
export function findMatchingCampaign(
  campaigns: readonly Campaign[],
  draft: AiDraft,
): Campaign | null {
  const {title} = draft.proposedJson;
  const openCampaigns = campaigns.filter(isOpen);
  const exactMatch = openCampaigns.find(
    campaign => toSearchKey(campaign.title) === toSearchKey(title),
  );
  // Different titles from one notice are different campaigns.
  const partialMatch = openCampaigns.find(
    campaign =>
      campaign.sourceText !== draft.sourceText &&
      (containsTitle(campaign.title, title) ||
        containsTitle(title, campaign.title)),
  );
  return exactMatch ?? partialMatch ?? null;
}
