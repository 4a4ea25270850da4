// What every notification of the app needs on Android.
import type { NotificationAndroid } from '@notifee/react-native';
import { Platform } from 'react-native';

import { themes } from '../../theme/tokens';

export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: themes.light.colors.brand,
  // Without a press action, pressing the notification does not open the app.
  pressAction: { id: 'default' },
};

/** On Android, Notifee parses titles and bodies as HTML, and these can hold a user's text. */
export function escapeMarkup(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
    : text;
}
