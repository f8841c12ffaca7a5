import type {Dependencies} from '../../types/dependencies';
import {createAuthGateway} from './authGateway';
import type {FirebaseClient} from './firebaseClient';
import {createServerApi} from './serverApi';
import {addUserCache} from './userCache';
import type {UserCacheDependencies} from './userCache';

export type ServerGateways = Pick<Dependencies, 'auth' | 'api'>;

/**
 * Every app entry point passes `cacheDependencies`, so that a cold start does not wait
 * for the network. Scripts, which store no sign-in, omit it.
 */
export function createServerGateways(
  client: FirebaseClient,
  cacheDependencies?: UserCacheDependencies,
): ServerGateways {
  const auth = createAuthGateway(client);
  return {
    auth: cacheDependencies ? addUserCache(auth, cacheDependencies) : auth,
    api: createServerApi(client),
  };
}
