import type {Campaign} from '../campaign';
import {sumBenefits} from '../Earnings/benefitTotals';
import type {WeddingItem} from '../weddingItem';

export interface WeddingBudget {
  budgetKrw: number;
  spentKrw: number;
  /** 0 while no budget is set. */
  overBudgetKrw: number;
  /** The value of the linked campaigns, each counted once. */
  savedKrw: number;
}

export function buildWeddingBudget(
  items: readonly WeddingItem[],
  campaignsById: ReadonlyMap<string, Campaign>,
): WeddingBudget {
  let budgetKrw = 0;
  let spentKrw = 0;
  const linkedCampaigns = new Set<Campaign>();
  for (const item of items.filter(({deletedAt}) => deletedAt === null)) {
    budgetKrw += item.budgetKrw ?? 0;
    spentKrw += item.actualCostKrw ?? 0;
    const campaign = item.campaignId && campaignsById.get(item.campaignId);
    if (campaign) {
      linkedCampaigns.add(campaign);
    }
  }
  return {
    budgetKrw,
    spentKrw,
    overBudgetKrw: budgetKrw === 0 ? 0 : Math.max(0, spentKrw - budgetKrw),
    savedKrw: sumBenefits(Array.from(linkedCampaigns)).benefitValueKrw,
  };
}
