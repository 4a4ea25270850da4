// Sentry, restricted so that no event holds a location, search text, message body or token.
import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../device';

/** Keeps an allowlist of fields. An error's message is dropped because it can quote any value. */
function sanitizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { device: event.contexts?.device, os: event.contexts?.os },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism,
        stacktrace,
      })),
    },
  };
}

export function createSentryOptions(dsn: string): Sentry.ReactNativeOptions {
  return {
    dsn,
    beforeSend: sanitizeEvent,
    // Native crash events bypass beforeSend, so breadcrumbs (URLs, logs, touched text) are never
    // recorded. Tracing and replay stay off as long as they have no sample rate.
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    enableMemoryIntrospection: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    sendDefaultPii: false,
  };
}

export function createCrashReporter(dsn: string | null): CrashReporter {
  if (dsn !== null) {
    Sentry.init(createSentryOptions(dsn));
  }
  return {
    captureException(error) {
      // Does nothing unless Sentry.init has run.
      Sentry.captureException(error);
    },
  };
}
