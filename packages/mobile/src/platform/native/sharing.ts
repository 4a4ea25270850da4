// The share sheet and links to other apps.
import { Linking, Platform, Share } from 'react-native';

import type { SharingService } from '../sharing';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  openNavigationApp: ({ lat, lng }) =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}`
        : `geo:0,0?q=${lat},${lng}`,
    ),
  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
