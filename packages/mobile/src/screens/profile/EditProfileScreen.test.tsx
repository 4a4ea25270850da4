import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildProfile,
  flushRequests,
  getCurrentRoute,
  getRequestBodies,
  http,
  renderScreen,
} from '../../../test';
import { EditProfileScreen } from './EditProfileScreen';

const ACCOUNT = buildAccount({
  profile: buildProfile({ photoUrl: '/users/1/photo', carMake: 'Honda', mpg: 32.5 }),
});

async function renderEditor() {
  http.onGet('/me').reply(200, ACCOUNT);
  http.onPut('/me').reply(200, ACCOUNT);
  http.onDelete('/me/photo').reply(200, ACCOUNT);
  const { platform, user } = await renderScreen(EditProfileScreen);
  const pressButton = async (name: string | RegExp) => {
    await user.press(screen.getByRole('button', { name }));
    await flushRequests();
  };
  return { platform, pressButton };
}

describe('EditProfileScreen', () => {
  it('starts with the saved values', async () => {
    await renderEditor();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Jordan');
    expect(screen.getByLabelText('Miles per gallon')).toHaveDisplayValue('32.5');
  });

  it('closes after a save without a discard confirmation', async () => {
    const { platform, pressButton } = await renderEditor();
    fireEvent.changeText(screen.getByLabelText('First name'), 'Jordi');
    await pressButton('Save');
    expect(getCurrentRoute()?.name).toBe('Tabs');
    expect(platform.dialogs.confirm).not.toHaveBeenCalled();
  });

  it('keeps an unchanged photo', async () => {
    const { pressButton } = await renderEditor();
    await pressButton('Save');
    expect([...http.history.put, ...http.history.delete].map(({ url }) => url)).toEqual(['/me']);
  });

  it('deletes a removed photo', async () => {
    const { pressButton } = await renderEditor();
    await pressButton(/Change photo/);
    await pressButton('Remove photo');
    await pressButton('Save');
    expect(http.history.delete.map(({ url }) => url)).toEqual(['/me/photo']);
  });

  it('omits the car fields when the car is switched off', async () => {
    const { pressButton } = await renderEditor();
    fireEvent(screen.getByLabelText('I have a car'), 'valueChange', false);
    await pressButton('Save');
    expect(getRequestBodies('put', '/me')[0]).not.toHaveProperty('carMake');
  });

  it('stays open when the user declines to discard changes', async () => {
    const { platform, pressButton } = await renderEditor();
    platform.dialogs.confirm.mockResolvedValue(false);
    fireEvent.changeText(screen.getByLabelText('First name'), 'Jordi');
    await pressButton('Back');
    expect(getCurrentRoute()?.name).toBe('Subject');
  });

  it('resends the input on retry after a timeout', async () => {
    const { pressButton } = await renderEditor();
    http.onPut('/me').timeout();
    fireEvent.changeText(screen.getByLabelText('First name'), 'Jordi');
    await pressButton('Save');
    await pressButton('Retry');
    expect(getRequestBodies('put', '/me')).toMatchObject([
      { firstName: 'Jordi' },
      { firstName: 'Jordi' },
    ]);
  });
});
