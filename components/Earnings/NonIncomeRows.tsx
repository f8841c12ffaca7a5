import type {ReactElement} from 'react';
import type {BenefitTotals} from '../../lib/Domain/Earnings/benefitTotals';
import type {PaymentTotals} from '../../lib/Domain/Earnings/paymentTotals';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {ValueRow} from '../Common/ValueRow';

interface NonIncomeRowsProps {
  totals: BenefitTotals & PaymentTotals;
}

/** The value received, own spending and refunds of a period; a row is omitted at 0. */
export function NonIncomeRows({totals}: NonIncomeRowsProps): ReactElement {
  const {t, formatAmount} = useLocalizer();
  const {benefitValueKrw, expenseKrw, refundKrw} = totals;
  return (
    <>
      {benefitValueKrw > 0 && (
        <ValueRow
          label={t('campaign.field.benefitValueKrw')}
          value={formatAmount(benefitValueKrw)}
        />
      )}
      {expenseKrw > 0 && (
        <ValueRow
          label={t('campaign.field.expenseKrw')}
          value={formatAmount(expenseKrw)}
        />
      )}
      {refundKrw > 0 && (
        <ValueRow
          label={t('earnings.refunds')}
          value={formatAmount(refundKrw)}
          caption={t('earnings.notIncome')}
        />
      )}
    </>
  );
}
