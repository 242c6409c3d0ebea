import AsyncStorage from '@react-native-async-storage/async-storage';
import { session } from '../../dev/mobile/fakeRecords';
import { tokenStore } from '../src/services/Device/tokenStore';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

test('a session survives a restart but not a reinstall', async () => {
  await tokenStore.save(session);
  expect(await tokenStore.load()).toEqual(session);

  await AsyncStorage.clear();
  expect(await tokenStore.load()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
