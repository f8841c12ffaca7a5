import type {CalendarProps} from 'react-native-calendars';
import {AGENDA_TYPES} from '../../lib/Domain/agendaItems';
import type {AgendaItem} from '../../lib/Domain/agendaItems';
import {
  getMonthPart,
  getMonthRange,
  shiftDate,
  toSystemDate,
} from '../../lib/Domain/dates';
import type {LocalDate} from '../../lib/Domain/dates';
import {getHolidayName} from '../../lib/Domain/holidays';
import {joinLabels} from '../../lib/Helpers/labels';
import type {Localizer} from '../../lib/Helpers/localizer';
import type {Theme} from '../../styles/theme';

type DayMarkings = NonNullable<CalendarProps['markedDates']>;

interface MarkingOptions {
  items: AgendaItem[];
  selectedDate: LocalDate;
  today: LocalDate;
  localizer: Localizer;
  colors: Theme['colors'];
}

/** Marks every day in the month of `selectedDate`. */
export function buildDayMarkings({
  items,
  selectedDate,
  today,
  localizer: {t, formatDate},
  colors,
}: MarkingOptions): DayMarkings {
  const {start, end} = getMonthRange(getMonthPart(selectedDate));
  const markings: DayMarkings = {};
  for (let date = start; date <= end; date = shiftDate(date, 1)) {
    const dayItems = items.filter(item => item.date === date);
    const holidayName = getHolidayName(date);
    const isSunday = toSystemDate(date).getDay() === 0;
    markings[date] = {
      selected: date === selectedDate,
      today: date === today,
      // The only per-day text style that combines with dots; the theme draws it red.
      inactive: isSunday || holidayName !== null,
      dots: AGENDA_TYPES.filter(type =>
        dayItems.some(item => item.type === type),
      ).map(type => ({key: type, color: colors[type]})),
      accessibilityLabel: joinLabels([
        formatDate(date, 'heading'),
        holidayName,
        t('calendar.itemCount', {count: dayItems.length}),
        date === today ? t('calendar.today') : null,
        date === selectedDate ? t('calendar.selected') : null,
      ]),
    };
  }
  return markings;
}
