import { Linking, Platform, Share } from 'react-native';

import { sharing } from './sharing';

const destination = { lat: 34.1187, lng: -118.1853 };

it.each([
  ['ios', 'https://maps.apple.com/?daddr=34.1187,-118.1853'],
  ['android', 'geo:0,0?q=34.1187,-118.1853'],
])('opens the navigation app on %s', async (operatingSystem, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', operatingSystem);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await sharing.openNavigationApp(destination);
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

it('rejects when no navigation app is installed', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));
  await expect(sharing.openNavigationApp(destination)).rejects.toThrow('No Activity found');
});

it('resolves when the user dismisses the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(sharing.shareText('Join me')).resolves.toBeUndefined();
  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});
