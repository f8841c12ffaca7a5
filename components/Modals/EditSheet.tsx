import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {getDiscardConfirmation} from '../../lib/Hooks/useUnsavedChangesGuard';
import {Banner} from '../Common/Banner';
import {Button} from '../Common/Button';
import {ScrollBody} from '../Common/ScrollBody';
import {ConfirmDialog} from './ConfirmDialog';
import {Sheet} from './Sheet';

interface EditSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  writeValues(values: Output): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A sheet with a short form. It closes once the values are in storage. */
export function EditSheet<Input extends FieldValues, Output>({
  title,
  form,
  writeValues,
  onClose,
  children,
}: EditSheetProps<Input, Output>): ReactElement {
  const {t} = useLocalizer();
  const save = useSave();
  const [hasFailed, setHasFailed] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const {isDirty, isSubmitting} = form.formState;

  const submitForm = form.handleSubmit(async values => {
    if (await save(writeValues(values))) {
      onClose();
    } else {
      setHasFailed(true);
    }
  });

  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsConfirmingClose(true) : onClose}>
      <FormProvider {...form}>
        <ScrollBody gap={12}>
          {children}
          {hasFailed && (
            <Banner tone="danger" message={t('common.saveFailed')} />
          )}
          <Button
            label={t('common.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </ScrollBody>
      </FormProvider>
      {isConfirmingClose && (
        <ConfirmDialog
          {...getDiscardConfirmation(t)}
          onAnswer={isConfirmed =>
            isConfirmed ? onClose() : setIsConfirmingClose(false)
          }
        />
      )}
    </Sheet>
  );
}
