import {expect, test as baseTest} from '@playwright/test';
import {DEVICE_STORAGE_KEY} from '../../../dev/preview/deviceStore';
import {NOW} from '../../support/builders';
import {createDevice} from './device';
import {resetEmulators, warmUpPhoneFunctions} from './emulatorServer';

function createStorageState(origin, deviceState) {
  const value = JSON.stringify({state: deviceState});
  return {
    cookies: [],
    origins: [{origin, localStorage: [{name: DEVICE_STORAGE_KEY, value}]}],
  };
}

export const test = baseTest.extend({
  /** The time at which the server's and every device's clock start. */
  startTime: [NOW, {option: true}],

  /** Launches the app on a new device. An uncaught error on any device fails the test. */
  openDevice: async ({baseURL, browser, startTime}, provideFixture) => {
    await warmUpPhoneFunctions();
    const clockOffsetMs = new Date(startTime).getTime() - Date.now();
    await resetEmulators(clockOffsetMs);
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async (contextOptions = {}) => {
      const context = await browser.newContext({
        storageState: createStorageState(baseURL, {clockOffsetMs}),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack || error));
      const device = createDevice(page);
      await device.launchApp();
      return device;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  device: async ({openDevice}, provideFixture) => {
    await provideFixture(await openDevice());
  },

  page: async ({device}, provideFixture) => {
    await provideFixture(device.page);
  },
});
