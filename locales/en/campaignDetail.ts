import type * as ko from '../ko';

export const campaignDetail: typeof ko.campaignDetail = {};
