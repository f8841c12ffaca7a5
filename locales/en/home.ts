import type * as ko from '../ko';

export const home: typeof ko.home = {
  todayCount: '{{itemCount}} today',
  settings: 'Settings',
  addWithAi: 'AI add',
  addManually: 'Add manually',
  section: {
    overdue: 'Overdue',
    today: 'Today',
    upcoming: 'Next 7 days',
    unbooked: 'Visits to book',
    undated: 'No deadline yet',
    latePayments: 'Late payments',
  },
  bookVisit: 'Set date',
  visitBy: 'Visit by {{date}}',
  noVisitDate: 'No visit date yet',
  pendingImport: "You have a notice that isn't added yet.",
  openImport: 'Continue',
  restoring: 'Restoring your schedules: {{receivedCount}} of {{totalCount}}',
  syncRejected: "Some items couldn't be synced. See Settings for details.",
  empty: {
    title: 'Add your first campaign',
    message:
      'Share a notice to Magamkok or paste it into “AI add”, and its visit date and deadline are filled in for you. Or tap + to type one in.',
  },
};
