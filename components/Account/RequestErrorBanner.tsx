import type {ReactElement} from 'react';
import {useFormState} from 'react-hook-form';
import {Banner} from '../Common/Banner';

/** Shows the enclosing form's `root` error: a failure that no field caused. */
export function RequestErrorBanner(): ReactElement | null {
  const message = useFormState().errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
