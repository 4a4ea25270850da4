import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { registerPressHandlers } from './notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const data = { rideId: 'ride-1' };
const pressEvent = { type: EventType.PRESS, detail: { notification: { data } } };
const listener = jest.fn();
const emitEvent = (source, event) => notifee[source].mock.lastCall[0](event);
let presses;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  presses = registerPressHandlers();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a press from %s', source => {
  presses.addPressListener(listener);
  emitEvent(source, pressEvent);
  expect(listener).toHaveBeenCalledWith(data);
});

it('ignores a dismissal', () => {
  presses.addPressListener(listener);
  emitEvent('onForegroundEvent', { ...pressEvent, type: EventType.DISMISSED });
  expect(listener).not.toHaveBeenCalled();
});

it('ignores a press on a notification without data', () => {
  presses.addPressListener(listener);
  emitEvent('onForegroundEvent', { ...pressEvent, detail: { notification: { data: {} } } });
  expect(listener).not.toHaveBeenCalled();
});

it('stops calling a removed listener', () => {
  const unsubscribe = presses.addPressListener(listener);
  unsubscribe();
  emitEvent('onForegroundEvent', pressEvent);
  expect(listener).not.toHaveBeenCalled();
});

it('keeps a press that arrives before any listener', async () => {
  emitEvent('onBackgroundEvent', pressEvent);
  expect(await presses.getInitialNotification()).toEqual(data);
});

it('returns the launch notification once', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data } });
  expect(await presses.getInitialNotification()).toEqual(data);
  expect(await presses.getInitialNotification()).toBeNull();
});

it('does not return a launch notification that a listener received', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification: { data } });
  presses.addPressListener(listener);
  emitEvent('onForegroundEvent', pressEvent);
  expect(await presses.getInitialNotification()).toBeNull();
});

it('leaves the launch notification to its event on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getInitialNotification.mockResolvedValue({ notification: { data } });
  expect(await presses.getInitialNotification()).toBeNull();
});
