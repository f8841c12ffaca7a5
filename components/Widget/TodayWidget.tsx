import type {ReactElement} from 'react';
import {FlexWidget} from 'react-native-android-widget';
import type {FlexWidgetStyle, HexColor} from 'react-native-android-widget';
import {SCREEN_MARGIN} from '../../styles/theme';
import type {Theme} from '../../styles/theme';
import type {Timestamp} from '../../lib/Domain/dates';
import type {WidgetDay, WidgetSnapshot} from '../../types/widget';
import {WidgetItemRow} from './WidgetItemRow';
import {WidgetText} from './WidgetText';

const VERTICAL_PADDING = 12;
const HEADER_HEIGHT = 26;
const REMAINDER_HEIGHT = 16;
const MIN_ROW_HEIGHT = 20;
const MAX_ROW_HEIGHT = 52;

interface TodayWidgetProps {
  snapshot: WidgetSnapshot;
  now: Timestamp;
  /** In density-independent pixels, as the launcher reports it. */
  height: number;
  theme: Theme;
}

function getRowHeight(day: WidgetDay, widgetHeight: number): number {
  const fixedHeight =
    2 * VERTICAL_PADDING +
    HEADER_HEIGHT +
    (day.remainderLabel === null ? 0 : REMAINDER_HEIGHT);
  const rowHeight = Math.floor((widgetHeight - fixedHeight) / day.items.length);
  return Math.max(MIN_ROW_HEIGHT, Math.min(rowHeight, MAX_ROW_HEIGHT));
}

/**
 * The Android widget. The library calls these components as plain functions and draws a
 * bitmap, so they cannot use hooks or fragments, and text needs an accessibility label.
 */
export function TodayWidget({
  snapshot,
  now,
  height,
  theme,
}: TodayWidgetProps): ReactElement {
  const {colors} = theme;
  const day = snapshot.days.find(
    ({startsAt, endsAt}) => startsAt <= now && now < endsAt,
  );
  const message = day ? day.emptyMessage : snapshot.fallbackMessage;
  const summary = [
    day?.heading,
    day?.overdueLabel,
    message,
    day?.remainderLabel,
  ];
  return (
    <FlexWidget
      accessibilityLabel={summary.filter(Boolean).join(', ')}
      clickAction="OPEN_URI"
      clickActionData={{uri: snapshot.url}}
      style={{...styles.card, backgroundColor: colors.surface as HexColor}}>
      {day && (
        <FlexWidget style={styles.header}>
          <FlexWidget style={styles.heading}>
            <WidgetText
              text={day.heading}
              color={colors.text}
              variant="heading"
            />
          </FlexWidget>
          {day.overdueLabel && (
            <WidgetText
              text={day.overdueLabel}
              color={colors.danger}
              variant="label"
            />
          )}
        </FlexWidget>
      )}
      {day?.items.map((item, index) => (
        <WidgetItemRow
          key={index}
          item={item}
          height={getRowHeight(day, height)}
          theme={theme}
        />
      ))}
      {day?.remainderLabel && (
        <WidgetText
          text={day.remainderLabel}
          color={colors.primary}
          variant="label"
        />
      )}
      {message && (
        <FlexWidget style={styles.message}>
          <WidgetText
            text={message}
            color={colors.secondaryText}
            variant="message"
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: 20,
  },
  header: {
    width: 'match_parent',
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  heading: {flex: 1, width: 0},
  message: {
    flex: 1,
    width: 'match_parent',
    alignItems: 'center',
    justifyContent: 'center',
  },
} satisfies Record<string, FlexWidgetStyle>;
