import NetInfo from '@react-native-community/netinfo';
import { Appearance } from 'react-native';
import { findBestLanguageTag } from 'react-native-localize';

import { appearance, createConnectivityService, locale } from './device';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-device-info', () => ({}));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%p as isOnline=%p', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(callback => callback({ isConnected }));
  createConnectivityService().subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

it('turns off the reachability requests of NetInfo', () => {
  createConnectivityService();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('returns the supported language that the system prefers', () => {
  findBestLanguageTag.mockReturnValue({ languageTag: 'es' });
  expect(locale.getPreferredLanguage()).toBe('es');
});

it('returns English when the system lists no supported language', () => {
  findBestLanguageTag.mockReturnValue(undefined);
  expect(locale.getPreferredLanguage()).toBe('en');
});

it('removes the color scheme override for the system preference', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  appearance.setPreference('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
