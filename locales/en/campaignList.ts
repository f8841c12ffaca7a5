import type * as ko from '../ko';

export const campaignList: typeof ko.campaignList = {};
