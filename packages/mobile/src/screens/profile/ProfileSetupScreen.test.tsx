import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import {
  buildAccount,
  buildErrorBody,
  choosePlace,
  flushRequests,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { ProfileSetupScreen } from './ProfileSetupScreen';

const NEW_ACCOUNT = buildAccount({ profile: null });
const HOME = { label: '5420 York Blvd', area: 'Highland Park', lat: 34.119, lng: -118.197 };
const PHOTO = { uri: 'file:///photo.jpg', appendToFormData: jest.fn() };

async function renderSetup(isOnline = true) {
  http.onGet('/me').reply(200, NEW_ACCOUNT);
  http.onDelete('/me/photo').reply(200, NEW_ACCOUNT);
  http.onPut('/me').reply(200, buildAccount());
  const result = await renderScreen(ProfileSetupScreen, { routeNames: ['PlaceSearch'], isOnline });
  const pressButton = async (name: string | RegExp) => {
    await result.user.press(screen.getByRole('button', { name }));
    await flushRequests();
  };
  const fillRequiredFields = async (firstName = 'José') => {
    fireEvent.changeText(screen.getByLabelText('First name'), firstName);
    await pressButton(/^Home/);
    await choosePlace(result.store, HOME);
  };
  return { ...result, pressButton, fillRequiredFields };
}

describe('ProfileSetupScreen', () => {
  it.each([
    { isConfirmed: true, expectedExitCount: 1 },
    { isConfirmed: false, expectedExitCount: 0 },
  ])(
    'closes the app on Android back only after a confirmed discard (confirmed: $isConfirmed)',
    async ({ isConfirmed, expectedExitCount }) => {
      const operatingSystem = jest.replaceProperty(Platform, 'OS', 'android');
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      const { platform } = await renderSetup();
      platform.dialogs.confirm.mockResolvedValue(isConfirmed);
      fireEvent.changeText(screen.getByLabelText('First name'), 'José');

      const [, handleBackPress] = addEventListener.mock.lastCall;
      handleBackPress();
      await flushRequests();
      operatingSystem.restore();

      expect(exitApp).toHaveBeenCalledTimes(expectedExitCount);
      exitApp.mockRestore();
    },
  );

  it('saves a profile without car fields by default', async () => {
    const { fillRequiredFields, pressButton } = await renderSetup();
    await fillRequiredFields();
    await pressButton('Continue');
    expect(getRequestBodies('put', '/me')).toEqual([
      {
        firstName: 'José',
        locale: 'en',
        homeLabel: HOME.label,
        homeLat: HOME.lat,
        homeLng: HOME.lng,
      },
    ]);
  });

  it('saves the car fields as typed', async () => {
    const { fillRequiredFields, pressButton, user } = await renderSetup();
    await fillRequiredFields();
    fireEvent(screen.getByLabelText('I have a car'), 'valueChange', true);
    fireEvent.changeText(screen.getByLabelText('Make'), 'Honda');
    fireEvent.changeText(screen.getByLabelText('Miles per gallon'), '32,5');
    await user.press(screen.getByRole('radio', { name: 'Silver' }));
    await pressButton('Continue');
    expect(getRequestBodies('put', '/me')).toMatchObject([
      { carMake: 'Honda', carColor: 'silver', mpg: '32,5', seats: 3 },
    ]);
  });

  it('saves the selected language', async () => {
    const { fillRequiredFields, pressButton, user } = await renderSetup();
    await fillRequiredFields();
    await user.press(screen.getByRole('radio', { name: 'Español' }));
    await pressButton('Continuar');
    expect(getRequestBodies('put', '/me')).toMatchObject([{ locale: 'es' }]);
  });

  it.each([' J ', 'J'.repeat(31)])('refuses the first name "%s"', async firstName => {
    const { fillRequiredFields, pressButton } = await renderSetup();
    await fillRequiredFields(firstName);
    await pressButton('Continue');
    expect(screen.getByText('Enter your first name, in 2 to 30 characters.')).toBeOnTheScreen();
  });

  it('requires a home', async () => {
    const { pressButton } = await renderSetup();
    await pressButton('Continue');
    expect(screen.getByText('Choose your address or a corner near it.')).toBeOnTheScreen();
  });

  it('shows a server refusal under its field and keeps the input', async () => {
    const { fillRequiredFields, pressButton } = await renderSetup();
    http.onPut('/me').reply(422, buildErrorBody({ field: 'firstName', message: 'Use letters.' }));
    await fillRequiredFields('J0se');
    await pressButton('Continue');
    expect(screen.getByHintText('Use letters.')).toHaveDisplayValue('J0se');
  });

  it('does not create the profile when the photo is refused', async () => {
    const { fillRequiredFields, platform, pressButton } = await renderSetup();
    platform.photoPicker.pickPhoto.mockResolvedValue(PHOTO);
    http.onPut('/me/photo').reply(422, buildErrorBody({ field: 'photo', message: 'Unreadable.' }));
    await fillRequiredFields();
    await pressButton(/Add a photo/);
    await pressButton('Continue');
    expect(screen.getByText('Unreadable.')).toBeOnTheScreen();
    expect(getRequestBodies('put', '/me')).toEqual([]);
  });

  it('reports a photo picker failure', async () => {
    const { platform, pressButton } = await renderSetup();
    platform.photoPicker.pickPhoto.mockRejectedValue(new Error('permission'));
    await pressButton(/Add a photo/);
    expect(screen.getByText('We couldn’t open your photos. Try again.')).toBeOnTheScreen();
  });

  it('disables the submit button while offline', async () => {
    await renderSetup(false);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});
