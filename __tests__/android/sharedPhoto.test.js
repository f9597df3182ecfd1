import { File, Paths } from 'expo-file-system';
import { emitNativeEvent, nativeState } from '../support/mockDeviceModules';
import { links } from '../../device/links';
import { parseLink } from '../../libs/links';

function sharePhoto() {
  const file = new File(Paths.cache, 'incoming.jpg');
  file.write('photo bytes');
  nativeState.sharedPayloads = [{ contentUri: file.uri }];
}

test('a photo shared at a cold start becomes a photo link to a copy in the cache', async () => {
  sharePhoto();
  nativeState.linkingUrl = 'fandeck://expo-sharing';

  const { action, parameters } = parseLink(await links.getInitialUrl());

  expect(action).toBe('photo');
  expect(parameters).toEqual({ uri: expect.stringContaining(`${Paths.cache.uri}shared-photo-`) });
  expect(new File(parameters.uri).textSync()).toBe('photo bytes');
});

test('a shared photo is delivered once when a second event arrives during the copy', async () => {
  const listener = jest.fn();
  links.subscribe(listener);
  sharePhoto();

  emitNativeEvent('url');
  emitNativeEvent('url');
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[expect.stringContaining('fandeck://photo?uri=')]]);
});

test('a shared photo is the initial URL only once', async () => {
  sharePhoto();
  await links.getInitialUrl();
  expect(await links.getInitialUrl()).toBeNull();
});

test('an unreadable shared photo still gives a photo link', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  nativeState.sharedPayloads = [{ contentUri: `${Paths.cache.uri}missing.jpg` }];
  expect(parseLink(await links.getInitialUrl()).action).toBe('photo');
});
