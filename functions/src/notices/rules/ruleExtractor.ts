import type {NoticeExtractor} from '../noticeExtractor';

export const ruleExtractor: NoticeExtractor = {
  extractCampaigns: async () => [],
};
