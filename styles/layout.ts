import {StyleSheet} from 'react-native';
import {SCREEN_MARGIN} from './theme';

export const layout = StyleSheet.create({
  fill: {flex: 1},
  grow: {flexGrow: 1},
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  /** Wraps when large text makes the buttons too wide for one line. */
  buttonRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chipRow: {columnGap: 8, flexDirection: 'row', flexWrap: 'wrap'},
  badgeRow: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  centeredText: {textAlign: 'center'},
  /** For a card that holds fields or text instead of rows. */
  paddedCard: {gap: 12, paddingBottom: 16, paddingTop: 16},
  screenContent: {paddingBottom: 24, paddingHorizontal: SCREEN_MARGIN},
  centeredContent: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
  },
  /** Aligns the glyph of a trailing icon button with the content edge. */
  trailingIconButton: {marginRight: -12},
});
