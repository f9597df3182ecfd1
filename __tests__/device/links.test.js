import { Platform } from 'react-native';
import { emitNativeEvent, nativeModules, nativeState } from '../support/mockDeviceModules';
import { links } from '../../device/links';

const LINK = 'fandeck://random';

test('a launch from the app icon has no link', async () => {
  expect(await links.getInitialUrl()).toBeNull();
});

describe.each([
  ['a deep link', 'linkingUrl', 'url'],
  ['the link of a quick action, Spotlight result or App Intent', 'pendingLink', 'onPendingLink']
])('%s', (_, stateKey, eventName) => {
  function receiveLink() {
    nativeState[stateKey] = LINK;
    emitNativeEvent(eventName);
    return jest.runAllTimersAsync();
  }

  test('is the initial URL after a cold start', async () => {
    await receiveLink();
    expect(await links.getInitialUrl()).toBe(LINK);
  });

  test('is the initial URL only once', async () => {
    await receiveLink();
    await links.getInitialUrl();
    expect(await links.getInitialUrl()).toBeNull();
  });

  test('reaches the listener each time it is opened', async () => {
    const listener = jest.fn();
    links.subscribe(listener);
    await receiveLink();
    await receiveLink();
    expect(listener.mock.calls).toEqual([[LINK], [LINK]]);
  });

  test('is not the initial URL after the listener received it', async () => {
    links.subscribe(jest.fn());
    await receiveLink();
    expect(await links.getInitialUrl()).toBeNull();
  });

  test('is not delivered again when its event follows getInitialUrl', async () => {
    const listener = jest.fn();
    nativeState[stateKey] = LINK;
    await links.getInitialUrl();
    links.subscribe(listener);
    emitNativeEvent(eventName);
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });

  test('stays pending after the listener unsubscribes', async () => {
    const unsubscribe = links.subscribe(jest.fn());
    unsubscribe();
    await receiveLink();
    expect(await links.getInitialUrl()).toBe(LINK);
  });
});

test.each([
  'exp+fandeck://expo-development-client/?url=localhost',
  'fandeck://expo-development-client/?url=localhost',
  'fandeck://expo-sharing'
])('%s is not delivered', async (url) => {
  nativeState.linkingUrl = url;
  expect(await links.getInitialUrl()).toBeNull();
});

test('subscribing registers the four quick actions with their links and icons', () => {
  const icon = expect.stringMatching(Platform.select({ ios: /^symbol:/, android: /^shortcut_/ }));
  links.subscribe(jest.fn());
  expect(nativeModules.ExpoQuickActions.setItems).toHaveBeenLastCalledWith([
    { id: 'fandeck://ambient', title: 'Ambient', icon },
    { id: 'fandeck://create', title: 'New palette', icon },
    { id: 'fandeck://camera', title: 'Camera', icon },
    { id: 'fandeck://random', title: 'Random palette', icon }
  ]);
});
