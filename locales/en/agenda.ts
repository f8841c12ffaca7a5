import type * as ko from '../ko';

export const agenda: typeof ko.agenda = {
  type: {campaign: 'Campaign', sponsorship: 'Sponsorship', wedding: 'Wedding'},
  event: {
    visit: 'Visit',
    visitWindowEnd: 'Last day to visit',
    draftDeadline: 'Draft due',
    publish: 'Publish',
    reviewDeadline: 'Review due',
  },
  platformDeadline: '{{platforms}} review due',
  weddingCategory: {
    venue: 'Venue',
    studio: 'Studio',
    dress: 'Dress',
    makeup: 'Makeup',
    gifts: 'Gifts and jewellery',
    household: 'Household',
    custom: 'Custom',
  },
  todo: 'To do',
  done: 'Done',
  overdueCount: '{{overdueCount}} overdue',
  nothingDue: 'Nothing due today.',
};
