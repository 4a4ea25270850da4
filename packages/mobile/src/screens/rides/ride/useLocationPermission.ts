import { useCallback, useEffect, useState } from 'react';

import { useAppResume } from '../../../hooks';
import { usePlatform, type PermissionStatus } from '../../../platform';
import { retryLocationSharing, useAppDispatch } from '../../../store';

export interface LocationPermission {
  /** Undefined until it has been read. */
  status?: PermissionStatus;
  requestPermission: () => Promise<void>;
}

/** The location permission, which is read again on return from the system settings. */
export function useLocationPermission(): LocationPermission {
  const dispatch = useAppDispatch();
  const { location } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus>();

  const readStatus = useCallback(async (): Promise<void> => {
    const current = await location.getPermissionStatus();
    // Android reports an earlier refusal as undetermined.
    setStatus(previous => (previous === 'denied' && current !== 'granted' ? previous : current));
  }, [location]);

  useEffect(() => void readStatus(), [readStatus]);
  useAppResume(() => void readStatus());

  async function requestPermission(): Promise<void> {
    setStatus(await location.requestPermission());
    dispatch(retryLocationSharing());
  }

  return { status, requestPermission };
}
