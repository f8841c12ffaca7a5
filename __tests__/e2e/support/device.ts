import type {Page} from '@playwright/test';
import {EMULATOR_PORTS} from '../../../dev/emulatorClient';

const DEV_CALLABLE_PATTERN = /\/dev[A-Z]\w+$/;

// The dev callables stay reachable, so that a test can set the clock while offline.
function isAppServerUrl(url) {
  return (
    Object.values(EMULATOR_PORTS).includes(Number(url.port)) &&
    !DEV_CALLABLE_PATTERN.test(url.pathname)
  );
}

/** One phone: a page with its own storage, driven through `window.devControls`. */
export function createDevice(page: Page) {
  function callControl(controlName, ...controlArguments) {
    return page.evaluate(
      ([name, values]) => window.devControls[name](...values),
      [controlName, controlArguments],
    );
  }

  return {
    page,
    /** A cold start, optionally by `{link: url}`, `{reminder: url}` or `{share: text}`. */
    async launchApp(launchEvent = {}) {
      await page.goto(`/app.html?${new URLSearchParams(launchEvent)}`);
    },
    /** Bypasses the sign-in screen. */
    signIn: ({email, password}) => callControl('signIn', {email, password}),
    /** Lasts across `launchApp`: the page loads, but the emulators are unreachable. */
    async goOffline() {
      await page.route(isAppServerUrl, route =>
        route.abort('internetdisconnected'),
      );
      await callControl('setOffline', true);
    },
    async goOnline() {
      await page.unroute(isAppServerUrl);
      await callControl('setOffline', false);
    },
    /** Sets this device's and the server's clock to a timestamp or an ISO 8601 string. */
    setClock: time => callControl('setClock', new Date(time).getTime()),
    setNotificationPermission: permission =>
      callControl('setNotificationPermission', permission),
    emitForeground: () => callControl('emitForeground'),
    shareText: text => callControl('shareText', text),
    openLink: url => callControl('openLink', url),
    pressReminder: reminder => callControl('pressReminder', reminder.url),
    sendPush: () => callControl('sendPush'),
    readState: () => callControl('getState'),
    readReminders: async () => (await callControl('getState')).reminders,
    readWidgetDay: () => callControl('getWidgetDay'),
  };
}
