import {createBlankPayment, createBlankReviewTarget} from '../blankRecords';
import type {Campaign, Payment, ReviewTarget} from '../campaign';
import {deriveReviewDeadline, getTargetDeadline} from '../campaignDates';
import {MAX_KEYWORD_COUNT, MAX_NOTICE_LENGTH} from '../limits';
import type {AiDraft} from './importState';
import type {DraftReviewTarget, DraftValues} from './noticeDraft';

type TargetName = Pick<ReviewTarget, 'platform' | 'otherName'>;

export function isSameTarget(left: TargetName, right: TargetName): boolean {
  return left.platform === right.platform && left.otherName === right.otherName;
}

/** True when the draft's fixed deadline concerns only some of the campaign's platforms. */
function isPartialDeadline(campaign: Campaign, values: DraftValues): boolean {
  return (
    campaign.reviewDeadline !== null &&
    values.reviewDeadline !== null &&
    values.reviewTargets.length > 0 &&
    campaign.reviewTargets.some(
      target =>
        !values.reviewTargets.some(named => isSameTarget(named, target)),
    )
  );
}

function applyDeadlines(
  campaign: Campaign,
  values: DraftValues,
  generateId: () => string,
): Campaign {
  const {reviewDeadline, deadlineOffsetDays} = values;
  const replacesDeadline =
    (reviewDeadline ?? deadlineOffsetDays) !== null &&
    !isPartialDeadline(campaign, values);

  function getOwnDeadline(
    target: ReviewTarget,
    named: DraftReviewTarget,
  ): ReviewTarget['deadline'] {
    if (replacesDeadline) {
      return named.deadline;
    }
    const deadline = named.deadline ?? reviewDeadline;
    const isUnchanged =
      deadline === null || deadline === getTargetDeadline(campaign, target);
    return isUnchanged ? target.deadline : deadline;
  }

  const addedTargets = values.reviewTargets
    .filter(
      named =>
        !campaign.reviewTargets.some(target => isSameTarget(named, target)),
    )
    .map(({platform, otherName}) => ({
      ...createBlankReviewTarget({
        id: generateId(),
        campaignId: campaign.id,
        platform,
      }),
      otherName,
    }));
  const reviewTargets = [...campaign.reviewTargets, ...addedTargets].map(
    target => {
      const named = values.reviewTargets.find(candidate =>
        isSameTarget(candidate, target),
      );
      return named
        ? {...target, deadline: getOwnDeadline(target, named)}
        : target;
    },
  );
  return replacesDeadline
    ? {...campaign, reviewTargets, reviewDeadline, deadlineOffsetDays}
    : {...campaign, reviewTargets};
}

/** A fee updates the payment with its amount, or else an unsettled one of its type. */
function applyFees(
  campaign: Campaign,
  {fees}: DraftValues,
  generateId: () => string,
): Payment[] {
  const paymentsById = new Map(
    campaign.payments.map(payment => [payment.id, payment]),
  );
  const matchedIds = new Set<string>();
  for (const {type, amountKrw, expectedAt, hasWithholding} of fees) {
    const candidates = campaign.payments.filter(
      payment => payment.type === type && !matchedIds.has(payment.id),
    );
    const payment =
      candidates.find(candidate => candidate.amountKrw === amountKrw) ??
      candidates.find(candidate => !candidate.settled) ??
      createBlankPayment({
        id: generateId(),
        campaignId: campaign.id,
        type,
        amountKrw,
      });
    matchedIds.add(payment.id);
    paymentsById.set(payment.id, {
      ...payment,
      amountKrw,
      expectedAt: expectedAt ?? payment.expectedAt,
      hasWithholding: hasWithholding || payment.hasWithholding,
    });
  }
  return Array.from(paymentsById.values());
}

/** Keeps the earlier notice too, unless both together exceed the limit. */
function appendSourceText(earlierText: string | null, text: string): string {
  if (earlierText === null) {
    return text;
  }
  const joinedText = `${earlierText}\n\n———\n\n${text}`;
  const isAppendable =
    !earlierText.includes(text) && joinedText.length <= MAX_NOTICE_LENGTH;
  return isAppendable ? joinedText : earlierText;
}

/** Fills a blank campaign, or updates an existing one. What the notice does not mention stays. */
export function applyDraft(
  campaign: Campaign,
  draft: AiDraft,
  generateId: () => string,
): Campaign {
  const values = draft.proposedJson;
  const isBlank = campaign.title === '';
  const edited: Campaign = {
    ...applyDeadlines(campaign, values, generateId),
    ...(isBlank && {
      title: values.title,
      kind: values.kind,
      createdBy: draft.origin,
    }),
    visitAt: values.visitAt ?? campaign.visitAt,
    visitWindowStart: values.visitWindowStart ?? campaign.visitWindowStart,
    visitWindowEnd: values.visitWindowEnd ?? campaign.visitWindowEnd,
    receivedAt: campaign.receivedAt ?? values.receivedAt,
    draftDeadline: values.draftDeadline ?? campaign.draftDeadline,
    publishAt: values.publishAt ?? campaign.publishAt,
    benefitValueKrw: values.benefitValueKrw ?? campaign.benefitValueKrw,
    siteName: values.siteName ?? campaign.siteName,
    sourceUrl: values.sourceUrl ?? campaign.sourceUrl,
    address: values.address ?? campaign.address,
    contactPhone: values.contactPhone ?? campaign.contactPhone,
    keywords: Array.from(
      new Set([...campaign.keywords, ...values.keywords]),
    ).slice(0, MAX_KEYWORD_COUNT),
    payments: applyFees(campaign, values, generateId),
    sourceText: appendSourceText(campaign.sourceText, draft.sourceText),
  };
  return {...edited, reviewDeadline: deriveReviewDeadline(edited)};
}
