import type {ReactElement} from 'react';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {FormTextField} from '../Form/TextField';

/** Bound to `displayName` in the enclosing form. */
export function DisplayNameField(): ReactElement {
  const {t} = useLocalizer();
  return (
    <FormTextField
      name="displayName"
      label={t('account.name.label')}
      autoComplete="nickname"
      autoCorrect={false}
      enterKeyHint="done"
      placeholder={t('account.name.placeholder')}
    />
  );
}
