export const campaignDetail = {};
