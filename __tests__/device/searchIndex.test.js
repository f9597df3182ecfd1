import { Paths } from 'expo-file-system';
import { nativeModules } from '../support/mockDeviceModules';
import { searchIndex } from '../../device/searchIndex';

const ITEM = { url: 'fandeck://palette/1', title: 'Harbor', subtitle: '#1E3A5F #3F7C85' };

afterEach(() => Paths.cache.list().forEach((file) => file.delete()));

test.each([
  ['putItems', [[ITEM]]],
  ['removeItems', [[ITEM.url]]],
  ['removeAllItems', []]
])('%s calls the native module', async (methodName, methodArguments) => {
  await searchIndex[methodName](...methodArguments);
  expect(nativeModules.FandeckSearch[methodName]).toHaveBeenCalledWith(...methodArguments);
});

test('the checksum is empty before the first write', () => {
  expect(searchIndex.readChecksum()).toBe('');
});

test('the checksum is the last one written', () => {
  searchIndex.writeChecksum('123456');
  searchIndex.writeChecksum('78');
  expect(searchIndex.readChecksum()).toBe('78');
});
