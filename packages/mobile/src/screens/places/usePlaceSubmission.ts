import { useNavigation } from '@react-navigation/native';

import type { PlacePickerParams, RootNavigation } from '../../navigation/types';
import { submitPlace, useAppDispatch, type Place, type PlaceMode } from '../../store';

export function getPlaceMode({ purpose }: PlacePickerParams): PlaceMode {
  return purpose === 'meeting' || purpose === 'dropOff' ? 'intersection' : 'address';
}

/** Returns a function that passes a place to usePlacePicker and closes the picker's screens. */
export function usePlaceSubmission(params: PlacePickerParams): (place: Place) => void {
  const navigation = useNavigation<RootNavigation>();
  const dispatch = useAppDispatch();

  return ({ label, area, lat, lng }) => {
    // A second press can arrive during the closing transition.
    if (!navigation.isFocused()) return;
    const place = { label, area, lat, lng };
    dispatch(submitPlace({ pickerId: params.pickerId, mode: getPlaceMode(params), place }));
    const { routes } = navigation.getState();
    navigation.pop(
      routes.filter(({ name }) => name === 'PlaceSearch' || name === 'PinPicker').length,
    );
  };
}
