import {createContext, useContext} from 'react';

export interface LabelledAction {
  label: string;
  onPress(): void;
}

export interface ToastRequest {
  message: string;
  isError?: boolean;
  action?: LabelledAction;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast(request: ToastRequest): void;
  /** iOS presents one modal at a time, so this must not be called while a sheet is open. */
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) {
    throw new Error('useFeedback requires a FeedbackProvider');
  }
  return feedback;
}
