import {MAX_DRAFT_COUNT} from '../../../../lib/Domain/limits';
import type {NoticeExtractor, StatedCampaign} from '../noticeExtractor';
import {hasCampaign} from './evidence/campaignEvidence';
import {isAdvertisement, isRejection} from './evidence/outcomes';
import {readLines} from './layout/readLines';
import {splitSentences} from './layout/splitSentences';
import {splitCampaigns} from './lists/splitCampaigns';
import {findMentions} from './mentions/findMentions';
import {readCampaign} from './readCampaign';

async function extractCampaigns(text: string): Promise<StatedCampaign[]> {
  const sentences = splitSentences(readLines(text)).map(findMentions);
  if (isAdvertisement(text, sentences)) {
    return [];
  }
  const campaigns =
    splitCampaigns(sentences) ??
    (isRejection(sentences) ? [] : [readCampaign(sentences)]);
  return hasCampaign(campaigns.slice(0, MAX_DRAFT_COUNT), sentences)
    ? campaigns
    : [];
}

export const ruleExtractor: NoticeExtractor = {extractCampaigns};
