import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { secureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const storedItems = new Map();
const passwordsByService = new Map();

beforeEach(async () => {
  storedItems.clear();
  passwordsByService.clear();
  AsyncStorage.getItem.mockImplementation(async key => storedItems.get(key) ?? null);
  AsyncStorage.setItem.mockImplementation(async (key, value) => storedItems.set(key, value));
  Keychain.getGenericPassword.mockImplementation(
    async ({ service }) =>
      passwordsByService.has(service) && { password: passwordsByService.get(service) },
  );
  Keychain.setGenericPassword.mockImplementation(async (_name, password, { service }) =>
    passwordsByService.set(service, password),
  );
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    passwordsByService.delete(service),
  );
  await secureStorage.setSessionToken('token');
});

it('returns the stored token', async () => {
  expect(await secureStorage.getSessionToken()).toBe('token');
});

it('stores the token so that a locked phone can read it', () => {
  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('returns null after the token is removed', async () => {
  await secureStorage.removeSessionToken();
  expect(await secureStorage.getSessionToken()).toBeNull();
});

it('deletes the token of an earlier installation', async () => {
  storedItems.clear();
  expect(await secureStorage.getSessionToken()).toBeNull();
  expect(passwordsByService.size).toBe(0);
});

it('keeps the token when AsyncStorage cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValue(new Error('database is locked'));
  expect(await secureStorage.getSessionToken()).toBe('token');
});

it('rejects when the keychain does not store the token', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(secureStorage.setSessionToken('token')).rejects.toThrow('setGenericPassword');
});

describe('signed-out tokens', () => {
  it('are empty before the first is added', async () => {
    expect(await secureStorage.listSignedOutTokens()).toEqual([]);
  });

  it('are never returned as the session token', async () => {
    await secureStorage.removeSessionToken();
    await secureStorage.addSignedOutToken('signed-out-token');
    expect(await secureStorage.getSessionToken()).toBeNull();
  });

  it('keep the result of every concurrent update', async () => {
    await Promise.all([
      secureStorage.addSignedOutToken('first'),
      secureStorage.addSignedOutToken('second'),
      secureStorage.addSignedOutToken('third'),
      secureStorage.removeSignedOutToken('first'),
    ]);
    expect(await secureStorage.listSignedOutTokens()).toEqual(['second', 'third']);
  });
});
