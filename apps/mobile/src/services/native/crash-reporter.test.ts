import { captureException, init } from '@sentry/react-native';

import { createCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it.each([undefined, ''])('does not start Sentry when the DSN is %p', dsn => {
  createCrashReporter(dsn);

  expect(init).not.toHaveBeenCalled();
});

it('passes a reported error to Sentry', () => {
  const error = new TypeError('listing is undefined');

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

it('attaches no screen content or history', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
  });
});

// A sample rate installs tracing, profiling or replay.
it('sets no sample rate', () => {
  expect(Object.keys(getSentryOptions()).filter(name => name.includes('Sample'))).toEqual([]);
});

it.each([
  'https://api.example.com/media/identity/front.jpg',
  'file:///documents/media/selfie.jpg',
  'amina@example.com',
  '36.7538',
  'q3Jx0V8mZk1n-Yw7Tb_2LsD9fHc4Ra6UePi5GoN0XyA',
])('redacts %s in an error message', sensitiveText => {
  const event = getSentryOptions().beforeSend({
    exception: { values: [{ type: 'Error', value: `Cannot read ${sensitiveText}` }] },
  });

  expect(event.exception.values).toEqual([{ type: 'Error', value: 'Cannot read [redacted]' }]);
});

it.each(['breadcrumbs', 'extra', 'message', 'request', 'user'])(
  'removes the %s field of an event',
  fieldName => {
    const event = getSentryOptions().beforeSend({ [fieldName]: 'Meet at the station' });

    expect(JSON.stringify(event)).not.toContain('Meet at the station');
  },
);
