import {faFileExcel} from '@fortawesome/free-solid-svg-icons/faFileExcel';
import {faWonSign} from '@fortawesome/free-solid-svg-icons/faWonSign';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {UnsettledPaymentRow} from '../components/Campaign/UnsettledPaymentRow';
import {Button} from '../components/Common/Button';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {TabHeader} from '../components/Common/ScreenHeader';
import {SectionedList} from '../components/Common/SectionedList';
import {PeriodSummary} from '../components/Earnings/PeriodSummary';
import {UnsettledTotals} from '../components/Earnings/UnsettledTotals';
import {buildUnsettledSummary} from '../lib/Domain/Earnings/unsettledSummary';
import {useToday} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useCampaigns} from '../lib/Hooks/useRecords';

export function EarningsScreen(): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const today = useToday();
  const campaigns = useCampaigns();
  const unsettled = useMemo(
    () => buildUnsettledSummary(campaigns, today),
    [campaigns, today],
  );
  const sections = useMemo(
    () => [
      {key: 'dated', items: unsettled.datedEntries},
      {
        key: 'undated',
        title: t('campaign.paymentUndated'),
        items: unsettled.undatedEntries,
      },
    ],
    [unsettled, t],
  );

  return (
    <Screen
      isInTab
      header={
        <TabHeader
          title={t('common.tab.Earnings')}
          actions={
            <Button
              isCompact
              variant="tint"
              icon={faFileExcel}
              label={t('earnings.export')}
              onPress={() => navigation.navigate('Export')}
            />
          }
        />
      }>
      <SectionedList
        sections={sections}
        getItemKey={entry => entry.payment.id}
        renderItem={entry => <UnsettledPaymentRow {...entry} />}
        header={
          <>
            <PeriodSummary />
            <UnsettledTotals summary={unsettled} />
          </>
        }
        emptyState={
          <EmptyState
            icon={faWonSign}
            title={t('earnings.empty.title')}
            message={t('earnings.empty.message')}>
            <Button
              variant="outline"
              label={t('earnings.empty.addCampaign')}
              onPress={() =>
                navigation.navigate('CampaignForm', {mode: 'create'})
              }
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
