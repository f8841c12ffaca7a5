import type {StatedCampaign, StatedDeadline} from '../../noticeExtractor';

export function isDeadlineStated({date, offset}: StatedDeadline): boolean {
  return date !== null || offset !== null;
}

export function hasPostingDate({
  publishAt,
  reviewDeadline,
  reviewTargets,
}: StatedCampaign): boolean {
  return (
    publishAt !== null ||
    [reviewDeadline, ...reviewTargets.map(target => target.deadline)].some(
      isDeadlineStated,
    )
  );
}
