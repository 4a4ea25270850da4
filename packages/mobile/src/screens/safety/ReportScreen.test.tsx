import { fireEvent, screen } from '@testing-library/react-native';

import { flushRequests, getRequestBodies, http, renderScreen } from '../../../test';
import { ReportScreen } from './ReportScreen';

async function renderReport(isBlocked = false) {
  http.onPost('/reports').reply(204);
  const params = { userId: 'user-marisol', firstName: 'Marisol', isBlocked };
  const { user } = await renderScreen(ReportScreen, { params });
  const sendReport = async (reason?: string) => {
    if (reason) await user.press(screen.getByRole('radio', { name: reason }));
    await user.press(screen.getByRole('button', { name: 'Send report' }));
    await flushRequests();
  };
  return { sendReport };
}

describe('ReportScreen', () => {
  it('sends the reason and the details', async () => {
    const { sendReport } = await renderReport();
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Ran a red light');
    await sendReport('Unsafe driving');
    expect(getRequestBodies('post', '/reports')).toMatchObject([
      { userId: 'user-marisol', reason: 'unsafe_driving', details: 'Ran a red light' },
    ]);
  });

  it('reports a former member through the shared request', async () => {
    http.onPost().reply(204);
    const { user } = await renderScreen(ReportScreen, { params: { requestId: 'request-1' } });
    await user.press(screen.getByRole('radio', { name: 'Harassment or threats' }));
    await user.press(screen.getByRole('button', { name: 'Send report' }));
    await flushRequests();
    expect(getRequestBodies('post', '/requests/request-1/reports')).toMatchObject([
      { reason: 'harassment' },
    ]);
  });

  it('requires a reason', async () => {
    const { sendReport } = await renderReport();
    await sendReport();
    expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
  });

  it('requires details when the reason is "other"', async () => {
    const { sendReport } = await renderReport();
    await sendReport('Something else');
    expect(screen.getByText('Tell us what happened, in a few words.')).toBeOnTheScreen();
  });

  it('reuses the report ID on retry', async () => {
    const { sendReport } = await renderReport();
    http.onPost('/reports').timeout();
    await sendReport('Unsafe driving');
    await sendReport();
    const [first, second] = getRequestBodies('post', '/reports');
    expect(second.id).toBe(first.id);
  });

  it('offers to block the neighbor after the report', async () => {
    const { sendReport } = await renderReport();
    await sendReport('Unsafe driving');
    expect(screen.getByRole('button', { name: 'Block Marisol' })).toBeOnTheScreen();
  });

  it('does not offer to block a blocked neighbor', async () => {
    const { sendReport } = await renderReport(true);
    await sendReport('Unsafe driving');
    expect(screen.getByText(/Marisol stays blocked/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Block Marisol' })).toBeNull();
  });
});
