import type {FirebaseOptions} from 'firebase/app';

type FirebaseSettings = typeof import('@env');

export function parseFirebaseSettings(
  settings: FirebaseSettings,
): FirebaseOptions {
  const missingNames = Object.entries(settings)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing values in .env: ${missingNames.join(', ')}`);
  }
  return {
    apiKey: settings.FIREBASE_API_KEY,
    appId: settings.FIREBASE_APP_ID,
    projectId: settings.FIREBASE_PROJECT_ID,
  };
}
