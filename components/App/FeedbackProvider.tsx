import {useCallback, useMemo, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {FeedbackContext} from '../../lib/Hooks/useFeedback';
import type {
  ConfirmationRequest,
  Feedback,
  ToastRequest,
} from '../../lib/Hooks/useFeedback';
import {ConfirmDialog} from '../Modals/ConfirmDialog';
import {Toast} from './Toast';

interface FeedbackProviderProps {
  children: ReactNode;
}

interface PendingConfirmation {
  request: ConfirmationRequest;
  resolve(isConfirmed: boolean): void;
}

export function FeedbackProvider({
  children,
}: FeedbackProviderProps): ReactElement {
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(
    null,
  );
  const dismissToast = useCallback(() => setToast(null), []);
  const feedback = useMemo<Feedback>(
    () => ({
      showToast(request) {
        if (request.isError) {
          // An open keyboard would cover the toast.
          Keyboard.dismiss();
        }
        setToast(request);
      },
      askConfirmation: request =>
        new Promise(resolve => setConfirmation({request, resolve})),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && <Toast request={toast} onDismiss={dismissToast} />}
      {confirmation && (
        <ConfirmDialog
          {...confirmation.request}
          onAnswer={isConfirmed => {
            setConfirmation(null);
            confirmation.resolve(isConfirmed);
          }}
        />
      )}
    </FeedbackContext>
  );
}
