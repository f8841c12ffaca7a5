import {DevSettings} from 'react-native';
import {App} from '../../App';
import {createAuthPersistence} from '../../lib/Native/authPersistence';
import {registerApp} from '../../lib/Native/registerApp';
import {createEmulatorClient} from '../emulatorClient';
import {createFakePushGateway} from '../fakePushGateway';
import {getMetroHost} from './metroHost';

const push = createFakePushGateway();
DevSettings.addMenuItem('Send a test push message', push.emitMessage);

registerApp(App, {
  firebaseClient: createEmulatorClient(getMetroHost(), createAuthPersistence()),
  push,
});
