import type * as ko from '../ko';

export const calendar: typeof ko.calendar = {
  today: 'Today',
  typeFilter: 'Schedule type',
  scope: 'List range',
  day: 'Day',
  month: 'Month',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  itemCount_one: '{{count}} item',
  itemCount_other: '{{count}} items',
  holiday: 'Public holiday ({{name}})',
  selected: 'Selected',
  weekdays: 'Sun,Mon,Tue,Wed,Thu,Fri,Sat',
  empty: {
    day: 'Nothing on this day.',
    month: 'Nothing in this month.',
  },
  add: 'Add a schedule',
};
