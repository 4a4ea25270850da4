import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { MapView } from './MapView';
import { Marker } from './Marker';
import { Polyline } from './shapes';

const mockCommands = {
  animateCamera: jest.fn(),
  setCoordinates: jest.fn(),
};

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createMockComponent = testID =>
    function MockComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID={testID} {...props} />;
    };
  return {
    __esModule: true,
    default: createMockComponent('google-map'),
    Marker: createMockComponent('marker'),
    Polyline: createMockComponent('polyline'),
  };
});

const start = { lat: 34, lng: -118 };
const end = { lat: 34.5, lng: -118 };

beforeEach(() => jest.clearAllMocks());

describe('MapView', () => {
  const onCenterChange = jest.fn();
  const createMap = point => (
    <MapView framedPoints={[{ ...point }]} colorScheme="light" onCenterChange={onCenterChange} />
  );

  function endCameraMove(isGesture) {
    const region = { latitude: 34.2, longitude: -118.3 };
    fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', region, { isGesture });
  }

  beforeEach(() => {
    render(createMap(start));
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 844 } },
    });
    fireEvent(screen.getByTestId('google-map'), 'mapReady');
    mockCommands.animateCamera.mockClear();
  });

  it('moves the camera when the framed points change', () => {
    screen.rerender(createMap(end));
    expect(mockCommands.animateCamera.mock.lastCall[0].center.latitude).toBe(end.lat);
  });

  it('keeps the camera when it renders with equal points', () => {
    screen.rerender(createMap(start));
    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('frames the points again when Android recreates the map', () => {
    fireEvent(screen.getByTestId('google-map'), 'mapReady');
    expect(mockCommands.animateCamera.mock.lastCall[0].center.latitude).toBe(start.lat);
  });

  it("keeps the user's pan when Android recreates the map", () => {
    endCameraMove(true);
    fireEvent(screen.getByTestId('google-map'), 'mapReady');
    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('reports the center after a gesture', () => {
    endCameraMove(true);
    expect(onCenterChange).toHaveBeenCalledWith({ lat: 34.2, lng: -118.3 });
  });

  it('does not report the center after its own animation', () => {
    endCameraMove(false);
    expect(onCenterChange).not.toHaveBeenCalled();
  });
});

describe('Marker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function moveMarker(operatingSystem, animationDurationMs) {
    jest.replaceProperty(Platform, 'OS', operatingSystem);
    render(<Marker coordinates={start} animationDurationMs={animationDurationMs} />);
    screen.rerender(<Marker coordinates={end} animationDurationMs={animationDurationMs} />);
  }

  it.each([
    [0, true],
    [1_000, false],
  ])('after %d ms has tracksViewChanges %p', (elapsedMs, expected) => {
    render(<Marker coordinates={start} />);
    act(() => jest.advanceTimersByTime(elapsedMs));
    expect(screen.getByTestId('marker').props.tracksViewChanges).toBe(expected);
  });

  it('moves at once without a duration', () => {
    moveMarker('ios', undefined);
    expect(mockCommands.setCoordinates.mock.calls).toEqual([[{ latitude: 34.5, longitude: -118 }]]);
  });

  it.each([
    ['android', 1_000, 34.25],
    ['ios', 1_000, 34.25],
    ['ios', 5_000, 34.5],
  ])('on %s after %d ms is at latitude %d', (operatingSystem, elapsedMs, expectedLatitude) => {
    moveMarker(operatingSystem, 2_000);
    act(() => jest.advanceTimersByTime(elapsedMs));
    expect(mockCommands.setCoordinates.mock.lastCall[0].latitude).toBe(expectedLatitude);
  });
});

describe('Polyline', () => {
  it('draws nothing with fewer than two points', () => {
    render(<Polyline points={[start]} width={4} />);
    expect(screen.queryByTestId('polyline')).toBeNull();
  });
});
