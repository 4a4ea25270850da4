import notifee from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { checkMultiple } from 'react-native-permissions';

import { createLocationService } from './location';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({ isLocationEnabled: jest.fn() }));
jest.mock('react-native-permissions', () => ({ checkMultiple: jest.fn() }));

const WATCH_ID = 1000;
const options = {
  notification: { channelName: 'Viaje en curso', title: 'Vas en camino', body: 'Ana te ve' },
  onPosition: jest.fn(),
};
let service;

function emitPosition(timestamp, heading = 90) {
  const coords = { latitude: 34.1, longitude: -118.2, heading };
  Geolocation.watchPosition.mock.lastCall[0]({ coords, timestamp });
}

const emitError = code =>
  Geolocation.watchPosition.mock.lastCall[1]({ code, PERMISSION_DENIED: 1 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
  Geolocation.watchPosition.mockReturnValue(WATCH_ID);
  checkMultiple.mockResolvedValue({ fine: 'granted' });
  isLocationEnabled.mockResolvedValue(true);
  service = createLocationService();
});

it('starts a foreground service with the localized texts on Android', async () => {
  expect(await service.startSharing(options)).toBe(true);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    title: 'Vas en camino',
    body: 'Ana te ve',
    android: { asForegroundService: true },
  });
});

it('displays no notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await service.startSharing(options)).toBe(true);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it.each([
  ['permission is denied', () => checkMultiple.mockResolvedValue({ fine: 'denied' })],
  ['location is switched off', () => isLocationEnabled.mockResolvedValue(false)],
  ['the app is in the background', () => (AppState.currentState = 'background')],
])('starts nothing when %s', async (_condition, applyCondition) => {
  applyCondition();
  expect(await service.startSharing(options)).toBe(false);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

it('can start after the foreground service failed to', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('start not allowed'));
  await expect(service.startSharing(options)).rejects.toThrow('start not allowed');
  expect(await service.startSharing(options)).toBe(true);
});

it('delivers one position per 10 seconds', async () => {
  await service.startSharing(options);
  [0, 2_000, 9_999, 10_000, 12_000, 20_500].forEach(timestamp => emitPosition(timestamp));
  const timestamps = options.onPosition.mock.calls.map(([position]) => position.timestamp);
  expect(timestamps).toEqual([0, 10_000, 20_500]);
});

it('delivers a negative heading as unknown', async () => {
  await service.startSharing(options);
  emitPosition(0, -1);
  expect(options.onPosition).toHaveBeenCalledWith({
    lat: 34.1,
    lng: -118.2,
    heading: null,
    timestamp: 0,
  });
});

it('moves the one watch to the callback of the latest start', async () => {
  const onPosition = jest.fn();
  await service.startSharing(options);
  await service.startSharing({ ...options, onPosition });
  emitPosition(0);
  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(onPosition).toHaveBeenCalledTimes(1);
  expect(options.onPosition).not.toHaveBeenCalled();
});

it('continues after a transient error', async () => {
  await service.startSharing(options);
  emitError(2);
  await new Promise(setImmediate);
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
});

it('stops and reports when the permission is revoked', async () => {
  const onPermissionRevoked = jest.fn();
  await service.startSharing({ ...options, onPermissionRevoked });
  emitError(1);
  await new Promise(setImmediate);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  expect(onPermissionRevoked).toHaveBeenCalledTimes(1);
});

it('stops the watch and the service of a start that was still pending', async () => {
  await Promise.all([service.startSharing(options), service.stopSharing()]);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('does not stop a service that never started', async () => {
  await service.stopSharing();
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});
