import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { readServerEnvironment } from './environment';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/tebdila',
  PUBLIC_URL: 'https://tebdila.example',
  MEDIA_DIRECTORY: '/var/lib/tebdila',
  SMS_GATEWAY_URL: 'https://sms.example/send',
  SMS_GATEWAY_TOKEN: 'sms-token',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'no-reply@tebdila.example',
  SUPPORT_EMAIL: 'support@tebdila.example',
};

function readWithVariables(overrides) {
  for (const [name, value] of Object.entries({ ...REQUIRED_VARIABLES, ...overrides })) {
    vi.stubEnv(name, value);
  }
  return readServerEnvironment();
}

beforeEach(() => {
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(process, 'exit').mockImplementation(code => {
    throw new Error(`Exit code ${code}`);
  });
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

describe('readServerEnvironment', () => {
  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(readWithVariables({ PUBLIC_URL: 'https://tebdila.example/' }).PUBLIC_URL).toBe(
      'https://tebdila.example',
    );
  });

  it.each(['127.0.0.1', '10.0.0.0/8, ::1', 'loopback,fd00::/8'])('accepts TRUST_PROXY=%s', value => {
    expect(readWithVariables({ TRUST_PROXY: value }).TRUST_PROXY).toBe(value);
  });

  it.each([
    [{ SMTP_URL: '' }, 'SMTP_URL: not set'],
    [{ S3_BUCKET: 'media', S3_REGION: '' }, 'S3_REGION: not set'],
    [{ PUSH_GATEWAY_URL: 'https://push.example' }, 'PUSH_GATEWAY_TOKEN: not set'],
    [{ TRUST_PROXY: '1' }, 'TRUST_PROXY: expected proxy addresses'],
    [{ TRUST_PROXY: '10.0.0.0/99' }, 'TRUST_PROXY: expected proxy addresses'],
  ])('exits for %j with the message "%s"', (overrides, expectedMessage) => {
    expect(() => readWithVariables(overrides)).toThrow('Exit code 1');
    expect(console.error).toHaveBeenCalledExactlyOnceWith(expect.stringContaining(expectedMessage));
  });
});
