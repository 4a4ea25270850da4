// The when-in-use location permission. The geolocation library cannot report its status, and its
// own request never answers on iOS when the status does not change.
import { Platform } from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  type Permission,
  type PermissionStatus as SystemPermissionStatus,
} from 'react-native-permissions';

import type { PermissionStatus } from '../common';

function listPermissions(): Permission[] {
  // Android requires both in one request. The user may grant only the approximate one.
  return Platform.OS === 'android'
    ? ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION']
    : ['ios.permission.LOCATION_WHEN_IN_USE'];
}

export async function getLocationPermissionStatus(): Promise<PermissionStatus> {
  const statuses: SystemPermissionStatus[] = Object.values(await checkMultiple(listPermissions()));
  if (statuses.includes('granted')) {
    return 'granted';
  }
  // In this library, 'denied' means requestable and 'blocked' means refused.
  return statuses.includes('denied') ? 'undetermined' : 'denied';
}

export async function requestLocationPermission(): Promise<PermissionStatus> {
  const statuses = Object.values(await requestMultiple(listPermissions()));
  return statuses.includes('granted') ? 'granted' : 'denied';
}
