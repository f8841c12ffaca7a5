import type * as ko from '../ko';

export const campaignForm: typeof ko.campaignForm = {
  title: {
    create: 'New schedule',
    edit: 'Edit schedule',
    duplicate: 'Duplicate schedule',
    draft: 'Review and add',
  },
  more: 'More',
  saved: 'Schedule saved',
  view: 'View',
  remove: 'Remove {{title}}',
  offsetHint: 'The deadline follows the visit or receipt date.',
  otherName: 'Platform name',
  ownDeadline: '{{platform}} deadline',
  ownDeadlineHint: 'Leave empty to use the review deadline.',
  addPayment: 'Add a fee or refund',
  paymentType: 'Payment type',
  amount: 'Amount',
  withholding: 'Paid less 3.3% withholding',
  benefitHint: 'The price of the meal or product. Counted apart from income.',
  expenseHint: 'Extras and travel that nobody refunds',
  keywordsHint: 'Separate with commas or #.',
  missionsHint: 'Each line becomes a checklist item.',
  placeholder: {
    title: 'Name of the shop or product',
    offset: 'For example, 7',
    otherName: 'For example, YouTube',
    missions: 'At least 15 photos\nAdd a map',
  },
  error: {
    summary: 'Please check: {{labels}}',
    deadlineBeforeVisit:
      "The review deadline can't be earlier than the visit date.",
    reversedWindow: "The end can't be earlier than the start.",
    futureReceipt: 'Enter this date once the product has arrived.',
    invalidOffset: 'Enter a whole number from 0 to {{maxDays}}.',
    listTooLong:
      'Enter at most {{maxCount}}, each up to {{maxLength}} characters.',
  },
};
