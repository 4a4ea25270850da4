// Runs the real Sentry SDK, with a transport that records envelopes in place of sending them.
import * as Sentry from '@sentry/react-native';

import { createCrashReporter, createSentryOptions } from './crashReporter';

const PRIVATE_VALUES = {
  location: '34.11873',
  searchText: 'York and Figueroa',
  messageBody: 'I am in the blue jacket',
};

it('does not start Sentry without a DSN', () => {
  createCrashReporter(null).captureException(new Error('unreported'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  const envelopes = [];
  const listEvents = () =>
    envelopes
      .flatMap(([, items]) => items)
      .filter(([header]) => header.type === 'event')
      .map(([, event]) => event);

  beforeAll(async () => {
    // In development, the SDK would ask Metro to symbolicate each event.
    global.__DEV__ = false;
    Sentry.init({
      ...createSentryOptions('https://key@sentry.example.test/1'),
      enableNative: false,
      transport: () => ({
        async send(envelope) {
          envelopes.push(envelope);
          return {};
        },
        flush: async () => true,
      }),
    });

    const text = Object.values(PRIVATE_VALUES).join(' ');
    Sentry.addBreadcrumb({ category: 'xhr', data: { url: `/geocode?q=${text}` } });
    Sentry.setExtras(PRIVATE_VALUES);
    Sentry.setContext('state', PRIVATE_VALUES);
    Sentry.captureException(Object.assign(new TypeError(text), { config: PRIVATE_VALUES }));
    Sentry.captureException({ status: 422, data: PRIVATE_VALUES });
    await Sentry.flush();
  });

  afterAll(() => Sentry.close());

  it('sends the type and stack of an error', () => {
    const [exception] = listEvents()[0].exception.values;
    expect(exception.type).toBe('TypeError');
    expect(exception.stacktrace.frames).not.toHaveLength(0);
  });

  it.each(Object.entries(PRIVATE_VALUES))('sends no %s', (_name, value) => {
    expect(listEvents()).toHaveLength(2);
    expect(JSON.stringify(envelopes)).not.toContain(value);
  });

  it('records no breadcrumb that a native crash could include', () => {
    expect(Sentry.getIsolationScope().getScopeData().breadcrumbs).toEqual([]);
  });
});
