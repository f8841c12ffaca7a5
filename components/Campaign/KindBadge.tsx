import type {ReactElement} from 'react';
import {getAgendaType} from '../../lib/Domain/agendaItems';
import type {CampaignKind} from '../../lib/Domain/campaign';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Badge} from '../Common/Badge';

interface KindBadgeProps {
  kind: CampaignKind;
}

export function KindBadge({kind}: KindBadgeProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <Badge label={t(`campaign.kind.${kind}`)} tone={getAgendaType(kind)} />
  );
}
