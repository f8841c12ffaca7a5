import {parseFirebaseSettings} from '../../../lib/Native/firebaseSettings';

const SETTINGS = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_APP_ID: 'app',
  FIREBASE_PROJECT_ID: 'project',
};

test('maps the settings to Firebase options', () => {
  expect(parseFirebaseSettings(SETTINGS)).toEqual({
    apiKey: 'key',
    appId: 'app',
    projectId: 'project',
  });
});

test('names every empty or undefined setting', () => {
  const settings = {
    ...SETTINGS,
    FIREBASE_API_KEY: '',
    FIREBASE_PROJECT_ID: undefined,
  };

  expect(() => parseFirebaseSettings(settings)).toThrow(
    'Missing values in .env: FIREBASE_API_KEY, FIREBASE_PROJECT_ID',
  );
});
