import type {ReactElement} from 'react';
import {useDependencies, useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import type {DateTimePickerProps} from '../../types/gateways';

interface PickerDialogProps extends Pick<
  DateTimePickerProps,
  'mode' | 'title' | 'onConfirm' | 'onCancel'
> {
  /** Defaults to today, or to noon. */
  initialValue?: string | null;
  cancelLabel?: string;
}

/** The platform's date or time picker, open while it is mounted. */
export function PickerDialog({
  initialValue,
  cancelLabel,
  ...pickerProps
}: PickerDialogProps): ReactElement {
  const {DateTimePicker} = useDependencies();
  const {t, language} = useLocalizer();
  const today = useToday();
  const defaultValue = pickerProps.mode === 'date' ? today : '12:00';
  return (
    <DateTimePicker
      {...pickerProps}
      initialValue={initialValue ?? defaultValue}
      language={language}
      confirmLabel={t('common.ok')}
      cancelLabel={cancelLabel ?? t('common.cancel')}
    />
  );
}
