import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test';
import { Button } from './Button';

const getButton = () => screen.getByRole('button', { name: 'Save' });
const createPendingAction = () => jest.fn(() => new Promise(() => {}));

describe('Button', () => {
  it('is busy while the action is pending', async () => {
    const { user } = await renderScreen(() => (
      <Button label="Save" onPress={createPendingAction()} />
    ));
    await user.press(getButton());
    expect(getButton()).toBeBusy();
  });

  it('ignores a second press while the action is pending', async () => {
    const onPress = createPendingAction();
    const { user } = await renderScreen(() => <Button label="Save" onPress={onPress} />);
    await user.press(getButton());
    await user.press(getButton());
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('accepts a second press after the action has resolved', async () => {
    const onPress = jest.fn(async () => {});
    const { user } = await renderScreen(() => <Button label="Save" onPress={onPress} />);
    await user.press(getButton());
    await user.press(getButton());
    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('is disabled while offline when it requires the network', async () => {
    await renderScreen(() => <Button requiresNetwork label="Save" onPress={jest.fn()} />, {
      isOnline: false,
    });
    expect(getButton()).toBeDisabled();
  });
});
