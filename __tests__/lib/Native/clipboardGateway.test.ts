import Clipboard from '@react-native-clipboard/clipboard';
import {clipboardGateway} from '../../../lib/Native/clipboardGateway';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test.each([
  ['체험단 안내', '체험단 안내'],
  ['null', ''],
])('reads the native result %j as %j', async (nativeResult, expectedText) => {
  jest.mocked(Clipboard.getString).mockResolvedValue(nativeResult);

  expect(await clipboardGateway.readText()).toBe(expectedText);
});
