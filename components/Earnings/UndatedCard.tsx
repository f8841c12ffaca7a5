import type {ReactElement} from 'react';
import type {MonthlyEarnings} from '../../lib/Domain/Earnings/monthlyEarnings';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Card} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {ValueRow} from '../Common/ValueRow';
import {NonIncomeRows} from './NonIncomeRows';

interface UndatedCardProps {
  totals: MonthlyEarnings['undated'];
}

export function UndatedCard({totals}: UndatedCardProps): ReactElement | null {
  const {t, formatAmount} = useLocalizer();
  if (Object.values(totals).every(amountKrw => amountKrw === 0)) {
    return null;
  }
  const settledCaption = t('earnings.undated.settledPart', {
    amount: formatAmount(totals.settledKrw),
  });
  return (
    <Card>
      <ListRow
        title={t('campaign.paymentUndated')}
        subtitle={t('earnings.undated.hint')}
      />
      {totals.grossKrw > 0 && (
        <ValueRow
          label={t('earnings.undated.fees')}
          value={formatAmount(totals.grossKrw)}
          caption={totals.settledKrw > 0 ? settledCaption : null}
        />
      )}
      <NonIncomeRows totals={totals} />
    </Card>
  );
}
