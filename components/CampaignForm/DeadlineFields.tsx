import type {ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {deriveReviewDeadline} from '../../lib/Domain/campaignDates';
import type {LocalDate} from '../../lib/Domain/dates';
import {parseOffsetDays} from '../../lib/Helpers/CampaignForm/campaignFormValues';
import type {CampaignFormInput} from '../../lib/Helpers/CampaignForm/campaignFormValues';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {PickerField} from '../Form/PickerField';
import {FormTextField} from '../Form/TextField';

/** The review deadline, as a fixed date or as days after the visit or receipt. */
export function DeadlineFields(): ReactElement {
  const {t} = useLocalizer();
  const {control, setValue} = useFormContext<CampaignFormInput>();
  const {field, fieldState} = useController({control, name: 'reviewDeadline'});
  const [kind, visitDate, receivedAt, offsetText] = useWatch({
    control,
    name: ['kind', 'visitDate', 'receivedAt', 'deadlineOffsetDays'],
  });
  const deadlineOffsetDays = parseOffsetDays(offsetText);

  function setFixedDeadline(date: LocalDate | null): void {
    setValue('deadlineOffsetDays', '', {shouldDirty: true});
    field.onChange(date);
  }

  return (
    <>
      <PickerField
        mode="date"
        label={t('campaign.field.reviewDeadline')}
        value={deriveReviewDeadline({
          visitAt: visitDate,
          receivedAt,
          deadlineOffsetDays,
          reviewDeadline: field.value,
        })}
        suggestedValue={visitDate}
        errorMessage={fieldState.error?.message}
        onChange={setFixedDeadline}
      />
      {(kind !== 'articlePublish' || offsetText !== '') && (
        <FormTextField
          name="deadlineOffsetDays"
          label={t('campaign.field.deadlineOffsetDays')}
          hint={
            deadlineOffsetDays === null ? null : t('campaignForm.offsetHint')
          }
          inputMode="numeric"
          placeholder={t('campaignForm.placeholder.offset')}
        />
      )}
    </>
  );
}
