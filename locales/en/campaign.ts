import type * as ko from '../ko';

export const campaign: typeof ko.campaign = {
  kind: {
    experience: 'Review campaign',
    productSponsor: 'Product sponsorship',
    visitSponsor: 'Visit sponsorship',
    articlePublish: 'Article',
  },
  status: {
    selected: 'Selected',
    scheduled: 'Scheduled',
    visited: 'Visited',
    received: 'Received',
    drafting: 'Drafting',
    posted: 'Posted',
    done: 'Done',
    settled: 'Settled',
    cancelled: 'Cancelled',
  },
  platform: {blog: 'Blog', instagram: 'Instagram', other: 'Other'},
  paymentType: {
    articleFee: 'Article fee',
    sponsorFee: 'Sponsor fee',
    reimbursement: 'Refund',
    other: 'Other fee',
  },
  paymentState: {settled: 'Settled', unsettled: 'Unsettled', late: 'Late'},
  paymentExpected: 'expected {{date}}',
  paymentUndated: 'No date',
  visitConflict: 'You have another visit at {{time}}: {{title}}',
};
