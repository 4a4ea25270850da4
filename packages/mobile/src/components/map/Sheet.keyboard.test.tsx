import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderScreen } from '../../../test';
import { navigationRef } from '../../navigation/navigationRef';
import { MapSheetScreen } from '..';

const SheetScreen = () => (
  <MapSheetScreen mapLabel="Map" framedPoints={[]}>
    {null}
  </MapSheetScreen>
);

const getSheetIndex = () => screen.UNSAFE_getByProps({ enableDynamicSizing: false }).props.index;

async function showKeyboard() {
  const endCoordinates = { screenX: 0, screenY: 500, width: 390, height: 344 };
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
}

it('expands when the keyboard opens', async () => {
  await renderScreen(SheetScreen);
  await showKeyboard();
  expect(getSheetIndex()).toBe(2);
});

it('keeps its position when the keyboard opens on another screen', async () => {
  await renderScreen(SheetScreen, { routeNames: ['EditProfile'] });
  act(() => navigationRef.navigate('EditProfile'));
  await showKeyboard();
  expect(getSheetIndex()).toBe(1);
});
