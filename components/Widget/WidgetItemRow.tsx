import type {ReactElement} from 'react';
import {FlexWidget} from 'react-native-android-widget';
import type {FlexWidgetStyle, HexColor} from 'react-native-android-widget';
import type {Theme} from '../../styles/theme';
import type {WidgetItem} from '../../types/widget';
import {WidgetText} from './WidgetText';

const MIN_TWO_LINE_HEIGHT = 40;
const MARKER_HEIGHT_RATIO = 0.6;

interface WidgetItemRowProps {
  item: WidgetItem;
  height: number;
  theme: Theme;
}

export function WidgetItemRow({
  item,
  height,
  theme: {colors},
}: WidgetItemRowProps): ReactElement {
  const hasTwoLines = height >= MIN_TWO_LINE_HEIGHT;
  const subtitle = (
    <WidgetText
      text={item.subtitle}
      color={colors.secondaryText}
      variant="subtitle"
    />
  );
  return (
    <FlexWidget
      accessibilityLabel={`${item.title}, ${item.subtitle}`}
      clickAction="OPEN_URI"
      clickActionData={{uri: item.url}}
      style={{...styles.row, height}}>
      <FlexWidget
        style={{
          ...styles.marker,
          height: height * MARKER_HEIGHT_RATIO,
          backgroundColor: colors[item.type] as HexColor,
        }}
      />
      <FlexWidget style={styles.titleColumn}>
        <WidgetText text={item.title} color={colors.text} variant="title" />
        {hasTwoLines && subtitle}
      </FlexWidget>
      {!hasTwoLines && (
        <FlexWidget style={styles.subtitleColumn}>{subtitle}</FlexWidget>
      )}
    </FlexWidget>
  );
}

const styles = {
  row: {width: 'match_parent', flexDirection: 'row', alignItems: 'center'},
  marker: {width: 4, marginRight: 8, borderRadius: 2},
  titleColumn: {flex: 3, width: 0},
  subtitleColumn: {flex: 2, width: 0, marginLeft: 8, alignItems: 'flex-end'},
} satisfies Record<string, FlexWidgetStyle>;
