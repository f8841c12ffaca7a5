import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import type {ReactElement} from 'react';
import {useController, useFieldArray, useFormContext} from 'react-hook-form';
import {PAYMENT_TYPES} from '../../lib/Domain/campaign';
import {MAX_EDITABLE_CHILD_COUNT} from '../../lib/Domain/limits';
import {isIncome} from '../../lib/Domain/payments';
import type {CampaignFormInput} from '../../lib/Helpers/CampaignForm/campaignFormValues';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Button} from '../Common/Button';
import {ChipGroup} from '../Common/ChipGroup';
import {Checkbox} from '../Form/Checkbox';
import {FormAmountField} from '../Form/FormAmountField';
import {FormPickerField} from '../Form/PickerField';
import {ChildCard} from './ChildCard';

interface PaymentCardProps {
  index: number;
  wasSettled: boolean;
  onRemove(): void;
}

function PaymentCard({
  index,
  wasSettled,
  onRemove,
}: PaymentCardProps): ReactElement {
  const {t} = useLocalizer();
  const {control} = useFormContext<CampaignFormInput>();
  const name = `payments.${index}` as const;
  const {field: typeField} = useController({control, name: `${name}.type`});
  const {field: withholdingField} = useController({
    control,
    name: `${name}.hasWithholding`,
  });
  return (
    <ChildCard
      title={t(`campaign.paymentType.${typeField.value}`)}
      onRemove={onRemove}>
      <ChipGroup
        label={t('campaignForm.paymentType')}
        options={PAYMENT_TYPES.map(value => ({
          value,
          label: t(`campaign.paymentType.${value}`),
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <FormAmountField
        name={`${name}.amountKrw`}
        label={t('campaignForm.amount')}
      />
      <FormPickerField
        name={`${name}.expectedAt`}
        mode="date"
        label={t('campaign.field.expectedAt')}
      />
      {wasSettled && (
        <FormPickerField
          name={`${name}.settledAt`}
          mode="date"
          label={t('campaign.field.settledAt')}
        />
      )}
      {isIncome({type: typeField.value}) && (
        <Checkbox
          label={t('campaignForm.withholding')}
          isChecked={withholdingField.value}
          onChange={withholdingField.onChange}
        />
      )}
    </ChildCard>
  );
}

export function PaymentFields(): ReactElement {
  const {generateId} = useDependencies();
  const {t} = useLocalizer();
  const {control} = useFormContext<CampaignFormInput>();
  const {fields, append, remove} = useFieldArray({control, name: 'payments'});

  function addPayment(): void {
    append({
      id: generateId(),
      type: 'articleFee',
      amountKrw: '',
      hasWithholding: false,
      expectedAt: null,
      settledAt: null,
    });
  }

  return (
    <>
      {fields.map(({id, settledAt}, index) => (
        <PaymentCard
          key={id}
          index={index}
          wasSettled={settledAt !== null}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_EDITABLE_CHILD_COUNT && (
        <Button
          isCompact
          variant="tint"
          icon={faPlus}
          label={t('campaignForm.addPayment')}
          onPress={addPayment}
        />
      )}
    </>
  );
}
