import {readFileSync} from 'node:fs';
import {NativeModules} from 'react-native';
import {iosWidgetGateway} from '../../../lib/Native/Widget/iosWidgetGateway';
import {rootDirectory} from './support/fakeFileSystem';
import {buildSnapshot} from './support/widgetSnapshots';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);

test('stores the snapshot in the App Group before reloading the timelines', async () => {
  const snapshotFile = `${rootDirectory}/group.com.magamkok.app/shared/widget-snapshot.json`;
  const reloadTimelines = jest.fn(() =>
    JSON.parse(readFileSync(snapshotFile, 'utf8')),
  );
  NativeModules.WidgetTimeline = {reloadTimelines};

  await iosWidgetGateway.publishSnapshot(buildSnapshot());

  expect(reloadTimelines).toHaveReturnedWith(buildSnapshot());
});
