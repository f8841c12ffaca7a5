import {faBoxOpen} from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import {faNewspaper} from '@fortawesome/free-solid-svg-icons/faNewspaper';
import {faStore} from '@fortawesome/free-solid-svg-icons/faStore';
import {faTicket} from '@fortawesome/free-solid-svg-icons/faTicket';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {getAgendaType} from '../../lib/Domain/agendaItems';
import type {Campaign} from '../../lib/Domain/campaign';
import {findNextItem} from '../../lib/Domain/campaignList';
import {joinLabels} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Countdown} from '../Agenda/Countdown';
import {ListRow} from '../Common/ListRow';
import {StatusBadge} from './StatusBadge';

interface CampaignRowProps {
  campaign: Campaign;
}

const KIND_ICONS = {
  experience: faTicket,
  productSponsor: faBoxOpen,
  visitSponsor: faStore,
  articlePublish: faNewspaper,
};

export const CampaignRow = memo(function MemoizedCampaignRow({
  campaign,
}: CampaignRowProps): ReactElement {
  const navigation = useNavigation();
  const {t, formatDate} = useLocalizer();
  const nextItem = findNextItem(campaign, useToday());
  const date = nextItem?.date ?? campaign.reviewDeadline ?? campaign.publishAt;
  return (
    <ListRow
      icon={KIND_ICONS[campaign.kind]}
      tone={getAgendaType(campaign.kind)}
      title={campaign.title}
      subtitle={joinLabels([
        campaign.siteName ?? t(`campaign.kind.${campaign.kind}`),
        date && formatDate(date),
        nextItem && t(`agenda.event.${nextItem.event}`),
      ])}
      trailing={
        <>
          {nextItem && <Countdown date={nextItem.date} />}
          <StatusBadge campaign={campaign} />
        </>
      }
      onPress={() =>
        navigation.navigate('CampaignDetail', {campaignId: campaign.id})
      }
    />
  );
});
