// Shows what another app would receive.
import type { SharingService } from '../../src/platform';
import { presentAlert } from './dialogs';
import { openSystemSettings } from './permissions';
import { systemText } from './systemText';

async function showContent(title: string, message: string): Promise<void> {
  await presentAlert({ title, message, confirmLabel: systemText.done });
}

export const fakeSharingService: SharingService = {
  shareText: text => showContent(systemText.share, text),
  openNavigationApp: ({ lat, lng }) => showContent(systemText.maps, `${lat}, ${lng}`),
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings,
};
