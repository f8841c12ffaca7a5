import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faNewspaper} from '@fortawesome/free-solid-svg-icons/faNewspaper';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {faRing} from '@fortawesome/free-solid-svg-icons/faRing';
import {useNavigation} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {isOverdue} from '../../lib/Domain/agenda';
import type {AgendaItem} from '../../lib/Domain/agendaItems';
import {describeAgendaItem, joinLabels} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {StatusBadge} from '../Campaign/StatusBadge';
import {Badge} from '../Common/Badge';
import {ListRow} from '../Common/ListRow';
import {Countdown} from './Countdown';

interface AgendaRowProps {
  item: AgendaItem;
  /** Set in a list that spans several days. */
  showsDate: boolean;
}

const EVENT_ICONS = {
  visit: faLocationDot,
  visitWindowEnd: faCalendarCheck,
  draftDeadline: faFileLines,
  publish: faNewspaper,
  reviewDeadline: faPenNib,
  weddingDue: faRing,
};

function AgendaBadge({item}: Pick<AgendaRowProps, 'item'>): ReactElement {
  const {t} = useLocalizer();
  if (item.isDone) {
    return <Badge label={t('agenda.done')} tone="success" />;
  }
  return item.event === 'weddingDue' ? (
    <Badge label={t('agenda.todo')} tone="neutral" />
  ) : (
    <StatusBadge campaign={item.campaign} />
  );
}

// Agenda items are rebuilt after every edit, so props are compared by value.
export const AgendaRow = memo(function MemoizedAgendaRow({
  item,
  showsDate,
}: AgendaRowProps): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const today = useToday();
  const openTone = isOverdue(item, today) ? 'danger' : item.type;
  const isPastVisit = item.event === 'visit' && item.date < today;

  function openItem(): void {
    if (item.event === 'weddingDue') {
      navigation.navigate('WeddingItemForm', {itemId: item.weddingItem.id});
    } else {
      navigation.navigate('CampaignDetail', {campaignId: item.campaign.id});
    }
  }

  return (
    <ListRow
      icon={item.isDone ? faCheck : EVENT_ICONS[item.event]}
      tone={item.isDone ? 'success' : openTone}
      title={item.title}
      subtitle={joinLabels([
        showsDate ? localizer.formatDate(item.date) : null,
        describeAgendaItem(item, localizer),
      ])}
      trailing={
        <>
          {showsDate && !item.isDone && !isPastVisit && (
            <Countdown date={item.date} />
          )}
          <AgendaBadge item={item} />
        </>
      }
      onPress={openItem}
    />
  );
}, isEqual);
