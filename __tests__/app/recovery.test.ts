import {screen} from '@testing-library/react-native';
import {launchSignedInApp, pressControl} from '../support/renderApp';
import {createTestDevice} from '../support/testDevice';

test('recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = createTestDevice();
  device.dependencies.DateTimePicker = () => {
    throw new Error('DateTimePicker failed to render');
  };
  await launchSignedInApp({}, device);
  await pressControl('Add manually');

  await pressControl(/^Visit date/);
  await pressControl('Try again');

  expect(screen.getByText('Add your first campaign')).toBeOnTheScreen();
});

test('recovers when storage fails to open once', async () => {
  const device = createTestDevice();
  jest
    .spyOn(device.getUserStorage(), 'getAllKeys')
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await launchSignedInApp({}, device);

  await pressControl('Try again');

  expect(screen.getByText('Add your first campaign')).toBeOnTheScreen();
});

test('asks for an update when the stored format is newer', async () => {
  const device = createTestDevice();
  await device.getUserStorage().setMany({formatVersion: '2'});

  await launchSignedInApp({}, device);

  expect(screen.getByText(/Please update the app/)).toBeOnTheScreen();
});
