import { Alert } from 'react-native';

import { dialogs } from './dialogs';

const options = { title: 'Delete trip?', confirmLabel: 'Delete', cancelLabel: 'Keep' };
const findButton = text => Alert.alert.mock.lastCall[2].find(button => button.text === text);

beforeEach(() => jest.spyOn(Alert, 'alert').mockImplementation());

it.each([
  ['Delete', true],
  ['Keep', false],
])('resolves a press on %p to %p', async (label, expected) => {
  const result = dialogs.confirm(options);
  findButton(label).onPress();
  expect(await result).toBe(expected);
});

it('resolves to false when Android back dismisses the dialog', async () => {
  const result = dialogs.confirm(options);
  Alert.alert.mock.lastCall[3].onDismiss();
  expect(await result).toBe(false);
});

it('styles the button of a destructive action', () => {
  dialogs.confirm({ ...options, isDestructive: true });
  expect(findButton('Delete').style).toBe('destructive');
});
