import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {PICKER_TEST_ID} from './FakeDateTimePicker';
import {createTestDevice, seedAccount} from './testDevice';

jest.useFakeTimers();

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTimers(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Runs something that happens outside the app, such as a share or a network change. */
export async function emitEvent(trigger) {
  await act(async () => trigger());
  await advanceTimers();
}

export async function launchApp(device) {
  render(<App dependencies={device.dependencies} />);
  await advanceTimers();
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  await advanceTimers();
  await launchApp(device);
}

/** `records` holds `profile` overrides, `campaigns` and `weddingItems`. */
export async function launchSignedInApp(
  records = {},
  device = createTestDevice(),
) {
  await seedAccount(device, records);
  return launchApp(device);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTimers();
}

export function pressControl(name, role = 'button') {
  return pressElement(screen.getByRole(role, {name}));
}

export function openTab(name) {
  return pressElement(screen.getByLabelText(name));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

export async function confirmPicker(value) {
  fireEvent.changeText(screen.getByTestId(PICKER_TEST_ID), value);
  await advanceTimers();
}

/** Opens the date or time field labelled `label` and confirms `value`. */
export async function pickValue(label, value) {
  await pressElement(screen.getByLabelText(new RegExp(`^${label}, `)));
  await confirmPicker(value);
}

/** Makes every later write to the signed-in user's storage fail, as a full disk does. */
export function failStorageWrites(device) {
  return jest
    .spyOn(device.getUserStorage(), 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
}
