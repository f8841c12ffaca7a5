import {screen} from '@testing-library/react-native';
import {LEGAL_DOCUMENT_NAMES, LEGAL_DOCUMENTS} from '../../locales/legal';
import {launchSettings, launchSignedOutApp} from '../support/accountActions';
import {emitEvent, pressControl} from '../support/renderApp';

describe.each(LEGAL_DOCUMENT_NAMES)('%s', name => {
  const {en, ko} = LEGAL_DOCUMENTS[name];

  test('opens from sign-in while offline', async () => {
    const device = await launchSignedOutApp({language: 'ko'});
    await emitEvent(() => device.setOnline(false));

    await pressControl(ko.title);

    expect(screen.getByText(ko.introduction)).toBeOnTheScreen();
  });

  test('opens from Settings', async () => {
    await launchSettings();

    await pressControl(en.title);

    expect(
      screen.getByText(en.sections.at(-1).paragraphs[0]),
    ).toBeOnTheScreen();
  });
});
