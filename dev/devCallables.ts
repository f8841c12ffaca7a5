import {httpsCallable} from 'firebase/functions';
import type {Functions} from 'firebase/functions';
import type {DevCallables} from './functions/devProtocol';

export function createDevCallables(functions: Functions): DevCallables {
  async function callFunction<Result>(
    name: keyof DevCallables,
    request: object = {},
  ): Promise<Result> {
    const callable = httpsCallable<object, Result>(functions, name);
    return (await callable(request)).data;
  }

  return {
    devListOutbox: () => callFunction('devListOutbox'),
    devSetClock: request => callFunction('devSetClock', request),
    devRunDigest: () => callFunction('devRunDigest'),
    devRunPurge: () => callFunction('devRunPurge'),
  };
}
