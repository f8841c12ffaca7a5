import type * as ko from '../ko';

export const exporting: typeof ko.exporting = {
  title: 'Export to Excel',
  range: 'Date range',
  preset: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
    lastYear: 'Last year',
    all: 'All time',
  },
  start: 'Start date',
  end: 'End date',
  rangeHint:
    'Includes campaigns with a visit, publish date or deadline in the range, their payments, and any payment expected or received in it.',
  sheets: 'Sheets',
  sheet: {
    campaigns: 'Campaigns',
    progress: 'Sponsorship progress',
    settlements: 'Settlements',
  },
  sheetOption_one: '{{name}} · {{rowCount}} row',
  sheetOption_other: '{{name}} · {{rowCount}} rows',
  generate: 'Generate',
  writing: 'Creating your Excel file',
  emptyNotice:
    'Nothing to export in this range. The file will have headers only.',
  fieldError: {
    reversedRange: 'The end date is before the start date.',
    noSheet: 'Choose at least one sheet.',
  },
  failure: {
    write:
      "Couldn't create the file. Check your phone's storage and try again.",
    share: "Couldn't open the share sheet. Please try again.",
  },
  total: 'Total',
  column: {
    status: 'Status',
    platform: 'Platform',
    postedAt: 'Posted on',
    postedUrl: 'Review link',
    paymentType: 'Type',
    grossKrw: 'Fee (gross)',
    taxKrw: 'Estimated tax',
    netKrw: 'Net',
    settledKrw: 'Settled',
    unsettledKrw: 'Unsettled',
    refundKrw: 'Refund',
  },
};
