// The session token in the keychain or keystore, and the cache in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { CacheStorage, SecureStorage } from '../storage';

const KEYCHAIN_SERVICE = 'org.esquina.app.session';
// The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this flag
// belongs to an earlier installation.
const HAS_STORED_TOKEN_KEY = 'platform:hasStoredToken';

export const cacheStorage: CacheStorage = AsyncStorage;

export const secureStorage: SecureStorage = {
  async getSessionToken() {
    // A failed read says nothing about the installation, and must not sign the user out.
    const isNewInstallation = await AsyncStorage.getItem(HAS_STORED_TOKEN_KEY).then(
      flag => flag === null,
      () => false,
    );
    if (isNewInstallation) {
      await secureStorage.removeSessionToken();
      return null;
    }
    const credentials = await Keychain.getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? credentials.password : null;
  },

  async setSessionToken(token) {
    const result = await Keychain.setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${KEYCHAIN_SERVICE}`);
    }
    await AsyncStorage.setItem(HAS_STORED_TOKEN_KEY, 'true');
  },

  async removeSessionToken() {
    await Keychain.resetGenericPassword({ service: KEYCHAIN_SERVICE });
  },
};
