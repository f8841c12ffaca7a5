import {EventEmitter} from 'node:events';
import {AppState, Linking} from 'react-native';

/** Replaces the AppState and Linking event sources with one that the test drives. */
export function mockPlatformEvents() {
  const emitter = new EventEmitter();
  function addEventListener(eventName, listener) {
    emitter.on(eventName, listener);
    return {remove: () => emitter.off(eventName, listener)};
  }
  jest.mocked(AppState.addEventListener).mockImplementation(addEventListener);
  jest.mocked(Linking.addEventListener).mockImplementation(addEventListener);
  return {
    emitAppState: state => emitter.emit('change', state),
    emitUrl: url => emitter.emit('url', {url}),
  };
}

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
