import {type} from 'arktype';
import type {Dependencies} from '../../types/dependencies';
import type {AuthGateway, AuthUser} from '../../types/server';

export type UserCacheDependencies = Pick<
  Dependencies,
  'logger' | 'openStorage'
>;

const DATABASE_NAME = 'user-cache';
const USER_KEY = 'user';

const storedUserSchema = type('string.json.parse').to({
  id: 'string',
  email: 'string | null',
});

/**
 * At start-up Firebase reloads the stored user from the server before it reports one,
 * which takes 60 s on a stalled network. The returned gateway reports the last known
 * user in the meantime, and Firebase's result afterwards if that differs.
 */
export function addUserCache(
  auth: AuthGateway,
  {logger, openStorage}: UserCacheDependencies,
): AuthGateway {
  const storage = openStorage(DATABASE_NAME);

  async function readUser(): Promise<AuthUser | null> {
    const json = await storage.getItem(USER_KEY);
    return json === null ? null : storedUserSchema.assert(json);
  }

  function writeUser(user: AuthUser | null): Promise<void> {
    return user
      ? storage.setMany({[USER_KEY]: JSON.stringify(user)})
      : storage.removeMany([USER_KEY]);
  }

  return {
    ...auth,
    onUserChange(listener) {
      let isWaitingForFirebase = true;
      let reportedUserJson: string | null = null;

      function reportUser(user: AuthUser | null): void {
        const userJson = JSON.stringify(user);
        if (userJson !== reportedUserJson) {
          reportedUserJson = userJson;
          listener(user);
        }
      }

      readUser().then(
        cachedUser => {
          if (cachedUser && isWaitingForFirebase) {
            reportUser(cachedUser);
          }
        },
        error => logger.logError('Failed to read the cached user', error),
      );
      const unsubscribe = auth.onUserChange(user => {
        isWaitingForFirebase = false;
        writeUser(user).catch(error =>
          logger.logError('Failed to write the cached user', error),
        );
        reportUser(user);
      });
      return () => {
        isWaitingForFirebase = false;
        unsubscribe();
      };
    },
  };
}
