// Registers this installation with the server.

import { v4 as generateUuid } from 'uuid';

import type { CacheStorage } from '../../platform';
import type { AppThunk } from '../../store';
import { api } from '../api';

const INSTALLATION_ID_KEY = 'installationId';

async function getInstallationId(storage: CacheStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const id = generateUuid();
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}

/** Resolves to whether the server accepted the registration. */
export function registerDevice(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { cacheStorage, deviceInfo }) => {
    const token = await getInstallationId(cacheStorage);
    const deviceRegistration = { token, platform: deviceInfo.operatingSystem };
    const { error } = await dispatch(
      api.endpoints.registerDevice.initiate({ deviceRegistration }, { track: false }),
    );
    return error === undefined;
  };
}
