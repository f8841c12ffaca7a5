import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {WEDDING_CATEGORIES} from '../../lib/Domain/weddingItem';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {ChipGroup} from '../Common/ChipGroup';
import {Checkbox} from '../Form/Checkbox';
import {Field} from '../Form/Field';
import {FormAmountField} from '../Form/FormAmountField';
import {FormPickerField} from '../Form/PickerField';
import {FormTextField} from '../Form/TextField';
import {CampaignLinkField} from './CampaignLinkField';

/** Edits every field of the enclosing form except `title`. */
export function WeddingItemInputs(): ReactElement {
  const {t} = useLocalizer();
  const {field: categoryField} = useController({name: 'category'});
  const {field: doneField} = useController({name: 'done'});
  return (
    <>
      <Field label={t('wedding.form.category')}>
        <ChipGroup
          label={t('wedding.form.category')}
          options={WEDDING_CATEGORIES.map(value => ({
            value,
            label: t(`agenda.weddingCategory.${value}`),
          }))}
          value={categoryField.value}
          onChange={categoryField.onChange}
        />
      </Field>
      <Checkbox
        color="wedding"
        label={t('wedding.form.done')}
        isChecked={doneField.value}
        onChange={doneField.onChange}
      />
      <FormPickerField
        name="dueAt"
        mode="date"
        label={t('wedding.form.dueAt')}
      />
      <FormAmountField name="budgetKrw" label={t('wedding.form.budget')} />
      <FormAmountField
        name="actualCostKrw"
        label={t('wedding.form.actualCost')}
      />
      <CampaignLinkField />
      <FormTextField multiline name="notes" label={t('campaign.field.notes')} />
    </>
  );
}
