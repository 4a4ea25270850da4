// Shows what another app would receive.
import type { SharingService } from '../../src/platform';
import { fakeDialogService } from './dialogs';
import { openSystemSettings } from './permissions';
import { systemText } from './systemText';

function showContent(title: string, message: string): Promise<void> {
  return fakeDialogService.alert({ title, message, dismissLabel: systemText.done });
}

export const fakeSharingService: SharingService = {
  shareText: text => showContent(systemText.share, text),
  openNavigationApp: ({ lat, lng }) => showContent(systemText.maps, `${lat}, ${lng}`),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings,
};
