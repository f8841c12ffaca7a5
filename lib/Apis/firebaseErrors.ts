import {FirebaseError} from 'firebase/app';
import {SERVER_REFUSAL_REASONS, ServerError} from '../Domain/serverError';
import type {
  ServerErrorReason,
  ServerRefusalReason,
} from '../Domain/serverError';

const REASON_BY_ERROR_CODE: Partial<Record<string, ServerErrorReason>> = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/missing-email': 'invalidEmail',
  'auth/missing-password': 'invalidCredentials',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
  'functions/invalid-argument': 'invalidRequest',
  'functions/unauthenticated': 'unauthenticated',
};

/** `details` is set on an error from a callable function. */
function findRefusalReason(
  error: FirebaseError & {details?: {reason?: unknown} | null},
): ServerRefusalReason | undefined {
  return SERVER_REFUSAL_REASONS.find(
    reason => reason === error.details?.reason,
  );
}

export function convertToServerError(error: unknown): ServerError {
  if (error instanceof ServerError) {
    return error;
  }
  if (!(error instanceof FirebaseError)) {
    return new ServerError('unavailable', String(error));
  }
  const reason = findRefusalReason(error) ?? REASON_BY_ERROR_CODE[error.code];
  return new ServerError(
    reason ?? 'unavailable',
    `${error.code}: ${error.message}`,
  );
}
