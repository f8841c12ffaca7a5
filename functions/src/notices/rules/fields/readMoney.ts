import type {
  CampaignKind,
  PaymentType,
} from '../../../../../lib/Domain/campaign';
import type {
  StatedAmount,
  StatedCampaign,
  StatedDate,
} from '../../noticeExtractor';
import {findLabels, quoteWithLabel} from '../mentions/findLabels';
import type {LabelledMention} from '../mentions/findLabels';
import {joinProse} from '../mentions/findMentions';
import type {ParsedSentence} from '../mentions/findMentions';
import {
  AMOUNT_LABELS,
  EXPENSE_NAME_PATTERN,
  GOODS_SUFFIX_PATTERN,
  NET_AMOUNT_PATTERN,
  NO_WITHHOLDING_PATTERN,
  PAYING_VERB_PATTERN,
  READER_PAYS_PATTERN,
  WITHHOLDING_PATTERN,
} from '../vocabulary/amounts';
import type {AmountLabel} from '../vocabulary/amounts';

type LabelledAmount = LabelledMention<number, AmountLabel>;
type AmountRole = Exclude<AmountLabel, 'payment'>;

const PAYER_CONTEXT_LENGTH = 40;

/** True for an amount that ends a note or is a whole answer: "블로그 18000원", "9만원입니다". */
function standsAlone({before, after}: LabelledAmount): boolean {
  return (
    /^(?:입니다|이에요|이요)?(?:[.,!]|$)|^ for the (?:post|reel|collab)/.test(
      after,
    ) && /(?:^|, |까지 |발행 |블로그 |\d )$/.test(before)
  );
}

function getAmountRole(
  amount: LabelledAmount,
  kind: CampaignKind,
  previousType: PaymentType | null,
): AmountRole {
  const {clauseBefore, clauseAfter, sentence} = amount;
  const label =
    amount.label?.side === 'heading' && sentence.speaker ? null : amount.label;
  const mainFeeType =
    kind === 'articlePublish' || kind === 'experience'
      ? 'articleFee'
      : 'sponsorFee';
  if (GOODS_SUFFIX_PATTERN.test(clauseAfter)) {
    return 'benefit';
  }
  const isNamedFee =
    label?.value === 'articleFee' || label?.value === 'sponsorFee';
  const payerContext = isNamedFee
    ? clauseAfter
    : sentence.text.slice(amount.end, amount.end + PAYER_CONTEXT_LENGTH);
  if (
    READER_PAYS_PATTERN.test(payerContext.split('(')[0]) ||
    NET_AMOUNT_PATTERN.test(clauseBefore)
  ) {
    return 'unrelated';
  }
  if (
    label?.value === 'benefit' &&
    !amount.hasNextInClause &&
    AMOUNT_LABELS.reimbursement.test(clauseAfter)
  ) {
    return 'reimbursement';
  }
  if (label) {
    return label.value === 'payment' ? mainFeeType : label.value;
  }
  if (previousType && (amount.isRevision || standsAlone(amount))) {
    return previousType;
  }
  if (
    previousType &&
    EXPENSE_NAME_PATTERN.test(clauseBefore) &&
    /^(?:$|[.,)]| ?(?:별도 )?(?:지급|지원))/.test(clauseAfter)
  ) {
    return 'other';
  }
  const isPaid =
    PAYING_VERB_PATTERN.test(clauseAfter) ||
    (kind !== 'experience' && standsAlone(amount));
  if (!isPaid) {
    return 'unrelated';
  }
  return EXPENSE_NAME_PATTERN.test(clauseBefore) ? 'other' : mainFeeType;
}

/** Includes the name of the goods: "촬영권 45만원 상당". */
function toBenefitValue({
  sentence,
  clauseBefore,
  clauseAfter,
  start,
  end,
  value,
}: LabelledAmount): StatedAmount {
  const prefixLength =
    /[가-힣A-Za-z]{2,12} $/.exec(clauseBefore)?.[0].length ?? 0;
  const suffixLength = GOODS_SUFFIX_PATTERN.exec(clauseAfter)?.[0].length ?? 0;
  return {
    amountKrw: value,
    quote: sentence.text.slice(start - prefixLength, end + suffixLength),
  };
}

/** A later amount of the same type replaces the earlier one, unless both are listed side by side. */
function getFeeKey(amount: LabelledAmount, type: PaymentType): string {
  const {label, sentence} = amount;
  return type === 'other' && label
    ? sentence.text.slice(label.start, label.end)
    : type;
}

export function readMoney(
  sentences: ParsedSentence[],
  kind: CampaignKind,
  expectedAt: StatedDate | null,
): Pick<StatedCampaign, 'fees' | 'benefitValue'> {
  const prose = joinProse(sentences);
  const hasWithholding =
    WITHHOLDING_PATTERN.test(prose) && !NO_WITHHOLDING_PATTERN.test(prose);
  const amounts = findLabels(
    sentences.flatMap(sentence => sentence.amounts),
    AMOUNT_LABELS,
    ['benefit', 'unrelated'],
  );

  const fees = new Map<string, StatedCampaign['fees'][number]>();
  let benefitValue: StatedAmount | null = null;
  let previousType: PaymentType | null = null;
  for (const amount of amounts.filter(({value}) => value > 0)) {
    const role = getAmountRole(amount, kind, previousType);
    if (role === 'benefit') {
      benefitValue ??= toBenefitValue(amount);
    } else if (role !== 'unrelated') {
      previousType = role;
      if (!amount.isSuperseded) {
        const quote = quoteWithLabel(amount);
        fees.set(getFeeKey(amount, role), {
          type: role,
          amountKrw: amount.value,
          hasWithholding,
          expectedAt,
          quote,
        });
      }
    }
  }
  return {fees: [...fees.values()], benefitValue};
}
