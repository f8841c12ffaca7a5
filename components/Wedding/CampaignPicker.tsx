import {FlashList} from '@shopify/flash-list';
import type {FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Campaign} from '../../lib/Domain/campaign';
import {
  EMPTY_CAMPAIGN_FILTER,
  filterCampaigns,
  sortCampaigns,
} from '../../lib/Domain/campaignList';
import {getActivityDate} from '../../lib/Domain/Earnings/benefitTotals';
import {joinLabels} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useCampaigns} from '../../lib/Hooks/useRecords';
import {layout} from '../../styles/layout';
import {SCREEN_MARGIN} from '../../styles/theme';
import {StatusBadge} from '../Campaign/StatusBadge';
import {AppText} from '../Common/AppText';
import {ListRow} from '../Common/ListRow';
import {SearchField} from '../Form/SearchField';
import {Sheet} from '../Modals/Sheet';

interface CampaignPickerProps {
  onSelect(campaignId: string): void;
  onClose(): void;
}

export function CampaignPicker({
  onSelect,
  onClose,
}: CampaignPickerProps): ReactElement {
  const {t, formatAmount, formatDate} = useLocalizer();
  const today = useToday();
  const allCampaigns = useCampaigns();
  const listRef = useRef<FlashListRef<Campaign>>(null);
  const [query, setQuery] = useState('');
  const campaigns = useMemo(
    () => sortCampaigns(allCampaigns, today),
    [allCampaigns, today],
  );
  const matches = useMemo(
    () => filterCampaigns(campaigns, {...EMPTY_CAMPAIGN_FILTER, query}),
    [campaigns, query],
  );

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  function renderCampaign(campaign: Campaign): ReactElement {
    const date = getActivityDate(campaign);
    const {benefitValueKrw} = campaign;
    return (
      <ListRow
        title={campaign.title}
        subtitle={joinLabels([
          campaign.brand,
          date && formatDate(date),
          benefitValueKrw === null ? null : formatAmount(benefitValueKrw),
        ])}
        trailing={<StatusBadge campaign={campaign} />}
        onPress={() => onSelect(campaign.id)}
      />
    );
  }

  return (
    <Sheet isTall title={t('wedding.form.chooseCampaign')} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label={t('campaignList.search')}
          placeholder={t('campaignList.searchPlaceholder')}
          query={query}
          onChange={changeQuery}
        />
      </View>
      <FlashList
        ref={listRef}
        data={matches}
        keyExtractor={campaign => campaign.id}
        renderItem={({item}) => renderCampaign(item)}
        ListEmptyComponent={
          <AppText color="secondaryText" style={styles.empty}>
            {campaigns.length === 0
              ? t('wedding.picker.noCampaigns')
              : t('wedding.picker.noMatch')}
          </AppText>
        }
        contentContainerStyle={layout.screenContent}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingBottom: 8, paddingHorizontal: SCREEN_MARGIN},
  empty: {paddingVertical: 32, textAlign: 'center'},
});
