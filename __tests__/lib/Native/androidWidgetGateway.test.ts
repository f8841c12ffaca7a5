import {
  getDrawnTexts,
  getDrawnViews,
  runWidgetTask,
} from './support/androidWidgetHost';
import {writeFileSync} from 'node:fs';
import {logger} from '../../../lib/Native/logger';
import {createAndroidWidgetGateway} from '../../../lib/Native/Widget/androidWidgetGateway';
import {widget as widgetMessages} from '../../../locales/ko';
import {THEMES} from '../../../styles/theme';
import {rootDirectory} from './support/fakeFileSystem';
import {flushPromises} from './support/platformEvents';
import {
  buildSnapshot,
  MAY_12_START,
  MAY_13_START,
} from './support/widgetSnapshots';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);

const getNow = jest.spyOn(Date, 'now');
const gateway = createAndroidWidgetGateway('ko');

beforeEach(() => getNow.mockReturnValue(MAY_12_START));

test('draws a published snapshot', async () => {
  await gateway.publishSnapshot(buildSnapshot());
  await flushPromises();

  expect(getDrawnTexts()).toEqual(['12 May', 'Campaign a', 'Blog due']);
});

test('draws the next day at midnight without a new snapshot', async () => {
  await gateway.publishSnapshot(buildSnapshot());
  getNow.mockReturnValue(MAY_13_START);

  await runWidgetTask('WIDGET_UPDATE');

  expect(getDrawnTexts()).toEqual(['13 May', 'Nothing due today.']);
});

test('stores the later of two overlapping snapshots', async () => {
  await Promise.all([
    gateway.publishSnapshot(buildSnapshot()),
    gateway.publishSnapshot({
      ...buildSnapshot(),
      days: [],
      fallbackMessage: 'Sign in.',
    }),
  ]);

  await runWidgetTask('WIDGET_UPDATE');

  expect(getDrawnTexts()).toEqual(['Sign in.']);
});

test.each(['light', 'dark'] as const)(
  'draws the %s appearance',
  async appearance => {
    await runWidgetTask('WIDGET_ADDED');

    expect(getDrawnViews(appearance)[0].backgroundColor).toBe(
      THEMES[appearance].colors.surface,
    );
  },
);

test('asks in the device language to open the app before the first snapshot', async () => {
  await runWidgetTask('WIDGET_ADDED');

  expect(getDrawnTexts()).toEqual([widgetMessages.outdated]);
});

test('asks to open the app when the stored snapshot is truncated', async () => {
  jest.spyOn(logger, 'logError').mockImplementation();
  await gateway.publishSnapshot(buildSnapshot());
  writeFileSync(
    `${rootDirectory}/files/shared/widget-snapshot.json`,
    '{"days": [',
  );

  await runWidgetTask('WIDGET_UPDATE');

  expect(getDrawnTexts()).toEqual([widgetMessages.outdated]);
});
