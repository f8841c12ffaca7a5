import {Linking} from 'react-native';
import type {LinkGateway} from '../../types/gateways';
import {logger} from './logger';

export const linkGateway: LinkGateway = {
  // Every subscription reads the initial URL: on Android the JavaScript runtime outlives
  // the activity, and each new activity mounts `App` with its own intent.
  subscribe(listener) {
    let isInitialUrlObsolete = false;
    const subscription = Linking.addEventListener('url', ({url}) => {
      isInitialUrlObsolete = true;
      listener(url);
    });
    Linking.getInitialURL()
      .then(url => {
        if (url && !isInitialUrlObsolete) {
          listener(url);
        }
      })
      .catch(error =>
        logger.logError('Failed to deliver the initial URL', error),
      );
    return () => {
      isInitialUrlObsolete = true;
      subscription.remove();
    };
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
