// Session tokens in the keychain or keystore, and the cache in AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { CacheStorage, SecureStorage } from '../storage';

const SESSION_SERVICE = 'org.esquina.app.session';
const SIGNED_OUT_SERVICE = 'org.esquina.app.signed-out-sessions';
// The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this flag
// belongs to an earlier installation.
const HAS_STORED_TOKEN_KEY = 'platform:hasStoredToken';

let lastListUpdate: Promise<unknown> = Promise.resolve();

async function readSecret(service: string): Promise<string | null> {
  const credentials = await Keychain.getGenericPassword({ service });
  return credentials ? credentials.password : null;
}

async function writeSecret(service: string, secret: string): Promise<void> {
  const result = await Keychain.setGenericPassword('session', secret, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`setGenericPassword failed for service ${service}`);
  }
}

async function listSignedOutTokens(): Promise<string[]> {
  return JSON.parse((await readSecret(SIGNED_OUT_SERVICE)) ?? '[]') as string[];
}

/** Runs updates in call order, because each one reads and rewrites the whole list. */
function updateSignedOutTokens(updateTokens: (tokens: string[]) => string[]): Promise<void> {
  const update = lastListUpdate.then(async () =>
    writeSecret(SIGNED_OUT_SERVICE, JSON.stringify(updateTokens(await listSignedOutTokens()))),
  );
  lastListUpdate = Promise.allSettled([update]);
  return update;
}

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
    return readSecret(SESSION_SERVICE);
  },

  async setSessionToken(token) {
    await writeSecret(SESSION_SERVICE, token);
    await AsyncStorage.setItem(HAS_STORED_TOKEN_KEY, 'true');
  },

  async removeSessionToken() {
    await Keychain.resetGenericPassword({ service: SESSION_SERVICE });
  },

  listSignedOutTokens,
  addSignedOutToken: token => updateSignedOutTokens(tokens => [...tokens, token]),
  removeSignedOutToken: token =>
    updateSignedOutTokens(tokens => tokens.filter(other => other !== token)),
};
