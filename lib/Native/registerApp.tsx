import type {ComponentType, ReactElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import type {Dependencies} from '../../types/dependencies';
import type {FirebaseClient} from '../Apis/firebaseClient';
import {createServerGateways} from '../Apis/serverGateways';
import {createDeviceDependencies} from './deviceDependencies';

interface EntryPointOptions {
  firebaseClient: FirebaseClient;
  push: Dependencies['push'];
}

export function registerApp(
  App: ComponentType<{dependencies: Dependencies}>,
  {firebaseClient, push}: EntryPointOptions,
): void {
  const device = createDeviceDependencies();
  const dependencies: Dependencies = {
    ...device,
    ...createServerGateways(firebaseClient, device),
    push,
  };

  function Root(): ReactElement {
    return <App dependencies={dependencies} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
