import { screen } from '@testing-library/react-native';

import {
  buildBalance,
  buildPage,
  buildRide,
  flushRequests,
  http,
  renderScreen,
} from '../../../test';
import { selectSessionToken } from '../../store';
import { DeleteAccountScreen } from './DeleteAccountScreen';

beforeEach(() => {
  http.onGet('/balances').reply(200, buildPage([buildBalance()]));
  http.onGet('/rides').reply(200, buildPage([buildRide({ state: 'scheduled' })]));
  http.onDelete('/me').reply(204);
});

async function renderDeletion() {
  const { platform, store, user } = await renderScreen(DeleteAccountScreen);
  const pressDelete = async () => {
    await user.press(screen.getByRole('button', { name: 'Delete account' }));
    await flushRequests();
  };
  return { platform, store, pressDelete };
}

describe('DeleteAccountScreen', () => {
  it('warns about unsettled rides', async () => {
    await renderDeletion();
    expect(screen.getByText(/You have 1 unsettled ride\./)).toBeOnTheScreen();
    expect(screen.getByText('You owe $1.46')).toBeOnTheScreen();
  });

  it('names the number of cancelled rides in the confirmation', async () => {
    const { platform, pressDelete } = await renderDeletion();
    await pressDelete();
    expect(platform.dialogs.confirm.mock.lastCall?.[0].message).toContain('This cancels 1 ride.');
  });

  it('sends nothing without confirmation', async () => {
    const { platform, pressDelete } = await renderDeletion();
    platform.dialogs.confirm.mockResolvedValue(false);
    await pressDelete();
    expect(http.history.delete).toHaveLength(0);
  });

  it('deletes the account even when the balances fail to load', async () => {
    http.onGet('/balances').reply(500);
    const { pressDelete, store } = await renderDeletion();
    await pressDelete();
    expect(selectSessionToken(store.getState())).toBeNull();
  });

  it('keeps the session and offers a retry when the request fails', async () => {
    http.onDelete('/me').timeout();
    const { pressDelete, store } = await renderDeletion();
    await pressDelete();
    expect(selectSessionToken(store.getState())).not.toBeNull();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
