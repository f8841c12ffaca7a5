import {type} from 'arktype';
import {
  amountSchema,
  dateSchema,
  idSchema,
  notesSchema,
  timestampSchema,
  titleSchema,
} from './fieldSchemas';

export const WEDDING_CATEGORIES = [
  'venue',
  'studio',
  'dress',
  'makeup',
  'gifts',
  'household',
  'custom',
] as const;

export const weddingItemSchema = type({
  '+': 'reject',
  id: idSchema,
  userId: idSchema,
  category: type.enumerated(...WEDDING_CATEGORIES),
  title: titleSchema,
  done: 'boolean',
  dueAt: dateSchema.or('null'),
  budgetKrw: amountSchema.or('null'),
  actualCostKrw: amountSchema.or('null'),
  campaignId: idSchema.or('null'),
  notes: notesSchema.or('null'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.or('null'),
});

export type WeddingItem = typeof weddingItemSchema.infer;
export type WeddingCategory = WeddingItem['category'];
