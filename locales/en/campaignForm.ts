import type * as ko from '../ko';

export const campaignForm: typeof ko.campaignForm = {};
