// Every screen in each of its states. The screenshots and the tests beside them iterate over it.
import type { Catalog, CatalogEntry, ScreenState } from '../types';
import { ACCOUNT_SCREENS } from './account';
import { PLACE_SCREENS } from './places';
import { REQUEST_SCREENS } from './requests';
import { RIDE_SCREENS } from './rides';
import { SERVER_PAGES } from './serverPages';
import { TRIP_SCREENS } from './trips';

const SCREENS: Catalog = {
  ...ACCOUNT_SCREENS,
  ...TRIP_SCREENS,
  ...PLACE_SCREENS,
  ...REQUEST_SCREENS,
  ...RIDE_SCREENS,
};

const screenEntries = Object.entries(SCREENS).flatMap(([screenName, states]) =>
  Object.entries<ScreenState>(states).map(([stateName, state]): CatalogEntry => ({
    name: `${screenName}-${stateName}`,
    isGeneric: state.isGeneric ?? false,
    open: driver => driver.openScreen(screenName, state),
  })),
);

export const CATALOG = [...screenEntries, ...SERVER_PAGES];

/** Without the loading, saving and failure states that look alike on every screen. */
export const DISTINCT_ENTRIES = CATALOG.filter(({ isGeneric }) => !isGeneric);
