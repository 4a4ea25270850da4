import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { flushRequests, renderScreen } from '../../../test';
import { endSession } from '../../store';
import { Button } from '../controls/Button';
import { useActionMenu } from './ActionMenu';
import { useToast } from './Toast';

function MenuScreen() {
  const showMenu = useActionMenu();
  const { showToast } = useToast();
  const actions = [{ label: 'Pause', requiresNetwork: true, onPress: () => showToast('Paused') }];
  return <Button label="Open" onPress={() => showMenu({ actions })} />;
}

async function openMenu(isOnline = true) {
  const { store, user } = await renderScreen(MenuScreen, { isOnline });
  await user.press(screen.getByRole('button', { name: 'Open' }));
  return { store, user, action: screen.getByRole('button', { name: 'Pause' }) };
}

describe('ActionMenu', () => {
  it('runs the pressed action', async () => {
    const { user, action } = await openMenu();
    await user.press(action);
    expect(screen.getByRole('status')).toHaveTextContent('Paused');
  });

  it('closes after an action is pressed', async () => {
    const { user, action } = await openMenu();
    await user.press(action);
    expect(screen.queryByText('Pause')).toBeNull();
  });

  it('closes on Android back', async () => {
    const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMenu();
    const handleBackPress = addEventListener.mock.lastCall?.[1] as () => boolean;
    act(() => void handleBackPress());
    operatingSystem.restore();
    expect(screen.queryByText('Pause')).toBeNull();
  });

  it('closes when the session expires', async () => {
    const { store } = await openMenu();
    act(() => void store.dispatch(endSession({ isExpired: true })));
    await flushRequests();
    expect(screen.queryByText('Pause')).toBeNull();
  });

  it('disables an action that requires the network while offline', async () => {
    const { action } = await openMenu(false);
    expect(action).toBeDisabled();
  });
});

describe('Toast', () => {
  it('disappears after 3 seconds', async () => {
    const { user, action } = await openMenu();
    await user.press(action);
    await act(() => jest.advanceTimersByTimeAsync(3000));
    expect(screen.queryByText('Paused')).toBeNull();
  });
});
