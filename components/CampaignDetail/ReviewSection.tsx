import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faPenNib} from '@fortawesome/free-solid-svg-icons/faPenNib';
import {faShareNodes} from '@fortawesome/free-solid-svg-icons/faShareNodes';
import type {ReactElement} from 'react';
import {getAgendaType} from '../../lib/Domain/agendaItems';
import type {Campaign, ReviewTarget} from '../../lib/Domain/campaign';
import {getTargetDeadline} from '../../lib/Domain/campaignDates';
import {getZonedDate} from '../../lib/Domain/dates';
import {isActive, isTargetPosted} from '../../lib/Domain/status';
import {
  formatCountdown,
  getPlatformLabel,
  joinLabels,
} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useExternalActions} from '../../lib/Hooks/useExternalActions';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile} from '../../lib/Hooks/useRecords';
import {layout} from '../../styles/layout';
import {Badge} from '../Common/Badge';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {SectionHeader} from '../Common/SectionHeader';

interface ReviewSectionProps {
  campaign: Campaign;
  onEditUrl(target: ReviewTarget): void;
}

interface ReviewRowProps extends ReviewSectionProps {
  target: ReviewTarget;
}

const PLATFORM_ICONS = {
  blog: faPenNib,
  instagram: faCamera,
  other: faShareNodes,
};

function ReviewRow({
  campaign,
  target,
  onEditUrl,
}: ReviewRowProps): ReactElement {
  const {t, formatDate} = useLocalizer();
  const {openWebUrl} = useExternalActions();
  const {timezone} = useProfile();
  const today = useToday();
  const platform = getPlatformLabel(target, t);
  const {postedUrl, postedAt} = target;

  if (postedUrl !== null) {
    const postedDate = getZonedDate(postedAt ?? target.updatedAt, timezone);
    return (
      <ListRow
        icon={faCheck}
        tone="success"
        title={platform}
        subtitle={t('campaignDetail.postedOn', {date: formatDate(postedDate)})}
        trailing={<Badge label={t('campaign.status.posted')} tone="success" />}
        action={
          <IconButton
            icon={faArrowUpRightFromSquare}
            label={t('campaignDetail.openReview', {platform})}
            color="primary"
            size={14}
            onPress={() => openWebUrl(postedUrl)}
            style={layout.trailingIconButton}
          />
        }
        onPress={() => onEditUrl(target)}
      />
    );
  }

  const deadline = getTargetDeadline(campaign, target);
  const isDue = deadline !== null && isActive(campaign);
  return (
    <ListRow
      icon={PLATFORM_ICONS[target.platform]}
      tone={isDue && deadline < today ? 'danger' : getAgendaType(campaign.kind)}
      title={platform}
      subtitle={joinLabels([
        deadline === null
          ? t('campaignDetail.noDeadline')
          : t('campaignDetail.dueOn', {date: formatDate(deadline)}),
        isDue ? formatCountdown(deadline, today) : null,
      ])}
      action={
        <Button
          isCompact
          variant="tint"
          label={t('campaignDetail.addUrl')}
          accessibilityLabel={`${platform} ${t('campaignDetail.addUrl')}`}
          onPress={() => onEditUrl(target)}
        />
      }
    />
  );
}

export function ReviewSection(props: ReviewSectionProps): ReactElement | null {
  const {t} = useLocalizer();
  const {reviewTargets} = props.campaign;
  if (reviewTargets.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('campaignDetail.section.reviews', {
          postedCount: reviewTargets.filter(isTargetPosted).length,
          targetCount: reviewTargets.length,
        })}
      />
      <Card>
        {reviewTargets.map(target => (
          <ReviewRow key={target.id} target={target} {...props} />
        ))}
      </Card>
    </>
  );
}
