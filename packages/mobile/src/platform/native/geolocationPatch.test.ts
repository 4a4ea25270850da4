import { readFileSync } from 'node:fs';

const source = readFileSync(
  require.resolve('@react-native-community/geolocation/ios/RNCGeolocation.mm'),
  'utf8',
);
// The part of beginLocationUpdatesWithDesiredAccuracy that runs once the manager exists.
const [, methodBody] = source.match(
  /- \(void\)beginLocationUpdatesWithDesiredAccuracy.*?\[CLLocationManager new\](.*?)\n}/s,
);

it('enables background updates in the installed iOS source', () => {
  expect(methodBody).toContain('[self enableBackgroundLocationUpdates];');
});

it('disables automatic pauses in the installed iOS source', () => {
  expect(methodBody).toContain('_locationManager.pausesLocationUpdatesAutomatically = NO;');
});
