import * as SecureStore from 'expo-secure-store';

import { createCacheStore, createSecureStore } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a secret so that a locked phone can read it and no backup holds it', async () => {
  await createSecureStore().setItem('token', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('does not turn a read error into a missing key', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('keychain is locked'));

  await expect(createSecureStore().getItem('token')).rejects.toThrow('keychain is locked');
});

it('keeps a cached value until it is removed', async () => {
  const store = createCacheStore();

  await store.setItem('teams', '[]');
  expect(await store.getItem('teams')).toBe('[]');
  await store.removeItem('teams');
  expect(await store.getItem('teams')).toBeNull();
});
