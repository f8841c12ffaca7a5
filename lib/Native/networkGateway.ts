import NetInfo from '@react-native-community/netinfo';
import type {NetworkGateway} from '../../types/gateways';
import {lifecycleGateway} from './lifecycleGateway';
import {logger} from './logger';

// iOS reports no network change to an app in the background.
function refreshNetworkState(): void {
  NetInfo.refresh().catch(error =>
    logger.logError('Failed to refresh the network state', error),
  );
}

export function createNetworkGateway(): NetworkGateway {
  // The default configuration polls a Google URL every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe(listener) {
      // `isConnected` is null while unknown, which must not disable online features.
      const unsubscribeFromNetwork = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      const unsubscribeFromForeground =
        lifecycleGateway.onForeground(refreshNetworkState);
      return () => {
        unsubscribeFromNetwork();
        unsubscribeFromForeground();
      };
    },
  };
}
