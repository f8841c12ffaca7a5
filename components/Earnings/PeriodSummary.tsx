import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {getMonthPart, shiftMonth} from '../../lib/Domain/dates';
import type {LocalMonth} from '../../lib/Domain/dates';
import {getYear} from '../../lib/Domain/Earnings/years';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';
import {ChipGroup} from '../Common/ChipGroup';
import {MonthSummary} from './MonthSummary';
import {YearSummary} from './YearSummary';

const PERIOD_TYPES = ['month', 'year'] as const;

type PeriodType = (typeof PERIOD_TYPES)[number];

export function PeriodSummary(): ReactElement {
  const {t} = useLocalizer();
  const currentMonth = getMonthPart(useToday());
  const [periodType, setPeriodType] = useState<PeriodType>('month');
  // `null` follows the current month when it changes.
  const [selectedMonth, setSelectedMonth] = useState<LocalMonth | null>(null);
  const month = selectedMonth ?? currentMonth;
  const isCurrentPeriod =
    periodType === 'month'
      ? month === currentMonth
      : getYear(month) === getYear(currentMonth);

  return (
    <View style={styles.summary}>
      <View style={[layout.chipRow, styles.controls]}>
        <ChipGroup
          label={t('earnings.periodType')}
          options={PERIOD_TYPES.map(value => ({
            value,
            label: t(`earnings.${value}`),
          }))}
          value={periodType}
          onChange={setPeriodType}
        />
        {!isCurrentPeriod && (
          <Button
            isCompact
            variant="text"
            label={t(`earnings.current.${periodType}`)}
            onPress={() => setSelectedMonth(null)}
          />
        )}
      </View>
      {periodType === 'month' ? (
        <MonthSummary month={month} onChangeMonth={setSelectedMonth} />
      ) : (
        <YearSummary
          year={getYear(month)}
          onShift={yearCount =>
            setSelectedMonth(shiftMonth(month, yearCount * 12))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8},
  controls: {justifyContent: 'space-between'},
});
