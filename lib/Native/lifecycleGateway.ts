import {AppState} from 'react-native';
import type {LifecycleGateway} from '../../types/gateways';

export const lifecycleGateway: LifecycleGateway = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
