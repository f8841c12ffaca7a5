export const campaignList = {};
