import {NativeModules} from 'react-native';
import {getMetroHost} from '../../../dev/phone/metroHost';

test.each([
  ['http://10.0.2.2:8081/dev/phone/index.bundle?platform=android', '10.0.2.2'],
  ['http://laptop.local:8081/dev/phone/index.bundle', 'laptop.local'],
  ['file:///Magamkok.app/main.jsbundle', 'localhost'],
])('maps the script URL %s to the host %s', (scriptURL, expectedHost) => {
  NativeModules.SourceCode = {getConstants: () => ({scriptURL})};

  expect(getMetroHost()).toBe(expectedHost);
});
