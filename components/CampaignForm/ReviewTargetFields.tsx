import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {useFieldArray, useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import type {ReviewPlatform} from '../../lib/Domain/campaign';
import {MAX_EDITABLE_CHILD_COUNT} from '../../lib/Domain/limits';
import type {CampaignFormInput} from '../../lib/Helpers/CampaignForm/campaignFormValues';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {Chip} from '../Common/Chip';
import {Field} from '../Form/Field';
import {FormPickerField} from '../Form/PickerField';
import {FormTextField} from '../Form/TextField';
import {ChildCard} from './ChildCard';

const NAMED_PLATFORMS = ['blog', 'instagram'] as const;

export function ReviewTargetFields(): ReactElement {
  const {generateId} = useDependencies();
  const {t} = useLocalizer();
  const {control, formState} = useFormContext<CampaignFormInput>();
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'reviewTargets',
  });

  function addTarget(
    platform: ReviewPlatform,
    id: string = generateId(),
  ): void {
    append({id, platform, otherName: '', deadline: null});
  }

  function togglePlatform(platform: ReviewPlatform): void {
    const index = fields.findIndex(target => target.platform === platform);
    if (index !== -1) {
      remove(index);
      return;
    }
    // Reusing the id keeps the posted URL of a target that was unticked by mistake.
    const initialTargets = formState.defaultValues?.reviewTargets ?? [];
    addTarget(
      platform,
      initialTargets.find(target => target?.platform === platform)?.id,
    );
  }

  const needsTargetDetails =
    fields.length > 1 ||
    fields.some(
      ({platform, deadline}) => platform === 'other' || deadline !== null,
    );

  return (
    <>
      <Field label={t('campaign.field.reviewTargets')}>
        <View style={layout.chipRow}>
          {NAMED_PLATFORMS.map(platform => (
            <Chip
              key={platform}
              role="checkbox"
              label={t(`campaign.platform.${platform}`)}
              isSelected={fields.some(target => target.platform === platform)}
              onPress={() => togglePlatform(platform)}
            />
          ))}
          {fields.length < MAX_EDITABLE_CHILD_COUNT && (
            <Chip
              label={t('campaign.platform.other')}
              trailingIcon={faPlus}
              onPress={() => addTarget('other')}
            />
          )}
        </View>
      </Field>
      {needsTargetDetails &&
        fields.map(({id, platform}, index) => (
          <ChildCard
            key={id}
            title={t(`campaign.platform.${platform}`)}
            onRemove={() => remove(index)}>
            {platform === 'other' && (
              <FormTextField
                name={`reviewTargets.${index}.otherName`}
                label={t('campaignForm.otherName')}
                placeholder={t('campaignForm.placeholder.otherName')}
              />
            )}
            <FormPickerField
              name={`reviewTargets.${index}.deadline`}
              mode="date"
              label={t('campaignForm.ownDeadline', {
                platform: t(`campaign.platform.${platform}`),
              })}
              hint={t('campaignForm.ownDeadlineHint')}
            />
          </ChildCard>
        ))}
    </>
  );
}
