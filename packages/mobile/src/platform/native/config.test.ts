import Config from 'react-native-config';

import { getApiUrl, getSentryDsn } from './config';

jest.mock('react-native-config', () => ({}));

it.each([
  [undefined, 'http://localhost:8000'],
  ['', 'http://localhost:8000'],
  ['https://api.example.test/', 'https://api.example.test'],
])('reads API_URL=%p as %p', (value, expected) => {
  Config.API_URL = value;
  expect(getApiUrl()).toBe(expected);
});

it('reads an empty SENTRY_DSN as unset', () => {
  Config.SENTRY_DSN = '';
  expect(getSentryDsn()).toBeNull();
});
