import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {AddButtons} from '../components/Campaign/AddButtons';
import {CampaignFilterBar} from '../components/Campaign/CampaignFilterBar';
import {CampaignRow} from '../components/Campaign/CampaignRow';
import {FirstCampaignPrompt} from '../components/Campaign/FirstCampaignPrompt';
import {Button} from '../components/Common/Button';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {TabHeader} from '../components/Common/ScreenHeader';
import {SectionedList} from '../components/Common/SectionedList';
import {
  EMPTY_CAMPAIGN_FILTER,
  filterCampaigns,
  listSiteNames,
  sortCampaigns,
} from '../lib/Domain/campaignList';
import {useToday} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useCampaigns} from '../lib/Hooks/useRecords';

export function CampaignsScreen(): ReactElement {
  const {t} = useLocalizer();
  const today = useToday();
  const campaigns = useCampaigns();
  const [filter, setFilter] = useState(EMPTY_CAMPAIGN_FILTER);
  const sortedCampaigns = useMemo(
    () => sortCampaigns(campaigns, today),
    [campaigns, today],
  );
  const siteNames = useMemo(() => listSiteNames(campaigns), [campaigns]);
  const sections = useMemo(() => {
    const items = filterCampaigns(sortedCampaigns, filter);
    const title = t('campaignList.resultCount', {count: items.length});
    return [{key: 'results', title, items}];
  }, [sortedCampaigns, filter, t]);

  const noMatchState = (
    <EmptyState
      icon={faMagnifyingGlass}
      tone="neutral"
      title={t('campaignList.noMatch.title')}
      message={t('campaignList.noMatch.message')}>
      <Button
        variant="outline"
        label={t('campaignList.noMatch.reset')}
        onPress={() => setFilter(EMPTY_CAMPAIGN_FILTER)}
      />
    </EmptyState>
  );

  return (
    <Screen isInTab header={<TabHeader title={t('common.tab.Campaigns')} />}>
      {sortedCampaigns.length > 0 && (
        <CampaignFilterBar
          filter={filter}
          siteNames={siteNames}
          onChange={setFilter}
        />
      )}
      <SectionedList
        sections={sections}
        scrollResetKey={filter}
        getItemKey={campaign => campaign.id}
        renderItem={campaign => <CampaignRow campaign={campaign} />}
        emptyState={
          sortedCampaigns.length > 0 ? noMatchState : <FirstCampaignPrompt />
        }
        hasFloatingButtons
      />
      <AddButtons />
    </Screen>
  );
}
