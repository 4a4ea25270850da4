import { useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect, useId, useRef } from 'react';

import type { PlacePickerParams, RootNavigation } from '../../navigation/types';
import { submitPlace, useAppDispatch, type Place } from '../../store';

interface PlacePickerOptions extends Omit<PlacePickerParams, 'pickerId'> {
  /** Not called when the user goes back without a selection. */
  onSelect: (place: Place) => void;
}

interface PlacePicker {
  openPlaceSearch: (options: PlacePickerOptions) => void;
  openPinPicker: (options: PlacePickerOptions) => void;
}

/** The selection returns as a store action, because route params must stay serializable. */
export function usePlacePicker(): PlacePicker {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();
  const pickerId = useId();
  const onSelectRef = useRef<PlacePickerOptions['onSelect']>(null);

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: submitPlace,
          effect: ({ payload }) => {
            if (payload.pickerId === pickerId) onSelectRef.current?.(payload.place);
          },
        }),
      ),
    [dispatch, pickerId],
  );

  const openScreen = (
    routeName: 'PlaceSearch' | 'PinPicker',
    options: PlacePickerOptions,
  ): void => {
    const { onSelect, ...params } = options;
    onSelectRef.current = onSelect;
    navigation.navigate(routeName, { ...params, pickerId });
  };

  return {
    openPlaceSearch: options => openScreen('PlaceSearch', options),
    openPinPicker: options => openScreen('PinPicker', options),
  };
}
