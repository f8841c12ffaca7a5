import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {AppTextInput} from './AppTextInput';
import type {AppTextInputProps} from './AppTextInput';
import {Field} from './Field';
import type {FieldProps} from './Field';

type TextFieldProps = FieldProps & AppTextInputProps;

function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <AppTextInput
        aria-label={label}
        isInvalid={Boolean(errorMessage)}
        {...inputProps}
      />
    </Field>
  );
}

/** A `TextField` bound to the string at `name` in the enclosing `FormProvider`. */
export function FormTextField({
  name,
  ...fieldProps
}: TextFieldProps & {name: string}): ReactElement {
  const {field, fieldState} = useController({name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
