import type {CalendarProps} from 'react-native-calendars';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {CHIP_RADIUS, FONTS, MIN_TOUCH_SIZE} from '../../styles/theme';

const DAY_NUMBER_SIZE = 30;

export const useCalendarTheme = createThemedStyles(
  ({colors, tones}): CalendarProps['theme'] & Record<string, unknown> => ({
    calendarBackground: colors.surface,
    weekVerticalMargin: 0,
    dotStyle: {borderRadius: 3, height: 6, marginTop: 3, width: 6},
    'stylesheet.day.basic': {
      base: {
        alignItems: 'center',
        alignSelf: 'stretch',
        height: MIN_TOUCH_SIZE,
        paddingTop: 2,
      },
      text: {
        borderRadius: CHIP_RADIUS,
        color: colors.text,
        fontFamily: FONTS.regular,
        fontSize: 15,
        lineHeight: DAY_NUMBER_SIZE,
        overflow: 'hidden',
        textAlign: 'center',
        width: DAY_NUMBER_SIZE,
      },
      // The highlight surrounds only the number, so the dots below it keep their colours.
      selected: {},
      selectedText: {
        backgroundColor: colors.primary,
        color: colors.onPrimary,
        fontFamily: FONTS.semiBold,
      },
      todayText: {
        backgroundColor: tones.primary.background,
        color: tones.primary.foreground,
        fontFamily: FONTS.bold,
      },
      inactiveText: {color: colors.danger},
    },
  }),
);
