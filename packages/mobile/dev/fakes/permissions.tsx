// The permission prompts, and the app's page in the system settings.
import type { PermissionStatus } from '../../src/platform';
import { STORAGE_KEYS } from '../storageKeys';
import { presentAlert } from './dialogs';
import { systemText } from './systemText';

const PERMISSIONS = ['location', 'notifications'] as const;
type Permission = (typeof PERMISSIONS)[number];

export function getPermissionStatus(permission: Permission): PermissionStatus {
  const status = sessionStorage.getItem(STORAGE_KEYS[permission]);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

function setPermission(permission: Permission, isGranted: boolean): void {
  sessionStorage.setItem(STORAGE_KEYS[permission], isGranted ? 'granted' : 'denied');
}

export async function requestPermission(permission: Permission): Promise<PermissionStatus> {
  if (getPermissionStatus(permission) === 'undetermined') {
    const isGranted = await presentAlert({
      title: systemText[`${permission}Prompt`],
      confirmLabel: systemText.allow,
      cancelLabel: systemText.deny,
    });
    setPermission(permission, isGranted);
  }
  return getPermissionStatus(permission);
}

export async function openSystemSettings(): Promise<void> {
  await presentAlert({
    title: systemText.settings,
    confirmLabel: systemText.done,
    message: PERMISSIONS.map(permission => (
      <label key={permission}>
        {systemText[permission]}
        <input
          type="checkbox"
          defaultChecked={getPermissionStatus(permission) === 'granted'}
          onChange={event => setPermission(permission, event.target.checked)}
        />
      </label>
    )),
  });
  // AppState reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}
