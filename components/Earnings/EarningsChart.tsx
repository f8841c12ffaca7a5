import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import type {LocalMonth} from '../../lib/Domain/dates';
import type {MonthTotals} from '../../lib/Domain/Earnings/monthlyEarnings';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Touchable} from '../Common/Touchable';

interface EarningsChartProps {
  months: MonthTotals[];
  selectedMonth: LocalMonth;
  onSelectMonth(month: LocalMonth): void;
}

const MAX_BAR_HEIGHT = 80;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 6;
const BAR_INSET = 8;

export function EarningsChart({
  months,
  selectedMonth,
  onSelectMonth,
}: EarningsChartProps): ReactElement | null {
  const {t, formatAmount, formatMonth, formatShortMonth} = useLocalizer();
  const {colors} = useTheme();
  const maxKrw = Math.max(...months.map(totals => totals.grossKrw));
  if (maxKrw === 0) {
    return null;
  }

  function renderBar({month, grossKrw}: MonthTotals): ReactElement {
    const isSelected = month === selectedMonth;
    const height = Math.max(
      MIN_BAR_HEIGHT,
      (MAX_BAR_HEIGHT * grossKrw) / maxKrw,
    );
    const barColor = isSelected ? colors.primary : colors.chartBar;
    return (
      <Touchable
        key={month}
        aria-label={`${formatMonth(month)}, ${formatAmount(grossKrw)}`}
        onPress={() => onSelectMonth(month)}
        style={layout.fill}>
        <View aria-hidden style={styles.bar}>
          <Svg width="100%" height={MAX_BAR_HEIGHT}>
            <Rect
              y={MAX_BAR_HEIGHT - height}
              width="100%"
              height={height}
              rx={Math.min(BAR_RADIUS, height / 2)}
              fill={grossKrw === 0 ? colors.border : barColor}
            />
          </Svg>
        </View>
        <AppText
          variant={isSelected ? 'label' : 'caption'}
          color={isSelected ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={1.4}
          style={layout.centeredText}>
          {formatShortMonth(month)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label={t('earnings.chart')} style={styles.chart}>
      {months.map(renderBar)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    marginHorizontal: -BAR_INSET,
    paddingVertical: 10,
  },
  bar: {paddingBottom: 4, paddingHorizontal: BAR_INSET},
});
