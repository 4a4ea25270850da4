import { screen } from '@testing-library/react-native';

import {
  buildBalance,
  buildPage,
  flushRequests,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../../test';
import type { Language } from '../../../i18n';
import type { Balance } from '../../../services/api';
import { BalanceScreen } from './BalanceScreen';

const ride = buildBalance().rides[0]!;
const netBalance = buildBalance({
  amount: '-1.88',
  rides: [
    { ...ride, shareEach: '3.34' },
    { ...ride, id: 'ride-2', role: 'driver' },
  ],
});

function renderBalance(balances: Balance[], language?: Language) {
  http.onGet('/balances').reply(200, buildPage(balances));
  http.onPost(/^\/balances/).reply(204);
  return renderScreen(BalanceScreen, { params: { balanceId: 'user-marisol' }, language });
}

it('deducts the rides that the debtor drove', async () => {
  await renderBalance([netBalance]);
  expect(screen.getByRole('button', { name: 'You drove' })).toHaveTextContent(/-\$1\.46$/);
});

it.each([
  ['en', '-1.46', 'You owe a former member'],
  ['en', '1.46', 'A former member owes you'],
  ['en', '-1.46', 'A former member drove'],
  ['es', '-1.46', 'Le debes a un exmiembro'],
  ['es', '1.46', 'Un exmiembro te debe'],
  ['es', '-1.46', 'Manejó un exmiembro'],
] as const)(
  'gives a former member an article in %s: %s, %s',
  async (language, amount, expectedText) => {
    await renderBalance([buildBalance({ amount, neighbor: null })], language);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('settles exactly the displayed rides', async () => {
  const { user } = await renderBalance([netBalance]);
  await user.press(screen.getByRole('button', { name: 'Mark all 2 settled' }));
  await flushRequests();
  expect(getRequestBodies('post', '/balances/settle')).toEqual([{ rideIds: ['ride-1', 'ride-2'] }]);
});

it('undoes the settlement after the balance has left the server’s list', async () => {
  const { user } = await renderBalance([netBalance]);
  http.onGet('/balances').reply(200, buildPage([]));
  await user.press(screen.getByRole('button', { name: 'Mark all 2 settled' }));
  await flushRequests();
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  await flushRequests();
  expect(getRequestBodies('post', '/balances/unsettle')).toEqual([
    { rideIds: ['ride-1', 'ride-2'] },
  ]);
});

it('stays unsettled and offers Retry when the request fails', async () => {
  const { user } = await renderBalance([netBalance]);
  http.onPost(/^\/balances/).networkError();
  await user.press(screen.getByRole('button', { name: 'Mark all 2 settled' }));
  await flushRequests();
  expect(screen.getByText('Not settled')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('says that nothing is left when the neighbor has settled the balance', async () => {
  await renderBalance([]);
  expect(screen.getByText('You’re all settled')).toBeOnTheScreen();
});
