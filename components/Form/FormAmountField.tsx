import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {parseAmountKrw} from '../../lib/Domain/Input/amount';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {FormTextField} from './TextField';

interface FormAmountFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** Echoes the parsed amount with separators, so that a missing zero is noticed. */
export function FormAmountField({
  name,
  label,
  hint,
}: FormAmountFieldProps): ReactElement {
  const {t, formatAmount} = useLocalizer();
  const amountKrw = parseAmountKrw(useWatch({name}) ?? '');
  return (
    <FormTextField
      name={name}
      label={label}
      hint={amountKrw === null ? hint : formatAmount(amountKrw)}
      inputMode="numeric"
      placeholder={t('common.amountPlaceholder')}
    />
  );
}
