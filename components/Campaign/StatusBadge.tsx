import type {ReactElement} from 'react';
import type {Campaign, CampaignStatus} from '../../lib/Domain/campaign';
import {getStatusLabel} from '../../lib/Helpers/labels';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import type {Tone} from '../../styles/theme';
import {Badge} from '../Common/Badge';

interface StatusBadgeProps {
  campaign: Campaign;
}

const STATUS_TONES: Record<CampaignStatus, Tone> = {
  selected: 'neutral',
  scheduled: 'primary',
  visited: 'primary',
  drafting: 'warning',
  posted: 'success',
  settled: 'success',
  cancelled: 'neutral',
};

export function StatusBadge({campaign}: StatusBadgeProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <Badge
      label={getStatusLabel(campaign, t)}
      tone={STATUS_TONES[campaign.status]}
    />
  );
}
