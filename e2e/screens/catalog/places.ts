// Place search and the pin picker.
import type { TextKey } from '../texts';
import type { Catalog } from '../types';
import { buildQueryStates } from './states';

type State = Catalog['PlaceSearch'][string];

const search: State = {
  getParams: () => ({ pickerId: 'catalog', purpose: 'destination' }),
  expectedText: 'places.chooseOnMap',
};
const pin: Catalog['PinPicker'][string] = {
  getParams: () => ({
    pickerId: 'catalog',
    purpose: 'origin',
    center: { lat: 34.1213, lng: -118.2065 },
  }),
  expectedText: 'places.pin.confirm.address',
};

function buildSearchState(query: string, expectedText: TextKey): State {
  return {
    ...search,
    runSteps: driver => driver.fillField('places.search.label', query),
    expectedText,
  };
}

const results = buildSearchState('Sunset', 'places.precision.street');

export const PLACE_SCREENS = {
  PlaceSearch: {
    default: search,
    results,
    empty: buildSearchState('Zzyzx', 'places.search.emptyTitle'),
    outsideServiceArea: buildSearchState('Irvine', 'places.outside.title'),
    ...buildQueryStates(results, /^GET \/geocode$/),
  },
  PinPicker: {
    default: pin,
    unplaced: {
      getParams: () => ({ pickerId: 'catalog', purpose: 'meeting' }),
      expectedText: 'places.pin.unplacedMessage',
    },
    outsideServiceArea: {
      getParams: () => ({
        pickerId: 'catalog',
        purpose: 'origin',
        center: { lat: 33.68, lng: -117.8 },
      }),
      expectedText: 'places.outside.title',
    },
    ...buildQueryStates(pin, /^GET \/geocode\/reverse/),
  },
} satisfies Partial<Catalog>;
