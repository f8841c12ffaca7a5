import type {AgendaItem} from './agendaItems';

export type AppLink =
  | {target: 'home'}
  | {target: 'import'}
  | {target: 'wedding'}
  | {target: 'campaign'; campaignId: string};

const URL_PREFIX = 'magamkok://';

export const HOME_URL = `${URL_PREFIX}home`;

export function getAgendaItemUrl(item: AgendaItem): string {
  return item.event === 'weddingDue'
    ? `${URL_PREFIX}wedding`
    : `${URL_PREFIX}campaign/${item.campaign.id}`;
}

/** Returns `null` for another scheme; an unknown path opens Home. */
export function parseAppLink(url: string): AppLink | null {
  if (!url.toLowerCase().startsWith(URL_PREFIX)) {
    return null;
  }
  const [path] = url.slice(URL_PREFIX.length).split(/[?#]/);
  const [target, campaignId] = path.split('/');
  if (target === 'campaign' && campaignId) {
    return {target, campaignId};
  }
  return target === 'wedding' || target === 'import'
    ? {target}
    : {target: 'home'};
}
