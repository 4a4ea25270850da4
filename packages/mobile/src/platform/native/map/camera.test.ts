import { calculateCamera } from './camera';

const size = { width: 390, height: 844 };
const padding = { top: 120, right: 0, bottom: 420, left: 0 };
const highlandPark = { lat: 34.11, lng: -118.19 };
const santaMonica = { lat: 34.03, lng: -118.47 };
const longBeach = { lat: 33.77, lng: -118.19 };

/** The Web Mercator screen position of `point`, with the camera centered inside the padding. */
function projectToScreen(point, camera) {
  const radius = (256 * 2 ** camera.zoom) / (2 * Math.PI);
  const projectLatitude = lat => Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360));
  return {
    x: size.width / 2 + (radius * (point.lng - camera.lng) * Math.PI) / 180,
    y:
      (padding.top + size.height - padding.bottom) / 2 -
      radius * (projectLatitude(point.lat) - projectLatitude(camera.lat)),
  };
}

it('shows Los Angeles without points', () => {
  expect(calculateCamera([], size, padding)).toEqual({ lat: 34.05, lng: -118.3, zoom: 10 });
});

it('centers one point at street level', () => {
  expect(calculateCamera([highlandPark], size, padding)).toEqual({ ...highlandPark, zoom: 16 });
});

it('limits the zoom for identical points', () => {
  expect(calculateCamera([highlandPark, highlandPark], size, padding).zoom).toBe(16);
});

it('fits an east-west route between the side margins', () => {
  const camera = calculateCamera([highlandPark, santaMonica], size, padding);
  expect(projectToScreen(santaMonica, camera).x).toBeCloseTo(72);
  expect(projectToScreen(highlandPark, camera).x).toBeCloseTo(390 - 72);
});

it('fits a north-south route above the bottom padding', () => {
  const camera = calculateCamera([highlandPark, longBeach], size, padding);
  expect(projectToScreen(highlandPark, camera).y).toBeCloseTo(120 + 96);
  expect(projectToScreen(longBeach, camera).y).toBeCloseTo(844 - 420 - 40);
});

it('returns a usable zoom when the padding covers the map', () => {
  const camera = calculateCamera([highlandPark, longBeach], size, { ...padding, bottom: 844 });
  expect(camera.zoom).toBeGreaterThan(5);
});
