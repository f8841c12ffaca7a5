import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {UnsettledSummary} from '../../lib/Domain/Earnings/unsettledSummary';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Card} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';
import {ValueRow} from '../Common/ValueRow';

interface UnsettledTotalsProps {
  summary: UnsettledSummary;
}

export function UnsettledTotals({
  summary,
}: UnsettledTotalsProps): ReactElement | null {
  const {t, formatAmount} = useLocalizer();
  const {datedEntries, undatedEntries, feeKrw, lateFeeKrw, refundKrw} = summary;
  const count = datedEntries.length + undatedEntries.length;
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.totals}>
      <SectionHeader title={t('earnings.owed', {count})} />
      <Card>
        <ValueRow
          hasDivider={false}
          label={t('earnings.unsettledTotal')}
          value={formatAmount(feeKrw)}
          caption={
            lateFeeKrw > 0
              ? t('earnings.latePart', {amount: formatAmount(lateFeeKrw)})
              : null
          }
        />
        {refundKrw > 0 && (
          <ValueRow
            label={t('earnings.refundTotal')}
            value={formatAmount(refundKrw)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {paddingBottom: 8},
});
