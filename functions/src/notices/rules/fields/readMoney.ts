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
import {hasHangul} from '../textSpans';
import {
  AGREED_AMOUNT_AFTER_PATTERN,
  AMOUNT_END_PATTERN,
  AMOUNT_LABELS,
  EXPENSE_AFTER_PATTERN,
  EXPENSE_NAME_PATTERN,
  GOODS_SUFFIX_PATTERN,
  NET_AMOUNT_PATTERN,
  NO_WITHHOLDING_PATTERN,
  PAYING_VERB_PATTERN,
  PRICE_INTRODUCTION_PATTERN,
  READER_PAYS_PATTERN,
  WITHHOLDING_PATTERN,
} from '../vocabulary/amounts';
import type {AmountLabel} from '../vocabulary/amounts';
import {findNames} from './findNames';
import {findPlatformNames} from './readPlatforms';

type LabelledAmount = LabelledMention<number, AmountLabel>;

interface AssignedFee extends LabelledAmount {
  type: PaymentType;
}

const PAYER_CONTEXT_LENGTH = 40;

/** True for an amount that is the price of nothing: "블로그 18000원", "9만원입니다". */
function standsAlone({clauseBefore, after}: LabelledAmount): boolean {
  const lastWord = clauseBefore.trimEnd().split(' ').at(-1) ?? '';
  return (
    AMOUNT_END_PATTERN.test(after) &&
    !PRICE_INTRODUCTION_PATTERN.test(lastWord) &&
    findNames(lastWord).length === 0
  );
}

function isPaidByReader({label, sentence, end}: LabelledAmount): boolean {
  const isNamedFee =
    label?.value === 'articleFee' || label?.value === 'sponsorFee';
  const context = sentence.text.slice(end, end + PAYER_CONTEXT_LENGTH);
  return !isNamedFee && READER_PAYS_PATTERN.test(context.split('(')[0]);
}

function inferAmountRole(
  amount: LabelledAmount,
  kind: CampaignKind,
  previousFee: AssignedFee | null,
): AmountLabel {
  const {clauseBefore, clauseAfter, isRevision, sentence} = amount;
  const isPaid = PAYING_VERB_PATTERN.test(clauseAfter);
  const isExpense =
    EXPENSE_NAME_PATTERN.test(clauseBefore) ||
    EXPENSE_AFTER_PATTERN.test(clauseAfter);
  if (isExpense) {
    const isListedWithFee =
      previousFee !== null &&
      (previousFee.sentence === sentence || clauseAfter === '');
    return isPaid || isListedWithFee ? 'other' : 'unrelated';
  }
  if (
    previousFee &&
    (isRevision ||
      AGREED_AMOUNT_AFTER_PATTERN.test(clauseAfter) ||
      (standsAlone(amount) && clauseBefore.length === amount.start))
  ) {
    return previousFee.type;
  }
  return (isPaid && !clauseAfter.includes('지원')) ||
    (kind !== 'experience' && !previousFee && standsAlone(amount))
    ? 'payment'
    : 'unrelated';
}

function getAmountRole(
  amount: LabelledAmount,
  kind: CampaignKind,
  previousFee: AssignedFee | null,
): AmountLabel {
  const {label, clauseBefore, clauseAfter, hasNextInClause} = amount;
  if (GOODS_SUFFIX_PATTERN.test(clauseAfter)) {
    return 'benefit';
  }
  if (isPaidByReader(amount) || NET_AMOUNT_PATTERN.test(clauseBefore)) {
    return 'unrelated';
  }
  if (
    label?.value === 'benefit' &&
    !hasNextInClause &&
    AMOUNT_LABELS.reimbursement.test(clauseAfter)
  ) {
    return 'reimbursement';
  }
  // "주차비는 시간당 2,000원" is a price, and "주차비 2,000원" is an allowance.
  if (
    label?.value === 'other' &&
    !label.isAdjacent &&
    hasHangul(clauseBefore)
  ) {
    return PAYING_VERB_PATTERN.test(clauseAfter) ? 'other' : 'unrelated';
  }
  return label?.value ?? inferAmountRole(amount, kind, previousFee);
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
    /(?<![^\s(])[가-힣A-Za-z]{2,12} $/.exec(clauseBefore)?.[0].length ?? 0;
  const suffixLength = GOODS_SUFFIX_PATTERN.exec(clauseAfter)?.[0].length ?? 0;
  return {
    amountKrw: value,
    quote: sentence.text.slice(start - prefixLength, end + suffixLength),
  };
}

/** Tells apart fees of one type: allowances by their name, and others by their platform. */
function getFeeName({
  type,
  label,
  sentence,
  clauseBefore,
}: AssignedFee): string {
  if (type === 'other') {
    return label ? sentence.text.slice(label.start, label.end) : clauseBefore;
  }
  return findPlatformNames(clauseBefore).at(-1) ?? '';
}

/** A fee that is repeated or corrected replaces its earlier statement. */
function selectCurrentFees(fees: AssignedFee[]): AssignedFee[] {
  const currentFees = new Map<string, AssignedFee>();
  const latestNames = new Map<PaymentType, string>();
  for (const fee of fees.filter(({isSuperseded}) => !isSuperseded)) {
    const ownName = getFeeName(fee);
    const latestName = latestNames.get(fee.type) ?? ownName;
    const name = ownName === '' || latestName === '' ? latestName : ownName;
    latestNames.set(fee.type, name);
    currentFees.set(`${fee.type} ${name}`, fee);
  }
  return [...currentFees.values()];
}

export function readMoney(
  sentences: ParsedSentence[],
  kind: CampaignKind,
  expectedAt: StatedDate | null,
): Pick<StatedCampaign, 'fees' | 'benefitValue'> {
  const mainFeeType =
    kind === 'articlePublish' || kind === 'experience'
      ? 'articleFee'
      : 'sponsorFee';
  const amounts = findLabels(
    sentences.flatMap(sentence => sentence.amounts),
    AMOUNT_LABELS,
    ['benefit', 'unrelated'],
  );
  const fees: AssignedFee[] = [];
  let benefitValue: StatedAmount | null = null;
  for (const amount of amounts.filter(({value}) => value > 0)) {
    const role = getAmountRole(amount, kind, fees.at(-1) ?? null);
    if (role === 'benefit') {
      benefitValue ??= toBenefitValue(amount);
    } else if (role !== 'unrelated') {
      fees.push({...amount, type: role === 'payment' ? mainFeeType : role});
    }
  }

  const prose = joinProse(sentences);
  const hasWithholding =
    WITHHOLDING_PATTERN.test(prose) && !NO_WITHHOLDING_PATTERN.test(prose);
  return {
    fees: selectCurrentFees(fees).map(fee => ({
      type: fee.type,
      amountKrw: fee.value,
      hasWithholding,
      expectedAt,
      quote: quoteWithLabel(fee),
    })),
    benefitValue,
  };
}
