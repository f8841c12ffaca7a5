export const campaignForm = {};
