import {type} from 'arktype';
import type {Out, Type} from 'arktype';
import {MAX_NOTES_LENGTH, MAX_TITLE_LENGTH} from '../../lib/Domain/limits';
import {weddingItemSchema} from '../../lib/Domain/weddingItem';
import type {WeddingCategory, WeddingItem} from '../../lib/Domain/weddingItem';
import {
  defineOptionalAmount,
  defineOptionalText,
  defineRequiredText,
} from '../../lib/Helpers/formFields';
import type {Translator} from '../../locales';

type TextFieldName = 'title' | 'budgetKrw' | 'actualCostKrw' | 'notes';
type ChoiceFields = Pick<
  WeddingItem,
  'category' | 'done' | 'dueAt' | 'campaignId'
>;

/** The form's state, with text as typed. */
export type WeddingItemValues = ChoiceFields & Record<TextFieldName, string>;

/** The form's validated output. */
export type WeddingItemFields = ChoiceFields & Pick<WeddingItem, TextFieldName>;

type FormSchema = Type<
  ChoiceFields & {
    [Name in TextFieldName]: (text: string) => Out<WeddingItem[Name]>;
  }
>;

export function createWeddingItemSchema(t: Translator): FormSchema {
  return type({
    '...': weddingItemSchema.pick('category', 'done', 'dueAt', 'campaignId'),
    title: defineRequiredText(t, MAX_TITLE_LENGTH),
    budgetKrw: defineOptionalAmount(t),
    actualCostKrw: defineOptionalAmount(t),
    notes: defineOptionalText(t, MAX_NOTES_LENGTH),
  });
}

export function createBlankValues(
  category: WeddingCategory,
): WeddingItemValues {
  return {
    category,
    done: false,
    dueAt: null,
    campaignId: null,
    title: '',
    budgetKrw: '',
    actualCostKrw: '',
    notes: '',
  };
}

export function toFormValues(item: WeddingItem): WeddingItemValues {
  const {category, done, dueAt, campaignId, title} = item;
  return {
    category,
    done,
    dueAt,
    campaignId,
    title,
    budgetKrw: String(item.budgetKrw ?? ''),
    actualCostKrw: String(item.actualCostKrw ?? ''),
    notes: item.notes ?? '',
  };
}
