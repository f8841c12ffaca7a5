import {compareDates, MAX_DATE} from '../dates';
import {WEDDING_CATEGORIES} from '../weddingItem';
import type {WeddingCategory, WeddingItem} from '../weddingItem';

export interface CategoryProgress {
  category: WeddingCategory;
  itemCount: number;
  doneCount: number;
  /** Rounded down, so 100 means that every item is done. */
  donePercent: number;
}

export interface ChecklistCategory extends CategoryProgress {
  items: WeddingItem[];
}

/** Ignores `done`, so a row does not move when it is ticked. */
function compareItems(left: WeddingItem, right: WeddingItem): number {
  return (
    compareDates(left.dueAt ?? MAX_DATE, right.dueAt ?? MAX_DATE) ||
    left.createdAt - right.createdAt
  );
}

function listMatchingItems(
  items: readonly WeddingItem[],
  isMatch: (item: WeddingItem) => boolean,
): WeddingItem[] {
  return items
    .filter(item => item.deletedAt === null && isMatch(item))
    .sort(compareItems);
}

/** Returns every category, including the empty ones. */
export function buildChecklist(
  allItems: readonly WeddingItem[],
): ChecklistCategory[] {
  return WEDDING_CATEGORIES.map(category => {
    const items = listMatchingItems(
      allItems,
      item => item.category === category,
    );
    const itemCount = items.length;
    const doneCount = items.filter(item => item.done).length;
    const donePercent =
      itemCount === 0 ? 0 : Math.floor((doneCount * 100) / itemCount);
    return {category, items, itemCount, doneCount, donePercent};
  });
}

export function listLinkedItems(
  items: readonly WeddingItem[],
  campaignId: string,
): WeddingItem[] {
  return listMatchingItems(items, item => item.campaignId === campaignId);
}
