import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestPlatform,
  flushRequests,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import type { PermissionStatus } from '../../platform';
import { selectAppearance, selectSessionToken } from '../../store';
import { SettingsScreen } from './SettingsScreen';

const PREFS = {
  match: true,
  request: true,
  response: true,
  message: true,
  setoff: true,
  settled: true,
  email: true,
};

async function renderSettings(permissionStatus: PermissionStatus = 'granted', isOnline = true) {
  http.onGet('/prefs').reply(200, PREFS);
  const platform = createTestPlatform();
  platform.notifications.getPermissionStatus.mockResolvedValue(permissionStatus);
  const { store, user } = await renderScreen(SettingsScreen, { platform, isOnline });
  const pressButton = async (name: string | RegExp) => {
    await user.press(screen.getByRole('button', { name }));
    await flushRequests();
  };
  return { platform, store, pressButton };
}

async function disablePref(label: string) {
  fireEvent(screen.getByLabelText(label), 'valueChange', false);
  await flushRequests();
}

describe('SettingsScreen', () => {
  it('changes the language', async () => {
    const { pressButton } = await renderSettings();
    await pressButton(/Language/);
    await pressButton('Español');
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('changes the appearance', async () => {
    const { pressButton, store } = await renderSettings();
    await pressButton(/Appearance/);
    await pressButton('Dark');
    expect(selectAppearance(store.getState())).toBe('dark');
  });

  it('moves a switch before the server responds', async () => {
    http.onPut('/prefs').reply(() => new Promise(() => {}));
    await renderSettings();
    await disablePref('Messages');
    expect(screen.getByLabelText('Messages')).not.toBeChecked();
  });

  it('includes an earlier change in the next request', async () => {
    http.onPut('/prefs').reply(({ data }) => [200, data]);
    await renderSettings();
    await disablePref('Messages');
    await disablePref('Email me what I miss');
    expect(getRequestBodies('put', '/prefs').at(-1)).toEqual({
      ...PREFS,
      message: false,
      email: false,
    });
  });

  it('rolls a switch back when the save fails', async () => {
    await renderSettings();
    http.onAny('/prefs').networkError();
    await disablePref('Messages');
    expect(screen.getByLabelText('Messages')).toBeChecked();
  });

  it('disables the switches while offline', async () => {
    await renderSettings('granted', false);
    expect(screen.getByLabelText('Messages')).toHaveProp('disabled', true);
  });

  it('opens the system settings when the permission is denied', async () => {
    const { platform, pressButton } = await renderSettings('denied');
    await pressButton('Turn on');
    expect(platform.sharing.openSystemSettings).toHaveBeenCalled();
  });

  it('hides the permission notice after the system prompt grants it', async () => {
    const { pressButton } = await renderSettings('undetermined');
    await pressButton('Turn on');
    expect(screen.queryByText('Notifications are off on this phone.')).toBeNull();
  });

  it('keeps the session when sign-out is not confirmed', async () => {
    const { platform, pressButton, store } = await renderSettings();
    platform.dialogs.confirm.mockResolvedValue(false);
    await pressButton(/Sign out/);
    expect(selectSessionToken(store.getState())).not.toBeNull();
  });
});
