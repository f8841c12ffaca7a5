import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CAMPAIGN_STATUSES, REVIEW_PLATFORMS} from '../../lib/Domain/campaign';
import type {CampaignFilter} from '../../lib/Domain/campaignList';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {SCREEN_MARGIN} from '../../styles/theme';
import {Chip} from '../Common/Chip';
import type {Option} from '../Common/ChipGroup';
import {SearchField} from '../Form/SearchField';
import {OptionSheet} from '../Modals/OptionSheet';

interface FilterChipProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange(value: Value | null): void;
}

interface CampaignFilterBarProps {
  filter: CampaignFilter;
  siteNames: string[];
  onChange(filter: CampaignFilter): void;
}

function FilterChip<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const {t} = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== null}
        trailingIcon={faChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{value: null, label: t('common.all')}, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CampaignFilterBar({
  filter,
  siteNames,
  onChange,
}: CampaignFilterBarProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <View style={styles.bar}>
      <SearchField
        label={t('campaignList.search')}
        placeholder={t('campaignList.searchPlaceholder')}
        query={filter.query}
        onChange={query => onChange({...filter, query})}
      />
      <View style={layout.chipRow}>
        <FilterChip<CampaignFilter['status']>
          label={t('campaignList.status')}
          options={[
            {value: 'open', label: t('campaignList.open')},
            ...CAMPAIGN_STATUSES.map(value => ({
              value,
              label: t(`campaign.status.${value}`),
            })),
          ]}
          value={filter.status}
          onChange={status => onChange({...filter, status})}
        />
        <FilterChip
          label={t('campaignList.platform')}
          options={REVIEW_PLATFORMS.map(value => ({
            value,
            label: t(`campaign.platform.${value}`),
          }))}
          value={filter.platform}
          onChange={platform => onChange({...filter, platform})}
        />
        {siteNames.length > 0 && (
          <FilterChip
            label={t('campaignList.site')}
            options={siteNames.map(value => ({value, label: value}))}
            value={filter.siteName}
            onChange={siteName => onChange({...filter, siteName})}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 4, paddingHorizontal: SCREEN_MARGIN},
});
