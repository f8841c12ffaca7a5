import {ServerError} from '../Domain/serverError';
import {convertToServerError} from './firebaseErrors';

export const SIGN_IN_TIMEOUT_MS = 10_000;

/** Rejects with a `ServerError` when `response` rejects or is still pending after `timeoutMs`. */
export function waitForServer<Result>(
  response: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ServerError('unavailable', `No response in ${timeoutMs} ms`));
    }, timeoutMs);
    response
      .finally(() => clearTimeout(timer))
      .then(resolve, error => reject(convertToServerError(error)));
  });
}
