import type {Reminder} from '../../../types/gateways';
import {getAgendaItemUrl, HOME_URL} from '../../Domain/appLinks';
import {countDaysBetween, toTimestamp} from '../../Domain/dates';
import type {Profile} from '../../Domain/profile';
import {REMINDER_TIME} from '../../Domain/reminderPlan';
import type {ReminderDay} from '../../Domain/reminderPlan';
import {
  describeAgendaItem,
  formatCountdown,
  joinLabels,
} from '../../Helpers/labels';
import {createLocalizer} from '../../Helpers/localizer';
import type {Localizer} from '../../Helpers/localizer';

const MAX_BODY_LINE_COUNT = 6;

function buildTitle({date, deadlines}: ReminderDay, {t}: Localizer): string {
  if (deadlines.length > 1) {
    return t('reminders.severalDue', {deadlineCount: deadlines.length});
  }
  const dayCount = countDaysBetween(date, deadlines[0].date);
  if (dayCount === 0) {
    return t('reminders.dueToday');
  }
  return dayCount === 1
    ? t('reminders.dueTomorrow')
    : t('reminders.dueInDays', {dayCount});
}

export function buildReminder(day: ReminderDay, profile: Profile): Reminder {
  const {date, deadlines} = day;
  const localizer = createLocalizer(profile.language, date);
  const lines = deadlines
    .slice(0, MAX_BODY_LINE_COUNT)
    .map(item =>
      joinLabels([
        formatCountdown(item.date, date),
        item.title,
        describeAgendaItem(item, localizer),
      ]),
    );
  return {
    id: `reminder-${date}`,
    fireAt: toTimestamp(date, REMINDER_TIME, profile.timezone),
    title: buildTitle(day, localizer),
    body: lines.join('\n'),
    url: deadlines.length === 1 ? getAgendaItemUrl(deadlines[0]) : HOME_URL,
  };
}
