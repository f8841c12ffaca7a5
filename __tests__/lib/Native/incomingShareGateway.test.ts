import {waitFor} from '@testing-library/react-native';
import {mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import {createIncomingShareGateway} from '../../../lib/Native/incomingShareGateway';
import {logger} from '../../../lib/Native/logger';
import {rootDirectory} from './support/fakeFileSystem';
import {mockPlatformEvents} from './support/platformEvents';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);

const QUEUE_DIRECTORY = `${rootDirectory}/group.com.magamkok.app/shared/incoming-shares`;

function writeShareFile(fileName: string, content: unknown) {
  mkdirSync(QUEUE_DIRECTORY, {recursive: true});
  writeFileSync(`${QUEUE_DIRECTORY}/${fileName}`, JSON.stringify(content));
}

function launchApp() {
  const events = mockPlatformEvents();
  const gateway = createIncomingShareGateway();
  const texts: string[] = [];
  const subscribe = () => gateway.subscribe(text => texts.push(text));
  return {...events, texts, subscribe, unsubscribe: subscribe()};
}

test('delivers the shares queued before launch, oldest first', async () => {
  writeShareFile('1000-b.json', ['첫 번째 안내문']);
  writeShareFile('2000-a.json', ['두 번째 안내문']);

  const {texts} = launchApp();

  await waitFor(() =>
    expect(texts).toEqual(['첫 번째 안내문', '두 번째 안내문']),
  );
});

test.each([
  ['the app returns to the foreground', app => app.emitAppState('active')],
  ['the share extension opens a link', app => app.emitUrl('magamkok://import')],
])('delivers a second share when %s', async (_description, emitEvent) => {
  writeShareFile('1.json', ['first']);
  const app = launchApp();
  await waitFor(() => expect(app.texts).toEqual(['first']));

  writeShareFile('2.json', ['second']);
  emitEvent(app);

  await waitFor(() => expect(app.texts).toEqual(['first', 'second']));
});

test('delivers a share once when launch, link and foreground events overlap', async () => {
  const logError = jest.spyOn(logger, 'logError').mockClear();
  writeShareFile('1.json', ['notice']);

  const app = launchApp();
  app.emitUrl('magamkok://import');
  app.emitAppState('active');

  await waitFor(() => expect(app.texts).toEqual(['notice']));
  expect(logError).not.toHaveBeenCalled();
});

test('does not deliver a share again after a relaunch', async () => {
  writeShareFile('1.json', ['first']);
  const firstLaunch = launchApp();
  await waitFor(() => expect(firstLaunch.texts).toEqual(['first']));

  writeShareFile('2.json', ['second']);
  const secondLaunch = launchApp();

  await waitFor(() => expect(secondLaunch.texts).toEqual(['second']));
});

test('keeps a share for the next subscriber when the app unmounts during the read', async () => {
  writeShareFile('1.json', ['notice']);
  const app = launchApp();
  app.unsubscribe();
  await waitFor(() => expect(readdirSync(QUEUE_DIRECTORY)).toEqual([]));
  expect(app.texts).toEqual([]);

  app.subscribe();

  await waitFor(() => expect(app.texts).toEqual(['notice']));
});

test.each([
  [['선정 안내', '5/19까지 리뷰'], '선정 안내\n5/19까지 리뷰'],
  [['선정 안내', '선정 안내: 5/19까지'], '선정 안내: 5/19까지'],
  [['안내', '안내\n', 'https://example.com'], '안내\nhttps://example.com'],
  [[' ', '5/19까지'], '5/19까지'],
])('joins the parts %j without repetition', async (parts, expectedText) => {
  writeShareFile('1.json', parts);

  const {texts} = launchApp();

  await waitFor(() => expect(texts).toEqual([expectedText]));
});

test('leaves a file that is still being written', async () => {
  writeShareFile('1.tmp', ['partial']);
  writeShareFile('2.json', ['complete']);

  const {texts} = launchApp();

  await waitFor(() => expect(texts).toEqual(['complete']));
  expect(readdirSync(QUEUE_DIRECTORY)).toEqual(['1.tmp']);
});

test('delivers the shares that follow a malformed file', async () => {
  jest.spyOn(logger, 'logError').mockImplementation();
  writeShareFile('1.json', {unexpected: true});
  writeShareFile('2.json', ['notice']);

  const {texts} = launchApp();

  await waitFor(() => expect(texts).toEqual(['notice']));
});
