import type * as ko from '../ko';

export const campaignList: typeof ko.campaignList = {
  search: 'Search campaigns',
  searchPlaceholder: 'Title, brand, site or notes',
  status: 'Status',
  platform: 'Platform',
  site: 'Site',
  open: 'In progress',
  resultCount_one: '{{count}} campaign',
  resultCount_other: '{{count}} campaigns',
  noMatch: {
    title: 'No campaign matches',
    message: 'Try another word or filter.',
    reset: 'Clear search and filters',
  },
};
