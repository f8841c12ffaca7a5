import {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID} from '@env';
import {App} from './App';
import {createFirebaseClient} from './lib/Apis/firebaseClient';
import {createAuthPersistence} from './lib/Native/authPersistence';
import {parseFirebaseSettings} from './lib/Native/firebaseSettings';
import {registerApp} from './lib/Native/registerApp';

const options = parseFirebaseSettings({
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
});

registerApp(App, {
  firebaseClient: createFirebaseClient(options, createAuthPersistence()),
  push: null,
});
