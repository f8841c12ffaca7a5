import {faCalendarDays} from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, StyleSheet} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useTheme} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Touchable} from '../Common/Touchable';
import {PickerDialog} from '../Modals/PickerDialog';
import {Field, InputFrame} from './Field';
import type {FieldProps} from './Field';

interface PickerOptions extends FieldProps {
  mode: 'date' | 'time';
  /** Where the picker opens while the field is empty. */
  suggestedValue?: string | null;
  isRequired?: boolean;
}

interface PickerFieldProps extends PickerOptions {
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string | null;
  onChange(value: string | null): void;
}

/** Opens the platform's date or time picker. */
export function PickerField({
  mode,
  value,
  onChange,
  suggestedValue,
  isRequired = false,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const {t, formatDateTime, formatTime} = useLocalizer();
  const {colors} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const {label, errorMessage} = fieldProps;
  const formatValue = mode === 'date' ? formatDateTime : formatTime;
  const text = value === null ? t(`common.pick.${mode}`) : formatValue(value);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(newValue: string): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <Field {...fieldProps}>
      <InputFrame isInvalid={Boolean(errorMessage)}>
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={openPicker}
          style={[layout.row, layout.fill, styles.value]}>
          <Icon
            icon={mode === 'date' ? faCalendarDays : faClock}
            color={colors.placeholder}
            size={14}
          />
          <AppText
            color={value === null ? 'placeholder' : 'text'}
            style={layout.fill}>
            {text}
          </AppText>
        </Touchable>
        {value !== null && !isRequired && (
          <IconButton
            icon={faXmark}
            label={t('common.clearField', {label})}
            size={14}
            onPress={() => onChange(null)}
          />
        )}
      </InputFrame>
      {isOpen && (
        <PickerDialog
          mode={mode}
          title={label}
          initialValue={value ?? suggestedValue}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** A `PickerField` bound to the nullable string at `name` in the enclosing `FormProvider`. */
export function FormPickerField({
  name,
  ...options
}: PickerOptions & {name: string}): ReactElement {
  const {field, fieldState} = useController({name});
  return (
    <PickerField
      {...options}
      value={field.value ?? null}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  value: {paddingLeft: 12, paddingVertical: 4},
});
