import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildWeddingBudget} from '../../lib/Domain/Wedding/budget';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useRecordState, useWeddingItems} from '../../lib/Hooks/useRecords';
import {Banner} from '../Common/Banner';
import {Card} from '../Common/Card';
import {ValueRow} from '../Common/ValueRow';
import {WeddingCountdown} from './WeddingCountdown';

export function WeddingSummary(): ReactElement {
  const {t, formatAmount} = useLocalizer();
  const items = useWeddingItems();
  const campaignsById = useRecordState(state => state.campaigns);
  const {budgetKrw, spentKrw, overBudgetKrw, savedKrw} = buildWeddingBudget(
    items,
    campaignsById,
  );
  const isEmpty = items.every(item => item.deletedAt !== null);

  return (
    <View style={styles.summary}>
      <Card>
        <WeddingCountdown />
        <ValueRow
          label={t('wedding.spending')}
          value={`${formatAmount(spentKrw)} / ${formatAmount(budgetKrw)}`}
          caption={
            overBudgetKrw > 0
              ? t('wedding.overBudget', {amount: formatAmount(overBudgetKrw)})
              : null
          }
        />
        <ValueRow label={t('wedding.saved')} value={formatAmount(savedKrw)} />
      </Card>
      {isEmpty && <Banner tone="wedding" message={t('wedding.emptyHint')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8},
});
