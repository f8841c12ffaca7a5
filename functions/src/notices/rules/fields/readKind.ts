import type {CampaignKind} from '../../../../../lib/Domain/campaign';
import {
  ARTICLE_PATTERN,
  CAMPAIGN_TYPE_PATTERN,
  DELIVERY_PATTERN,
  EXPERIENCE_PATTERN,
  SELECTION_PATTERN,
  SITE_NAME_PATTERN,
  SPONSORSHIP_PATTERN,
  VISIT_OFFER_PATTERN,
} from '../vocabulary/campaigns';

/** The name of a fee does not count: "협찬비". */
export function namesCampaignType(text: string): boolean {
  return CAMPAIGN_TYPE_PATTERN.test(text.replace(/협찬비|광고비/g, ''));
}

/** On a page about a 체험단, "기자단" on a line of its own is a menu entry. */
function isArticle(prose: string): boolean {
  return ARTICLE_PATTERN.test(
    prose.includes('체험') ? prose.replace(/^기자단$/m, '') : prose,
  );
}

/** Returns `null` when `prose` has no word that tells the kinds apart. */
export function readKind(
  prose: string,
  hasVisit: boolean,
): CampaignKind | null {
  if (isArticle(prose) && !hasVisit) {
    return 'articlePublish';
  }
  if (EXPERIENCE_PATTERN.test(prose) || SITE_NAME_PATTERN.test(prose)) {
    return 'experience';
  }
  const isDelivered = !hasVisit && DELIVERY_PATTERN.test(prose);
  if (SPONSORSHIP_PATTERN.test(prose)) {
    return hasVisit || (!isDelivered && VISIT_OFFER_PATTERN.test(prose))
      ? 'visitSponsor'
      : 'productSponsor';
  }
  if (SELECTION_PATTERN.test(prose)) {
    return 'experience';
  }
  return isDelivered ? 'productSponsor' : null;
}
