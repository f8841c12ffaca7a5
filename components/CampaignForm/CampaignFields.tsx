import {useState} from 'react';
import type {ReactElement} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {CAMPAIGN_KINDS} from '../../lib/Domain/campaign';
import type {Campaign} from '../../lib/Domain/campaign';
import type {CampaignFormInput} from '../../lib/Helpers/CampaignForm/campaignFormValues';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {VisitFields} from '../Campaign/VisitFields';
import {ChipGroup} from '../Common/ChipGroup';
import {Disclosure} from '../Common/Disclosure';
import {Field} from '../Form/Field';
import {FormAmountField} from '../Form/FormAmountField';
import {FormPickerField} from '../Form/PickerField';
import {FormTextField} from '../Form/TextField';
import {DeadlineFields} from './DeadlineFields';
import {PaymentFields} from './PaymentFields';
import {ReviewTargetFields} from './ReviewTargetFields';
import {SiteField} from './SiteField';

interface CampaignFieldsProps {
  initialCampaign: Campaign;
}

interface DateFieldProps {
  name:
    | 'visitWindowStart'
    | 'visitWindowEnd'
    | 'receivedAt'
    | 'draftDeadline'
    | 'publishAt';
}

const ALWAYS_VISIBLE_FIELDS = [
  'title',
  'reviewDeadline',
  'deadlineOffsetDays',
  'reviewTargets',
  'payments',
];

function DateField({name}: DateFieldProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <FormPickerField
      name={name}
      mode="date"
      label={t(`campaign.field.${name}`)}
    />
  );
}

function OptionalDetailFields(): ReactElement {
  const {t} = useLocalizer();
  return (
    <>
      <FormTextField name="brand" label={t('campaign.field.brand')} />
      <SiteField />
      <FormAmountField
        name="benefitValueKrw"
        label={t('campaign.field.benefitValueKrw')}
        hint={t('campaignForm.benefitHint')}
      />
      <FormAmountField
        name="expenseKrw"
        label={t('campaign.field.expenseKrw')}
        hint={t('campaignForm.expenseHint')}
      />
      <DateField name="visitWindowStart" />
      <DateField name="visitWindowEnd" />
      <FormTextField
        name="address"
        label={t('campaign.field.address')}
        autoComplete="off"
      />
      <FormTextField
        name="contactPhone"
        label={t('campaign.field.contactPhone')}
        autoComplete="off"
        inputMode="tel"
      />
      <FormTextField
        name="sourceUrl"
        label={t('campaign.field.sourceUrl')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
      />
      <FormTextField
        name="keywords"
        label={t('campaign.field.keywords')}
        hint={t('campaignForm.keywordsHint')}
        autoCapitalize="none"
      />
      <FormTextField
        multiline
        name="missions"
        label={t('campaign.field.missions')}
        hint={t('campaignForm.missionsHint')}
        placeholder={t('campaignForm.placeholder.missions')}
      />
      <FormTextField multiline name="notes" label={t('campaign.field.notes')} />
    </>
  );
}

/** Shows the fields that fit the kind, and keeps the rest under "More". */
export function CampaignFields({
  initialCampaign,
}: CampaignFieldsProps): ReactElement {
  const {t} = useLocalizer();
  const {control, formState} = useFormContext<CampaignFormInput>();
  const {field: kindField} = useController({control, name: 'kind'});
  const [isMoreExpanded, setIsMoreExpanded] = useState(false);

  const hasHiddenError = Object.keys(formState.errors).some(
    name => !ALWAYS_VISIBLE_FIELDS.includes(name),
  );
  if (hasHiddenError && !isMoreExpanded) {
    setIsMoreExpanded(true);
  }

  const kind = kindField.value;
  const {visitAt, receivedAt, draftDeadline, publishAt} = initialCampaign;
  const dateFields = [
    {
      isPrimary:
        kind === 'experience' || kind === 'visitSponsor' || visitAt !== null,
      element: <VisitFields key="visitAt" campaignId={initialCampaign.id} />,
    },
    {
      isPrimary: kind === 'productSponsor' || receivedAt !== null,
      element: <DateField key="receivedAt" name="receivedAt" />,
    },
    {
      isPrimary: kind === 'articlePublish' || draftDeadline !== null,
      element: <DateField key="draftDeadline" name="draftDeadline" />,
    },
    {
      isPrimary: kind === 'articlePublish' || publishAt !== null,
      element: <DateField key="publishAt" name="publishAt" />,
    },
  ];

  return (
    <>
      <FormTextField
        name="title"
        label={t('campaign.field.title')}
        placeholder={t('campaignForm.placeholder.title')}
      />
      <Field label={t('campaign.field.kind')}>
        <ChipGroup
          label={t('campaign.field.kind')}
          options={CAMPAIGN_KINDS.map(value => ({
            value,
            label: t(`campaign.kind.${value}`),
          }))}
          value={kind}
          onChange={kindField.onChange}
        />
      </Field>
      {dateFields.map(({isPrimary, element}) => isPrimary && element)}
      <DeadlineFields />
      <ReviewTargetFields />
      <PaymentFields />
      <Disclosure
        title={t('campaignForm.more')}
        isExpanded={isMoreExpanded}
        onChange={setIsMoreExpanded}>
        <OptionalDetailFields />
        {dateFields.map(({isPrimary, element}) => !isPrimary && element)}
      </Disclosure>
    </>
  );
}
