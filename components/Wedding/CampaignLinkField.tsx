import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {useLinkedCampaign} from '../../lib/Hooks/useLinkedCampaign';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';
import {Touchable} from '../Common/Touchable';
import {Field, InputFrame} from '../Form/Field';
import {CampaignPicker} from './CampaignPicker';
import type {WeddingItemValues} from './weddingItemValues';

/** Edits `campaignId` of the enclosing form. */
export function CampaignLinkField(): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const {field} = useController<WeddingItemValues, 'campaignId'>({
    name: 'campaignId',
  });
  const campaign = useLinkedCampaign(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('wedding.form.campaign');
  const text = campaign?.title ?? t('wedding.form.chooseCampaign');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectCampaign(campaignId: string): void {
    setIsPickerOpen(false);
    field.onChange(campaignId);
  }

  return (
    <Field label={label} hint={t('wedding.form.campaignHint')}>
      <InputFrame>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={openPicker}
          style={styles.value}>
          <AppText color={campaign ? 'text' : 'placeholder'} numberOfLines={2}>
            {text}
          </AppText>
        </Touchable>
        {campaign && (
          <>
            <IconButton
              icon={faArrowUpRightFromSquare}
              label={t('wedding.openCampaign', {title: campaign.title})}
              color="primary"
              size={14}
              onPress={() =>
                navigation.navigate('CampaignDetail', {campaignId: campaign.id})
              }
            />
            <IconButton
              icon={faXmark}
              label={t('common.clearField', {label})}
              size={14}
              onPress={() => field.onChange(null)}
            />
          </>
        )}
      </InputFrame>
      {isPickerOpen && (
        <CampaignPicker
          onSelect={selectCampaign}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {flex: 1, justifyContent: 'center', paddingHorizontal: 12},
});
