import {useMemo} from 'react';
import type {ReactElement} from 'react';
import type {LocalDateTime} from '../../lib/Domain/dates';
import {findVisitConflict} from '../../lib/Domain/visitConflicts';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useCampaigns} from '../../lib/Hooks/useRecords';
import {Banner} from '../Common/Banner';

interface VisitConflictWarningProps {
  visitAt: LocalDateTime | null;
  /** The campaign that `visitAt` belongs to, when it is already saved. */
  campaignId: string | null;
}

export function VisitConflictWarning({
  visitAt,
  campaignId,
}: VisitConflictWarningProps): ReactElement | null {
  const {t, formatTime} = useLocalizer();
  const campaigns = useCampaigns();
  const conflict = useMemo(
    () =>
      visitAt === null
        ? null
        : findVisitConflict(campaigns, visitAt, campaignId),
    [campaigns, visitAt, campaignId],
  );
  if (!conflict) {
    return null;
  }
  const time = formatTime(conflict.time);
  return (
    <Banner
      tone="warning"
      message={t('campaign.visitConflict', {time, title: conflict.title})}
    />
  );
}
