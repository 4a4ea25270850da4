import { checkMultiple, requestMultiple } from 'react-native-permissions';

import { getLocationPermissionStatus, requestLocationPermission } from './locationPermission';

jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the system status %p as %p', async (systemStatus, expected) => {
  checkMultiple.mockResolvedValue({ whenInUse: systemStatus });
  expect(await getLocationPermissionStatus()).toBe(expected);
});

it('accepts approximate location as granted', async () => {
  requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });
  expect(await requestLocationPermission()).toBe('granted');
});

it('reports a refused request as denied', async () => {
  requestMultiple.mockResolvedValue({ fine: 'denied', coarse: 'denied' });
  expect(await requestLocationPermission()).toBe('denied');
});
