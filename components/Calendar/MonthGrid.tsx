import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar, LocaleConfig} from 'react-native-calendars';
import type {AgendaItem} from '../../lib/Domain/agendaItems';
import {getMonthPart, shiftMonth} from '../../lib/Domain/dates';
import type {LocalDate} from '../../lib/Domain/dates';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Card} from '../Common/Card';
import {PeriodSwitcher} from '../Common/PeriodSwitcher';
import {useCalendarTheme} from './calendarTheme';
import {buildDayMarkings} from './dayMarkings';

interface MonthGridProps {
  /** The items in the month of `selectedDate`. */
  items: AgendaItem[];
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

// Blanks the English prefix that the library adds to each day's localised label.
Object.assign(LocaleConfig.locales[LocaleConfig.defaultLocale], {
  formatAccessibilityLabel: ' ',
  today: ' ',
});

function WeekdayRow(): ReactElement {
  const {t} = useLocalizer();
  return (
    <View aria-hidden style={styles.weekdays}>
      {t('calendar.weekdays')
        .split(',')
        .map(weekday => (
          <AppText
            key={weekday}
            variant="caption"
            color="secondaryText"
            allowFontScaling={false}
            style={[layout.fill, layout.centeredText]}>
            {weekday}
          </AppText>
        ))}
    </View>
  );
}

export function MonthGrid({
  items,
  selectedDate,
  onSelectDate,
}: MonthGridProps): ReactElement {
  const localizer = useLocalizer();
  const {t, formatMonth} = localizer;
  const {colors, isDark} = useTheme();
  const calendarTheme = useCalendarTheme();
  const today = useToday();
  const month = getMonthPart(selectedDate);
  const markings = useMemo(
    () => buildDayMarkings({items, selectedDate, today, localizer, colors}),
    [items, selectedDate, today, localizer, colors],
  );

  function showMonth(monthCount: number): void {
    const newMonth = shiftMonth(month, monthCount);
    onSelectDate(newMonth === getMonthPart(today) ? today : `${newMonth}-01`);
  }

  return (
    <Card>
      <PeriodSwitcher
        title={formatMonth(month)}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onShift={showMonth}
      />
      <Calendar
        // The library reads `current` and `theme` only when it mounts.
        key={`${month}:${isDark}`}
        current={`${month}-15`}
        customHeader={WeekdayRow}
        hideExtraDays
        markedDates={markings}
        markingType="multi-dot"
        onDayPress={day => onSelectDate(day.dateString)}
        style={styles.grid}
        theme={calendarTheme}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {marginHorizontal: -12, paddingLeft: 0, paddingRight: 0},
  weekdays: {flexDirection: 'row', paddingBottom: 4},
});
