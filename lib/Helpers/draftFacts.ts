import type {Campaign} from '../Domain/campaign';
import {isSameTarget} from '../Domain/Notice/applyDraft';
import type {DraftValues} from '../Domain/Notice/noticeDraft';
import {listCampaignFacts} from './campaignFacts';
import type {Fact} from './campaignFacts';
import type {Localizer} from './localizer';

function findQuotes(
  {key, payment, reviewTarget}: Fact,
  values: DraftValues,
): (string | null | undefined)[] {
  if (payment) {
    const fee = values.fees.find(
      ({type, amountKrw}) =>
        type === payment.type && amountKrw === payment.amountKrw,
    );
    return [fee?.quote, fee?.expectedAtQuote];
  }
  if (reviewTarget) {
    return [
      values.reviewTargets.find(named => isSameTarget(named, reviewTarget))
        ?.quote,
    ];
  }
  const fieldQuotes: Partial<Record<string, string>> = values.quotes;
  return [fieldQuotes[key]];
}

/**
 * Lists what a draft changes in `base`, which is blank for a new campaign. Each
 * detail holds the previous value and the phrases that the new one came from.
 */
export function listDraftFacts(
  base: Campaign,
  edited: Campaign,
  values: DraftValues,
  localizer: Localizer,
): Fact[] {
  const baseFacts = listCampaignFacts(base, localizer);
  return listCampaignFacts(edited, localizer).flatMap(fact => {
    const baseFact = baseFacts.find(({key}) => key === fact.key);
    const isSameValue = baseFact?.value === fact.value;
    if (isSameValue && baseFact.detail === fact.detail) {
      return [];
    }
    const quotes = findQuotes(fact, values).filter(Boolean);
    const detailLines = [
      baseFact &&
        !isSameValue &&
        localizer.t('noticeImport.previousValue', {value: baseFact.value}),
      // The quote of a deadline offset already says what its detail would.
      (fact.payment || quotes.length === 0) && fact.detail,
      ...quotes.map(quote => `“${quote}”`),
    ];
    return {...fact, detail: detailLines.filter(Boolean).join('\n')};
  });
}
