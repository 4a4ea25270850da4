import { act } from '@testing-library/react-native';

import { navigationRef } from '../src/navigation/navigationRef';
import type { PlacePickerParams } from '../src/navigation/types';
import { submitPlace, type AppStore, type Place } from '../src/store';
import { flushRequests, getCurrentRoute } from './render';

/** Closes the open PlaceSearch or PinPicker route with `place` as its selection. */
export async function choosePlace(store: AppStore, place: Place) {
  const { pickerId } = getCurrentRoute()?.params as PlacePickerParams;
  act(() => {
    store.dispatch(submitPlace({ pickerId, mode: 'address', place }));
    navigationRef.goBack();
  });
  await flushRequests();
}
