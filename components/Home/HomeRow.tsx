import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {getAgendaType} from '../../lib/Domain/agendaItems';
import type {Campaign} from '../../lib/Domain/campaign';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {AgendaRow} from '../Agenda/AgendaRow';
import {CampaignRow} from '../Campaign/CampaignRow';
import {UnsettledPaymentRow} from '../Campaign/UnsettledPaymentRow';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';
import {ListRow} from '../Common/ListRow';
import type {HomeEntry} from './homeSections';

interface HomeRowProps {
  entry: HomeEntry;
  onBookVisit(campaign: Campaign): void;
}

interface UnbookedRowProps extends Pick<HomeRowProps, 'onBookVisit'> {
  campaign: Campaign;
}

function UnbookedRow({campaign, onBookVisit}: UnbookedRowProps): ReactElement {
  const navigation = useNavigation();
  const {t, formatDate} = useLocalizer();
  const {visitWindowEnd} = campaign;
  return (
    <ListRow
      icon={faLocationDot}
      tone={getAgendaType(campaign.kind)}
      title={campaign.title}
      subtitle={
        visitWindowEnd
          ? t('home.visitBy', {date: formatDate(visitWindowEnd)})
          : t('home.noVisitDate')
      }
      action={
        <Button
          isCompact
          variant="tint"
          label={t('home.bookVisit')}
          accessibilityLabel={`${campaign.title} ${t('home.bookVisit')}`}
          onPress={() => onBookVisit(campaign)}
        />
      }
      onPress={() =>
        navigation.navigate('CampaignDetail', {campaignId: campaign.id})
      }
    />
  );
}

// Entries are rebuilt after every edit, so props are compared by value.
export const HomeRow = memo(function MemoizedHomeRow({
  entry,
  onBookVisit,
}: HomeRowProps): ReactElement {
  switch (entry.type) {
    case 'groupLabel':
      return (
        <AppText
          variant="badge"
          color="secondaryText"
          style={styles.groupLabel}>
          {entry.text}
        </AppText>
      );
    case 'message':
      return (
        <AppText color="secondaryText" style={styles.message}>
          {entry.text}
        </AppText>
      );
    case 'agendaItem':
      return <AgendaRow item={entry.item} showsDate={entry.showsDate} />;
    case 'unbooked':
      return (
        <UnbookedRow campaign={entry.campaign} onBookVisit={onBookVisit} />
      );
    case 'undated':
      return <CampaignRow campaign={entry.campaign} />;
    case 'payment':
      return (
        <UnsettledPaymentRow
          campaign={entry.campaign}
          payment={entry.payment}
        />
      );
  }
}, isEqual);

const styles = StyleSheet.create({
  groupLabel: {paddingTop: 8},
  message: {paddingVertical: 12},
});
