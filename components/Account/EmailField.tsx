import type {ReactElement} from 'react';
import type {TextInputProps} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {FormTextField} from '../Form/TextField';

/** Bound to `email` in the enclosing form. */
export function EmailField(inputProps: TextInputProps): ReactElement {
  const {t} = useLocalizer();
  return (
    <FormTextField
      name="email"
      label={t('account.email.label')}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      placeholder="name@example.com"
      // iOS offers saved passwords for `username`, but not for `emailAddress`.
      textContentType="username"
      {...inputProps}
    />
  );
}
