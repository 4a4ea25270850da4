import { screen, userEvent } from '@testing-library/react-native';

import {
  buildPage,
  buildPublicUser,
  flushRequests,
  getCurrentRoute,
  http,
  renderScreen,
} from '../../../test';
import { Button } from '../../components';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { useNeighborActions } from './useNeighborActions';

const BLOCK_URL = '/blocks/user-marisol';
const BLOCKED_USER = {
  userId: 'user-marisol',
  firstName: 'Marisol',
  blockedAt: '2027-01-09T03:00:00Z',
};

function NeighborScreen() {
  return useNeighborActions(buildPublicUser()).map(action => (
    <Button key={action.label} {...action} />
  ));
}

async function pressButton(name: string) {
  await userEvent.press(screen.getByRole('button', { name }));
  await flushRequests();
}

describe('useNeighborActions', () => {
  it('returns to the tabs after a block', async () => {
    http.onPut(BLOCK_URL).reply(204);
    await renderScreen(NeighborScreen);
    await pressButton('Block Marisol');
    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  it('does not block without confirmation', async () => {
    const { platform } = await renderScreen(NeighborScreen);
    platform.dialogs.confirm.mockResolvedValue(false);
    await pressButton('Block Marisol');
    expect(http.history.put).toHaveLength(0);
  });

  it('reports a failed block', async () => {
    http.onPut(BLOCK_URL).networkError();
    await renderScreen(NeighborScreen);
    await pressButton('Block Marisol');
    expect(screen.getByText(/We can’t reach Esquina/)).toBeOnTheScreen();
  });
});

describe('BlockedUsersScreen', () => {
  it('shows the Los Angeles date of a block', async () => {
    http.onGet('/blocks').reply(200, buildPage([BLOCKED_USER]));
    await renderScreen(BlockedUsersScreen);
    expect(screen.getByText('Since Fri, Jan 8')).toBeOnTheScreen();
  });

  it('shows the empty state after the last neighbor is unblocked', async () => {
    http.onGet('/blocks').replyOnce(200, buildPage([BLOCKED_USER]));
    http.onGet('/blocks').replyOnce(200, buildPage([]));
    http.onDelete(BLOCK_URL).reply(204);
    await renderScreen(BlockedUsersScreen);
    await pressButton('Unblock Marisol');
    expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
  });
});
