import {arktypeResolver} from '@hookform/resolvers/arktype';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {CampaignFields} from '../components/CampaignForm/CampaignFields';
import {Banner} from '../components/Common/Banner';
import {Button} from '../components/Common/Button';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {createCampaignFormSchema} from '../lib/Helpers/CampaignForm/campaignFormSchema';
import {
  applyFormOutput,
  toFormInput,
} from '../lib/Helpers/CampaignForm/campaignFormValues';
import type {
  CampaignFormInput,
  CampaignFormOutput,
} from '../lib/Helpers/CampaignForm/campaignFormValues';
import {useDependencies, useToday} from '../lib/Hooks/useAppServices';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useSave} from '../lib/Hooks/useSave';
import {useSavedToast} from '../lib/Hooks/useSavedToast';
import {useSession} from '../lib/Hooks/useSession';
import {useUnsavedChangesGuard} from '../lib/Hooks/useUnsavedChangesGuard';
import {beginCampaignEditing} from '../lib/Services/campaignEditing';
import type {ScreenProps} from '../types/navigation';

export function CampaignFormScreen({
  route,
}: ScreenProps<'CampaignForm'>): ReactElement {
  const dependencies = useDependencies();
  const session = useSession();
  const {t} = useLocalizer();
  const today = useToday();
  const save = useSave();
  const showSavedToast = useSavedToast();
  const [{prefilled, saveCampaign}] = useState(() =>
    beginCampaignEditing(route.params, session, dependencies),
  );
  const schema = useMemo(() => createCampaignFormSchema(t, today), [t, today]);
  const form = useForm<CampaignFormInput, unknown, CampaignFormOutput>({
    defaultValues: toFormInput(prefilled),
    resolver: arktypeResolver(schema),
  });
  const {errors, isDirty, isSubmitting} = form.formState;
  const leaveSavedForm = useUnsavedChangesGuard(isDirty);
  const {mode} = route.params;

  const submitForm = form.handleSubmit(async output => {
    if (await save(saveCampaign(applyFormOutput(prefilled, output)))) {
      leaveSavedForm();
      if (mode !== 'edit') {
        showSavedToast(prefilled.id);
      }
    }
  });

  const invalidNames = Object.keys(errors) as (keyof CampaignFormInput)[];
  const invalidLabels = invalidNames.map(name => t(`campaign.field.${name}`));
  const footer = (
    <>
      {invalidLabels.length > 0 && (
        <Banner
          tone="danger"
          message={t('campaignForm.error.summary', {
            labels: invalidLabels.join(', '),
          })}
        />
      )}
      <Button
        label={t('common.save')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t(`campaignForm.title.${mode}`)} />}
      footer={footer}>
      <FormProvider {...form}>
        <ScrollBody gap={14}>
          <CampaignFields initialCampaign={prefilled} />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
