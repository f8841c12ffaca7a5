import {screen} from '@testing-library/react-native';
import {launchSignedInApp, openTab, pressControl} from '../support/renderApp';

jest.mock('exceljs/dist/exceljs.bare.min.js', () => {
  throw new Error('exceljs must not be evaluated before the first export');
});

test('starts and opens Export without evaluating exceljs', async () => {
  await launchSignedInApp();

  await openTab('Earnings');
  await pressControl('Export');

  expect(screen.getByRole('button', {name: 'Generate'})).toBeOnTheScreen();
});
