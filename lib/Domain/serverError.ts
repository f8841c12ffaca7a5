/** Sent by a callable as `HttpsError.details.reason`. */
export const SERVER_REFUSAL_REASONS = [
  'accountDeleted',
  'quotaExceeded',
  'rateLimited',
  'invalidPhone',
  'wrongCode',
  'codeExpired',
  'tooManyAttempts',
  'phoneInUse',
  'onlySignInMethod',
] as const;

export type ServerRefusalReason = (typeof SERVER_REFUSAL_REASONS)[number];

type AuthRefusalReason =
  'invalidCredentials' | 'invalidEmail' | 'emailInUse' | 'weakPassword';

/** `unavailable` covers timeouts, network failures and server faults: a retry may succeed. */
export type ServerErrorReason =
  | ServerRefusalReason
  | AuthRefusalReason
  | 'invalidRequest'
  | 'unauthenticated'
  | 'unavailable';

/** The only error type that `ServerApi` and `AuthGateway` reject with. */
export class ServerError extends Error {
  readonly reason: ServerErrorReason;

  constructor(reason: ServerErrorReason, message: string) {
    super(message);
    this.name = 'ServerError';
    this.reason = reason;
  }
}

export function getServerErrorReason(error: unknown): ServerErrorReason | null {
  return error instanceof ServerError ? error.reason : null;
}
