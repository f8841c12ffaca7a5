import type {NoticeExtractor, StatedCampaign} from '../noticeExtractor';
import {isAdvertisement, isCampaign} from './campaignEvidence';
import {readLines} from './layout/readLines';
import {splitSentences} from './layout/splitSentences';
import {splitCampaigns} from './lists/splitCampaigns';
import {findMentions} from './mentions/findMentions';
import {readCampaign} from './readCampaign';

async function extractCampaigns(text: string): Promise<StatedCampaign[]> {
  const sentences = splitSentences(readLines(text)).map(findMentions);
  if (isAdvertisement(text)) {
    return [];
  }
  const listedCampaigns = splitCampaigns(sentences);
  if (listedCampaigns) {
    return listedCampaigns;
  }
  const campaign = readCampaign(sentences);
  return isCampaign(campaign, sentences) ? [campaign] : [];
}

export const ruleExtractor: NoticeExtractor = {extractCampaigns};
