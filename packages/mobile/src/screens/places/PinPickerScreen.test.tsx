import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildGeocodeResult,
  buildIntersection,
  flushRequests,
  http,
  renderScreen,
} from '../../../test';
import type { ReverseGeocodeResult } from '../../services/api';
import { selectRecentPlaces } from '../../store';
import { PinPickerScreen } from './PinPickerScreen';

const POINT = { lat: 34.1301, lng: -118.2102 };
const INTERSECTION = buildIntersection({ label: 'York Blvd & Avenue 50', walkingMinutes: 4 });

const renderPicker = (params: object) =>
  renderScreen(PinPickerScreen, { params: { pickerId: 'picker', ...params } });

function mockReverseGeocode(overrides: Partial<ReverseGeocodeResult> = {}) {
  const result = {
    label: 'Eagle Rock',
    area: 'Eagle Rock',
    nearestIntersection: null,
    isInServiceArea: true,
  };
  http.onGet('/geocode/reverse').reply(200, { ...result, ...overrides });
}

async function moveMap() {
  fireEvent(screen.getByTestId('map'), 'centerChange', POINT);
  await flushRequests();
}

describe('PinPickerScreen', () => {
  it('names the nearest intersection and the area after the map moves', async () => {
    mockReverseGeocode({ nearestIntersection: INTERSECTION });
    await renderPicker({ purpose: 'origin', result: buildGeocodeResult() });
    await moveMap();
    expect(screen.getByText('Near York Blvd & Avenue 50')).toBeOnTheScreen();
    expect(screen.getByText('Eagle Rock')).toBeOnTheScreen();
  });

  it('disables confirmation until the moved pin has a name', async () => {
    http.onGet('/geocode/reverse').reply(() => new Promise(() => {}));
    await renderPicker({ purpose: 'origin', result: buildGeocodeResult() });
    await moveMap();
    expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
  });

  it('refuses a pin outside the service area', async () => {
    mockReverseGeocode({ label: null, area: null, isInServiceArea: false });
    await renderPicker({ purpose: 'origin' });
    await moveMap();
    expect(screen.getByText('Not available here yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
  });

  it('retries a failed reverse geocode', async () => {
    http.onGet('/geocode/reverse').networkError();
    const { user } = await renderPicker({ purpose: 'origin' });
    mockReverseGeocode();
    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await flushRequests();
    expect(screen.getByText('Pin in Eagle Rock')).toBeOnTheScreen();
  });

  it('does not accept an unmoved address as a meeting point', async () => {
    mockReverseGeocode();
    await renderPicker({
      purpose: 'meeting',
      result: buildGeocodeResult({ precision: 'address' }),
    });
    expect(screen.getByRole('button', { name: 'Use this corner' })).toBeDisabled();
  });

  it('submits a meeting point where the gazetteer has no intersection', async () => {
    mockReverseGeocode();
    const { store, user } = await renderPicker({ purpose: 'meeting' });
    await moveMap();
    await user.press(screen.getByRole('button', { name: 'Use this corner' }));
    expect(selectRecentPlaces(store.getState(), 'intersection')).toEqual([
      { label: 'Eagle Rock', area: 'Eagle Rock', ...POINT },
    ]);
  });

  it('submits the nearest intersection with its own coordinates', async () => {
    mockReverseGeocode({ nearestIntersection: INTERSECTION });
    const { store, user } = await renderPicker({ purpose: 'meeting' });
    await moveMap();
    await user.press(screen.getByRole('button', { name: 'Use York Blvd & Avenue 50' }));
    const { label, area, lat, lng } = INTERSECTION;
    expect(selectRecentPlaces(store.getState(), 'intersection')).toEqual([
      { label, area, lat, lng },
    ]);
  });
});
