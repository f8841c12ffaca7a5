import type * as ko from '../ko';

export const reminders: typeof ko.reminders = {
  channelName: 'Deadline reminders',
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  dueInDays: 'Due in {{dayCount}} days',
  severalDue: '{{deadlineCount}} deadlines are coming up',
};
