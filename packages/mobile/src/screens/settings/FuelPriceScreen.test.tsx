import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildErrorBody,
  flushRequests,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { FuelPriceScreen } from './FuelPriceScreen';

async function savePrice(text: string) {
  const { user } = await renderScreen(FuelPriceScreen);
  fireEvent.changeText(screen.getByLabelText('Price per gallon'), text);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await flushRequests();
}

describe('FuelPriceScreen', () => {
  it('sends the price as typed', async () => {
    http.onPatch('/me').reply(200, buildAccount());
    await savePrice('5,25');
    expect(getRequestBodies('patch', '/me')).toEqual([{ fuelPricePerGal: '5,25' }]);
  });

  it('requires a price', async () => {
    await savePrice('');
    expect(screen.getByText('Enter a price, like 4.80.')).toBeOnTheScreen();
  });

  it('shows a server refusal under the field and keeps the input', async () => {
    http
      .onPatch('/me')
      .reply(422, buildErrorBody({ field: 'fuelPricePerGal', message: 'Too high.' }));
    await savePrice('48');
    expect(screen.getByHintText('Too high.')).toHaveDisplayValue('48');
  });
});
