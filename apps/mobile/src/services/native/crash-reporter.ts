import { captureException, init, type ErrorEvent } from '@sentry/react-native';

import type { CrashReporter } from '../device-services';

/** URLs, e-mail addresses, coordinates and tokens, which a library may quote in an error message. */
const SENSITIVE_TEXT = /\w+:\/\/\S+|\S+@\S+|\d+\.\d{2,}|[\w-]{32,}/g;

function redactEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    exception: {
      values: event.exception?.values?.map(exception => ({
        ...exception,
        value: exception.value?.replace(SENSITIVE_TEXT, '[redacted]'),
      })),
    },
    // Sentry copies the fields of a thrown value that is not an Error into `extra`.
    extra: undefined,
    breadcrumbs: undefined,
    message: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Without a `dsn`, Sentry is not started and errors go to the device log. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { reportError: error => console.error(error) };
  }
  // Tracing, profiling and replay are off while their sample rates are unset. A rate of 0 would install them.
  init({
    dsn,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    // Also applies to native crash reports, which do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    beforeSend: redactEvent,
  });
  return { reportError: error => void captureException(error) };
}
