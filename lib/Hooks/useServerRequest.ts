import {useRef, useState} from 'react';
import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {getServerErrorReason} from '../Domain/serverError';
import type {ServerErrorReason} from '../Domain/serverError';
import {useDependencies} from './useAppServices';
import {useLocalizer} from './useLocalizer';

interface ServerRequest {
  isPending: boolean;
  /** Does nothing while another request is pending. Never rejects. */
  sendRequest(request: () => Promise<void>): Promise<void>;
}

/**
 * Sends a form's requests. A failure becomes the error of the field that
 * `fieldByReason` names, or else the form's `root` error.
 */
export function useServerRequest<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'clearErrors' | 'setError'>,
  fieldByReason: Partial<Record<ServerErrorReason, FieldPath<Input>>>,
): ServerRequest {
  const {logger} = useDependencies();
  const {t} = useLocalizer();
  const [isPending, setIsPending] = useState(false);
  // Two submits can pass validation before `isPending` renders.
  const isPendingRef = useRef(false);

  function showError(error: unknown): void {
    const reason = getServerErrorReason(error);
    if (reason === null) {
      logger.logError('Failed to store the result of a request', error);
    }
    const message = t(reason ? `account.error.${reason}` : 'common.saveFailed');
    const fieldName = reason && fieldByReason[reason];
    if (fieldName) {
      form.setError(fieldName, {message}, {shouldFocus: true});
    } else {
      Keyboard.dismiss();
      form.setError('root', {message});
    }
  }

  async function sendRequest(request: () => Promise<void>): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    form.clearErrors();
    await request().catch(showError);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return {isPending, sendRequest};
}
