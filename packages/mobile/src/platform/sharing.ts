// Passes content to other apps. Each method rejects when no app can handle it.
import type { Coordinates } from './map';

export interface SharingService {
  /** Opens the system share sheet. Also resolves when the user dismisses it. */
  shareText(text: string): Promise<void>;
  /** Opens the user's navigation app with `destination` selected. */
  openNavigationApp(destination: Coordinates): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
