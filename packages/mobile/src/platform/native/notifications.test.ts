import notifee, { AlarmType, AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { NOTIFICATION_CHANNELS } from '../notifications';
import { createNotificationService } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = AuthorizationStatus;
const content = { id: 'id-1', title: 'Marisol', body: 'On my way', data: { rideId: 'ride-1' } };
const service = createNotificationService();

function setDeviceState(operatingSystem, authorizationStatus) {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  const storedItems = new Map();
  AsyncStorage.getItem.mockImplementation(async key => storedItems.get(key) ?? null);
  AsyncStorage.setItem.mockImplementation(async (key, value) => storedItems.set(key, value));
  setDeviceState('android', AUTHORIZED);
});

it.each([
  ['ios', NOT_DETERMINED, 'undetermined'],
  ['ios', DENIED, 'denied'],
  ['ios', PROVISIONAL, 'granted'],
  ['android', DENIED, 'undetermined'],
  ['android', AUTHORIZED, 'granted'],
])('reports %s status %p as %p before any request', async (operatingSystem, status, expected) => {
  setDeviceState(operatingSystem, status);
  expect(await service.getPermissionStatus()).toBe(expected);
});

it('reports an earlier refusal on Android as denied', async () => {
  setDeviceState('android', DENIED);
  await service.requestPermission();
  expect(await service.getPermissionStatus()).toBe('denied');
});

it('creates each channel under its localized name', async () => {
  const names = Object.fromEntries(NOTIFICATION_CHANNELS.map(id => [id, `name of ${id}`]));
  await service.configureChannels(names);
  const channels = notifee.createChannels.mock.lastCall[0];
  expect(Object.fromEntries(channels.map(({ id, name }) => [id, name]))).toEqual(names);
});

it('displays a notification on its channel', async () => {
  await service.displayNotification({ ...content, channel: 'message' });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...content,
    android: { channelId: 'message', pressAction: { id: 'default' } },
  });
});

it.each([
  ['android', '&lt;b&gt;York &amp; 50'],
  ['ios', '<b>York & 50'],
])('keeps markup in a body as text on %s', async (operatingSystem, expectedBody) => {
  setDeviceState(operatingSystem, AUTHORIZED);
  await service.displayNotification({ ...content, channel: 'message', body: '<b>York & 50' });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

it('displays nothing without permission', async () => {
  setDeviceState('ios', DENIED);
  await service.displayNotification({ ...content, channel: 'message' });
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('rejects when the notification cannot be displayed', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('invalid icon'));
  const result = service.displayNotification({ ...content, channel: 'message' });
  await expect(result).rejects.toThrow('invalid icon');
});

it('schedules a reminder with an inexact alarm', async () => {
  const timestamp = Date.now() + 60_000;
  await service.scheduleReminder({ ...content, timestamp });
  expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
    { ...content, android: { channelId: 'reminder' } },
    { timestamp, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  ]);
});

it('ignores a reminder whose time has passed', async () => {
  await service.scheduleReminder({ ...content, timestamp: Date.now() - 1 });
  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
