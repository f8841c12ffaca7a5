import {type} from 'arktype';
import type {Out, Type} from 'arktype';
import type {Translator} from '../../../locales';
import {
  CAMPAIGN_KINDS,
  PAYMENT_TYPES,
  REVIEW_PLATFORMS,
} from '../../Domain/campaign';
import {isBeforeVisit} from '../../Domain/campaignDates';
import type {LocalDate} from '../../Domain/dates';
import {
  MAX_DEADLINE_OFFSET_DAYS,
  MAX_KEYWORD_COUNT,
  MAX_LINE_LENGTH,
  MAX_MISSION_COUNT,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../Domain/limits';
import {
  defineOptionalAmount,
  defineOptionalField,
  defineOptionalText,
  defineOptionalUrl,
  defineRequiredAmount,
  defineRequiredText,
  defineTextField,
} from '../formFields';
import type {TextFieldSchema} from '../formFields';
import {parseOffsetDays} from './campaignFormValues';
import type {CampaignFormInput, CampaignFormOutput} from './campaignFormValues';

interface DateError {
  path: (string | number)[];
  message: string;
}

function defineTextList(
  t: Translator,
  separator: RegExp,
  limits: {maxCount: number; maxLength: number},
): TextFieldSchema<string[]> {
  return defineTextField<string[]>(text => {
    const entries = new Set(text.split(separator).map(entry => entry.trim()));
    const value = Array.from(entries).filter(entry => entry !== '');
    const isValid =
      value.length <= limits.maxCount &&
      value.every(entry => entry.length <= limits.maxLength);
    return isValid
      ? {value}
      : {errorMessage: t('campaignForm.error.listTooLong', limits)};
  });
}

function defineOffsetDays(t: Translator): TextFieldSchema<number | null> {
  return defineOptionalField<number>(text => {
    const value = parseOffsetDays(text);
    return value === null
      ? {
          errorMessage: t('campaignForm.error.invalidOffset', {
            maxDays: MAX_DEADLINE_OFFSET_DAYS,
          }),
        }
      : {value};
  });
}

function listDateErrors(
  values: CampaignFormOutput,
  today: LocalDate,
  t: Translator,
): DateError[] {
  const {visitDate, visitWindowStart, visitWindowEnd, receivedAt} = values;
  const errors: DateError[] = [];
  const message = t('campaignForm.error.deadlineBeforeVisit');
  if (
    values.deadlineOffsetDays === null &&
    isBeforeVisit(values.reviewDeadline, visitDate)
  ) {
    errors.push({path: ['reviewDeadline'], message});
  }
  values.reviewTargets.forEach(({deadline}, index) => {
    if (isBeforeVisit(deadline, visitDate)) {
      errors.push({path: ['reviewTargets', index, 'deadline'], message});
    }
  });
  if (visitWindowStart && visitWindowEnd && visitWindowEnd < visitWindowStart) {
    errors.push({
      path: ['visitWindowEnd'],
      message: t('campaignForm.error.reversedWindow'),
    });
  }
  if (receivedAt && receivedAt > today) {
    errors.push({
      path: ['receivedAt'],
      message: t('campaignForm.error.futureReceipt'),
    });
  }
  return errors;
}

export function createCampaignFormSchema(
  t: Translator,
  today: LocalDate,
): Type<(input: CampaignFormInput) => Out<CampaignFormOutput>> {
  const pickedValue = type('string | null');
  return type({
    title: defineRequiredText(t, MAX_TITLE_LENGTH),
    brand: defineOptionalText(t, MAX_TITLE_LENGTH),
    kind: type.enumerated(...CAMPAIGN_KINDS),
    visitDate: pickedValue,
    visitTime: pickedValue,
    visitWindowStart: pickedValue,
    visitWindowEnd: pickedValue,
    receivedAt: pickedValue,
    draftDeadline: pickedValue,
    publishAt: pickedValue,
    reviewDeadline: pickedValue,
    deadlineOffsetDays: defineOffsetDays(t),
    siteName: defineOptionalText(t, MAX_NAME_LENGTH),
    sourceUrl: defineOptionalUrl(t),
    address: defineOptionalText(t, MAX_LINE_LENGTH),
    contactPhone: defineOptionalText(t, MAX_NAME_LENGTH),
    benefitValueKrw: defineOptionalAmount(t),
    expenseKrw: defineOptionalAmount(t),
    keywords: defineTextList(t, /[,，#＃\n]/, {
      maxCount: MAX_KEYWORD_COUNT,
      maxLength: MAX_NAME_LENGTH,
    }),
    missions: defineTextList(t, /\n/, {
      maxCount: MAX_MISSION_COUNT,
      maxLength: MAX_LINE_LENGTH,
    }),
    notes: defineOptionalText(t, MAX_NOTES_LENGTH),
    reviewTargets: type({
      id: 'string',
      platform: type.enumerated(...REVIEW_PLATFORMS),
      otherName: defineOptionalText(t, MAX_NAME_LENGTH),
      deadline: pickedValue,
    }).array(),
    payments: type({
      id: 'string',
      type: type.enumerated(...PAYMENT_TYPES),
      amountKrw: defineRequiredAmount(t),
      hasWithholding: 'boolean',
      expectedAt: pickedValue,
      settledAt: pickedValue,
    }).array(),
  }).pipe((values, context) => {
    listDateErrors(values, today, t).forEach(error => context.error(error));
    return values;
  });
}
