import {Linking} from 'react-native';
import {linkGateway} from '../../../lib/Native/linkGateway';
import {flushPromises, mockPlatformEvents} from './support/platformEvents';

function subscribeToLinks(initialUrl: string | null) {
  const {emitUrl} = mockPlatformEvents();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  const urls: string[] = [];
  const unsubscribe = linkGateway.subscribe(url => urls.push(url));
  return {emitUrl, unsubscribe, urls};
}

test('delivers the launch URL, then later URLs', async () => {
  const {emitUrl, urls} = subscribeToLinks('magamkok://campaign/a');
  await flushPromises();

  emitUrl('magamkok://home');

  expect(urls).toEqual(['magamkok://campaign/a', 'magamkok://home']);
});

test('delivers nothing for a launch without a URL', async () => {
  const {urls} = subscribeToLinks(null);
  await flushPromises();

  expect(urls).toEqual([]);
});

test('delivers a URL once when it is both an event and the initial URL', async () => {
  const {emitUrl, urls} = subscribeToLinks('magamkok://wedding');

  emitUrl('magamkok://wedding');
  await flushPromises();

  expect(urls).toEqual(['magamkok://wedding']);
});

test('delivers nothing after unsubscribing', async () => {
  const {emitUrl, unsubscribe, urls} = subscribeToLinks('magamkok://wedding');

  unsubscribe();
  emitUrl('magamkok://home');
  await flushPromises();

  expect(urls).toEqual([]);
});

test('rejects when no app can open the URL', async () => {
  jest
    .mocked(Linking.openURL)
    .mockRejectedValue(new Error('No Activity found'));

  await expect(linkGateway.openUrl('tel:0212345678')).rejects.toThrow(
    'No Activity found',
  );
});
