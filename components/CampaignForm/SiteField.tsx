import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {listSiteNames} from '../../lib/Domain/campaignList';
import {suggestSiteNames} from '../../lib/Domain/campaignSites';
import type {CampaignFormInput} from '../../lib/Helpers/CampaignForm/campaignFormValues';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useCampaigns} from '../../lib/Hooks/useRecords';
import {layout} from '../../styles/layout';
import {Chip} from '../Common/Chip';
import {FormTextField} from '../Form/TextField';

export function SiteField(): ReactElement {
  const {t} = useLocalizer();
  const campaigns = useCampaigns();
  const {control, setValue} = useFormContext<CampaignFormInput>();
  const typedText = useWatch({control, name: 'siteName'});
  const usedSiteNames = useMemo(() => listSiteNames(campaigns), [campaigns]);
  return (
    <View>
      <FormTextField name="siteName" label={t('campaign.field.siteName')} />
      <View style={layout.chipRow}>
        {suggestSiteNames(usedSiteNames, typedText).map(siteName => (
          <Chip
            key={siteName}
            label={siteName}
            onPress={() => setValue('siteName', siteName, {shouldDirty: true})}
          />
        ))}
      </View>
    </View>
  );
}
