import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {shiftMonth} from '../../lib/Domain/dates';
import type {LocalMonth} from '../../lib/Domain/dates';
import {buildMonthlyEarnings} from '../../lib/Domain/Earnings/monthlyEarnings';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useCampaigns} from '../../lib/Hooks/useRecords';
import {Card} from '../Common/Card';
import {PeriodSwitcher} from '../Common/PeriodSwitcher';
import {ValueRow} from '../Common/ValueRow';
import {EarningsChart} from './EarningsChart';
import {KeyFigure} from './KeyFigure';
import {NonIncomeRows} from './NonIncomeRows';
import {UndatedCard} from './UndatedCard';

interface MonthSummaryProps {
  month: LocalMonth;
  onChangeMonth(month: LocalMonth): void;
}

export function MonthSummary({
  month,
  onChangeMonth,
}: MonthSummaryProps): ReactElement {
  const {t, formatAmount, formatMonth} = useLocalizer();
  const campaigns = useCampaigns();
  const earnings = useMemo(
    () => buildMonthlyEarnings(campaigns, month),
    [campaigns, month],
  );
  const taxCaption = t('earnings.afterTax', {
    tax: formatAmount(earnings.taxKrw),
    net: formatAmount(earnings.netKrw),
  });

  return (
    <>
      <Card>
        <PeriodSwitcher
          title={formatMonth(month)}
          previousLabel={t('calendar.previousMonth')}
          nextLabel={t('calendar.nextMonth')}
          onShift={monthCount => onChangeMonth(shiftMonth(month, monthCount))}
        />
        <KeyFigure
          label={t('earnings.expected')}
          amountKrw={earnings.grossKrw}
          caption={earnings.taxKrw > 0 ? taxCaption : null}
        />
        <ValueRow
          label={t('campaign.paymentState.settled')}
          value={formatAmount(earnings.settledKrw)}
          valueColor="success"
        />
        <ValueRow
          label={t('campaign.paymentState.unsettled')}
          value={formatAmount(earnings.unsettledKrw)}
        />
        <NonIncomeRows totals={earnings} />
        <EarningsChart
          months={earnings.recentMonths}
          selectedMonth={month}
          onSelectMonth={onChangeMonth}
        />
      </Card>
      <UndatedCard totals={earnings.undated} />
    </>
  );
}
