import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {buildYearlyEarnings} from '../../lib/Domain/Earnings/yearlyEarnings';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useCampaigns} from '../../lib/Hooks/useRecords';
import {Card} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {PeriodSwitcher} from '../Common/PeriodSwitcher';
import {ValueRow} from '../Common/ValueRow';
import {KeyFigure} from './KeyFigure';
import {NonIncomeRows} from './NonIncomeRows';

interface YearSummaryProps {
  year: number;
  onShift(yearCount: -1 | 1): void;
}

export function YearSummary({year, onShift}: YearSummaryProps): ReactElement {
  const {t, formatAmount, formatShortMonth} = useLocalizer();
  const campaigns = useCampaigns();
  const earnings = useMemo(
    () => buildYearlyEarnings(campaigns, year),
    [campaigns, year],
  );
  const hasIncome = earnings.grossKrw > 0;

  return (
    <>
      <Card>
        <PeriodSwitcher
          title={t('earnings.yearTitle', {year})}
          previousLabel={t('earnings.previousYear')}
          nextLabel={t('earnings.nextYear')}
          onShift={onShift}
        />
        <KeyFigure
          label={t('earnings.received')}
          amountKrw={earnings.grossKrw}
          caption={hasIncome ? null : t('earnings.noIncome')}
        />
        <ValueRow
          label={t('earnings.tax')}
          value={formatAmount(earnings.taxKrw)}
        />
        <ValueRow
          label={t('earnings.net')}
          value={formatAmount(earnings.netKrw)}
          valueColor="success"
        />
        <NonIncomeRows totals={earnings} />
      </Card>
      {hasIncome && (
        <Card>
          <ListRow title={t('earnings.byMonth')} />
          {earnings.incomeMonths.map(({month, grossKrw, taxKrw, netKrw}) => (
            <ValueRow
              key={month}
              label={formatShortMonth(month)}
              value={formatAmount(grossKrw)}
              caption={
                taxKrw > 0
                  ? t('earnings.netAmount', {amount: formatAmount(netKrw)})
                  : null
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}
