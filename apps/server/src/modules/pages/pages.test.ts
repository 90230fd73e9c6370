import { describe, expect, it } from 'vitest';

import { getLastCode } from '../../../test/sent-codes';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

const PHONE = '+213551234567';

async function submitForm(path: string, fields: Record<string, string>, language = 'en') {
  const response = await fetch(`${server.url}${path}?lang=${language}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  await server.runDueJobs();
  return { status: response.status, html: await response.text() };
}

describe('the language of a page', () => {
  it.each([
    ['/terms', 'ar-EG,fr;q=0.8', '<html lang="ar-DZ" dir="rtl">'],
    ['/terms', 'de,fr;q=0.4,en-GB;q=0.7', '<html lang="en" dir="ltr">'],
    ['/terms', 'de', '<html lang="fr" dir="ltr">'],
    ['/terms?lang=ar', 'en', '<html lang="ar-DZ" dir="rtl">'],
    ['/terms?lang=xx', 'en', '<html lang="en" dir="ltr">'],
    ['/terms?lang=ar&lang=fr', 'en', '<html lang="en" dir="ltr">'],
  ])('%s with Accept-Language "%s" starts with %s', async (path, acceptLanguage, expectedTag) => {
    const response = await fetch(server.url + path, { headers: { 'accept-language': acceptLanguage } });

    expect(await response.text()).toContain(expectedTag);
  });
});

describe('the legal pages', () => {
  it.each([
    ['/terms', 'alcohol, tobacco, medicines, gambling, counterfeits and sensitive equipment'],
    ['/terms', 'mailto:support@tebdila.example'],
    ['/privacy', 'we delete them 30 days after the decision'],
  ])('%s contains "%s"', async (path, expectedText) => {
    expect((await server.visitor.get(`${path}?lang=en`)).body).toContain(expectedText);
  });
});

describe('the account deletion page', () => {
  it.each([
    ['٠٥٥١ ٢٣ ٤٥ ٦٧', { phone: PHONE }, server.smsGateway],
    [' Sara@Example.com ', { email: 'sara@example.com' }, server.mailer],
  ])('deletes the account of "%s" with its code', async (contact, columns, gateway) => {
    const member = await createUser(server, columns);
    await submitForm('/delete-account', { contact });

    await submitForm('/delete-account/confirm', { contact, code: getLastCode(gateway) });

    expect((await server.visitor.get(`/users/${member.id}`)).status).toBe(404);
  });

  it('keeps the account after a wrong code', async () => {
    const member = await createUser(server, { phone: PHONE });
    await submitForm('/delete-account', { contact: PHONE });
    const code = getLastCode(server.smsGateway) === '000000' ? '000001' : '000000';

    await submitForm('/delete-account/confirm', { contact: PHONE, code });

    expect((await member.get('/me')).status).toBe(200);
  });

  it('refuses a sign-in code', async () => {
    await createUser(server, { phone: PHONE });
    await server.visitor.post('/auth/sms/request', { phone: PHONE });
    await server.runDueJobs();

    const response = await submitForm('/delete-account/confirm', {
      contact: PHONE,
      code: getLastCode(server.smsGateway),
    });

    expect(response.status).toBe(400);
  });

  it('answers alike for a known and an unknown number', async () => {
    const submitBothForms = async () => [
      await submitForm('/delete-account', { contact: PHONE }),
      await submitForm('/delete-account/confirm', { contact: PHONE, code: '000000' }),
    ];
    const unknownNumberResponses = await submitBothForms();
    await createUser(server, { phone: PHONE });
    await server.advanceClock({ minutes: 2 });

    expect(await submitBothForms()).toEqual(unknownNumberResponses);
  });

  it('keeps the number left to right in an Arabic sentence', async () => {
    const { html } = await submitForm('/delete-account', { contact: PHONE }, 'ar');

    expect(html).toContain('\u2068\u200E+213551234567\u2069');
  });

  it('explains that a landline cannot get a code', async () => {
    const response = await submitForm('/delete-account', { contact: '021 23 45 67' });

    expect(response).toEqual({ status: 400, html: expect.stringContaining('This is a landline.') });
  });

  it('shows a rate limit in the form', async () => {
    await submitForm('/delete-account', { contact: PHONE });

    const response = await submitForm('/delete-account', { contact: PHONE });

    expect(response).toEqual({ status: 429, html: expect.stringContaining('role="alert">Too many tries.') });
  });

  it('returns invalid input as text', async () => {
    const { html } = await submitForm('/delete-account', { contact: '"><script>' });

    expect(html).toContain('value="&quot;&gt;&lt;script&gt;"');
  });
});
