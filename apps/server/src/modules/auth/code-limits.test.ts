import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../../test/server-fixture';

const server = await setUpServer({ settings: { smsDailyLimit: 61 } });

function requestCode(phone = '0551234567') {
  return server.visitor.post('/auth/sms/request', { phone });
}

async function requestCodesAtInterval(requestCount, interval) {
  const statuses = [];
  for (let index = 0; index < requestCount; index += 1) {
    statuses.push((await requestCode()).status);
    await server.advanceClock(interval);
  }
  return statuses;
}

async function requestCodesForDistinctNumbers(numberCount) {
  const responses = await Promise.all(
    Array.from({ length: numberCount }, (_, index) => requestCode(`0${660_000_000 + index}`)),
  );
  return responses.map(response => response.status).sort();
}

/** Takes one hour, because of the limit per IP address. */
async function exhaustDailyLimit() {
  await requestCodesForDistinctNumbers(60);
  await server.advanceClock({ hours: 1 });
  return requestCodesForDistinctNumbers(3);
}

describe('codes per number', () => {
  it('refuses a second code within a minute, in any spelling', async () => {
    await requestCode('0551234567');

    const response = await requestCode('+213 551 23 45 67');

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
  });

  it('allows five codes an hour', async () => {
    expect(await requestCodesAtInterval(6, { minutes: 1 })).toEqual([200, 200, 200, 200, 200, 429]);
  });

  it('allows ten codes a day', async () => {
    expect(await requestCodesAtInterval(11, { hours: 1 })).toEqual([...Array(10).fill(200), 429]);
  });

  it('does not count refused requests against the hour', async () => {
    await requestCodesAtInterval(8, {});
    await server.advanceClock({ minutes: 1 });

    expect((await requestCode()).status).toBe(200);
  });
});

describe('codes per e-mail address', () => {
  it('refuses a second code within a minute, in any case', async () => {
    await server.visitor.post('/auth/password/request', { email: 'sara@example.com' });

    const response = await server.visitor.post('/auth/password/request', { email: 'Sara@Example.com' });

    expect(response.status).toBe(429);
  });
});

describe('codes per IP address', () => {
  it('allows sixty codes an hour', async () => {
    expect(await requestCodesForDistinctNumbers(61)).toEqual([...Array(60).fill(200), 429]);
  });
});

describe('SMS_DAILY_LIMIT', () => {
  it('gives the last SMS to one of several parallel requests', async () => {
    expect(await exhaustDailyLimit()).toEqual([200, 429, 429]);
  });

  it('refuses codes until the end of the UTC day', async () => {
    await exhaustDailyLimit();

    const response = await requestCode();

    expect(response.body.error.code).toBe('sms_unavailable');
    expect(response.headers.get('retry-after')).toBe('50400');
  });

  it('sends codes again on the next UTC day', async () => {
    await exhaustDailyLimit();
    await server.advanceClock({ hours: 14 });

    expect((await requestCode()).status).toBe(200);
  });
});
