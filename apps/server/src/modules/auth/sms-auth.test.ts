import { describe, expect, it, vi } from 'vitest';

import { getLastCode } from '../../../test/sent-codes';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';
import { runInTransaction } from '../../database/transaction';
import { banContacts } from './banned-contacts';

const PHONE = '+213551234567';
const PROFILE = { displayName: 'Sara', wilaya: 31, language: 'fr' };

const server = await setUpServer();

function postCodeRequest(body = {}) {
  return server.visitor.post('/auth/sms/request', { phone: PHONE, ...body });
}

async function receiveCode(body = {}) {
  await postCodeRequest(body);
  await server.runDueJobs();
  return getLastCode(server.smsGateway);
}

function postCode(code, phone = PHONE) {
  return server.visitor.post('/auth/sms/verify', { phone, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function receiveRegistrationToken() {
  return (await postCode(await receiveCode())).body.registrationToken;
}

function postRegistration(registrationToken) {
  return server.visitor.post('/auth/sms/register', { registrationToken, ...PROFILE });
}

describe('POST /auth/sms/request', () => {
  it.each([
    ['en', /^Your Tebdila code is \d{6}\./],
    ['ar-DZ', /^الكود تاعك في تبديلة هو \d{6}\./],
    [undefined, /^Votre code Tebdila est \d{6}\./],
  ])('texts a six-digit code for language %s', async (language, expectedText) => {
    await receiveCode({ language });

    expect(server.smsGateway.sentMessages).toEqual([
      { to: PHONE, text: expect.stringMatching(expectedText) },
    ]);
  });

  it("defaults to the account's language", async () => {
    await createUser(server, { phone: PHONE, language: 'en' });

    await receiveCode();

    expect(server.smsGateway.sentMessages[0].text).toMatch(/^Your Tebdila code/);
  });

  it.each([
    ['021 23 45 67', 'phone_landline'],
    ['+33612345678', 'phone_not_algerian'],
    ['055123', 'phone_invalid'],
    [551234567, 'phone_invalid'],
  ])('refuses %s with %s', async (phone, expectedCause) => {
    const response = await postCodeRequest({ phone });

    expect(response.status).toBe(400);
    expect(response.body.error.fields).toEqual({ phone: expectedCause });
  });

  it('queues a job that holds an id only', async () => {
    await postCodeRequest();

    const { rows } = await server.pool.query('SELECT payload FROM graphile_worker._private_jobs');

    expect(rows).toEqual([{ payload: { codeId: expect.stringMatching(/^\d{1,5}$/) } }]);
  });

  it('stores the code as an Argon2id hash', async () => {
    await receiveCode();

    const { rows } = await server.pool.query('SELECT code_hash FROM one_time_codes');

    expect(rows).toEqual([{ code_hash: expect.stringMatching(/^\$argon2id\$/) }]);
  });

  it('keeps the job for a retry when the gateway fails', async () => {
    vi.spyOn(server.smsGateway, 'sendSms').mockRejectedValueOnce(new Error('Gateway returned status 502'));
    await postCodeRequest();

    await server.runDueJobs();

    const { rows } = await server.pool.query('SELECT attempts, max_attempts FROM graphile_worker.jobs');
    expect(rows).toEqual([{ attempts: 1, max_attempts: 4 }]);
  });
});

describe('POST /auth/sms/verify', () => {
  it.each(['0551 23 45 67', '00213551234567', '٠٥٥١٢٣٤٥٦٧'])(
    'signs in to the same account with the spelling %j',
    async phone => {
      const user = await createUser(server, { phone: PHONE });

      const response = await postCode(await receiveCode({ phone }), phone);

      expect(response.body).toEqual({ token: expect.any(String), user: user.account });
    },
  );

  it('accepts a code in Arabic-Indic digits with spaces', async () => {
    const code = await receiveCode();

    const response = await postCode([...code].map(digit => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' '));

    expect(response.status).toBe(200);
  });

  it('returns 400 for a wrong code', async () => {
    const response = await postCode(getWrongCode(await receiveCode()));

    expect(response.status).toBe(400);
    expect(response.body.error.code).toBe('code_incorrect');
  });

  it.each([
    [4, 200],
    [5, 429],
  ])('answers the correct code after %i wrong codes with %i', async (wrongCount, expectedStatus) => {
    const code = await receiveCode();
    await Promise.all(Array.from({ length: wrongCount }, () => postCode(getWrongCode(code))));

    const response = await postCode(code);

    expect(response.status).toBe(expectedStatus);
  });

  it('compares five of fifty parallel wrong codes', async () => {
    const wrongCode = getWrongCode(await receiveCode());

    const responses = await Promise.all(Array.from({ length: 50 }, () => postCode(wrongCode)));

    const statuses = responses.map(response => response.status).sort();
    expect(statuses).toEqual([...Array(5).fill(400), ...Array(45).fill(429)]);
  });

  it('accepts a code once among parallel requests', async () => {
    const code = await receiveCode();

    const responses = await Promise.all([postCode(code), postCode(code), postCode(code)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [599_999, undefined],
    [600_000, 'code_expired'],
  ])('answers a code of age %i ms with the error %s', async (milliseconds, expectedCode) => {
    const code = await receiveCode();
    await server.advanceClock({ milliseconds });

    const response = await postCode(code);

    expect(response.body.error?.code).toBe(expectedCode);
  });

  it('refuses the previous code once a new one is requested', async () => {
    const previousCode = await receiveCode();
    await server.advanceClock({ minutes: 1 });
    await postCodeRequest();

    const response = await postCode(previousCode);

    expect(response.body.error.code).toBe('code_incorrect');
  });

  it('gives a new code its own five attempts', async () => {
    const wrongCode = getWrongCode(await receiveCode());
    await Promise.all(Array.from({ length: 5 }, () => postCode(wrongCode)));
    await server.advanceClock({ minutes: 1 });

    const response = await postCode(await receiveCode());

    expect(response.status).toBe(200);
  });

  it("refuses another number's code", async () => {
    const response = await postCode(await receiveCode(), '0661234567');

    expect(response.body.error.code).toBe('code_expired');
  });

  it('refuses a banned number', async () => {
    await runInTransaction(server.context, transaction =>
      banContacts(transaction, { phone: PHONE, email: null }),
    );

    const response = await postCode(await receiveCode());

    expect(response.status).toBe(403);
    expect(response.body.error.code).toBe('contact_banned');
  });

  it('logs neither the number nor the code', async () => {
    const code = await receiveCode();

    await postCode(code);

    expect(server.logLines.join('')).not.toMatch(new RegExp(`551234567|"${code}"`));
  });
});

describe('POST /auth/sms/register', () => {
  it('creates the account of a verified number', async () => {
    const response = await postRegistration(await receiveRegistrationToken());

    expect(response.status).toBe(201);
    expect(response.body.user).toMatchObject({ ...PROFILE, phone: PHONE, role: 'member', verified: 'none' });
  });

  it('accepts a token once among parallel requests', async () => {
    const token = await receiveRegistrationToken();

    const responses = await Promise.all([postRegistration(token), postRegistration(token)]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 400]);
  });

  it('refuses a token after 30 minutes', async () => {
    const token = await receiveRegistrationToken();
    await server.advanceClock({ minutes: 30 });

    const response = await postRegistration(token);

    expect(response.body.error.code).toBe('registration_expired');
  });
});

describe('scheduled jobs', () => {
  it('delete only the codes that have expired', async () => {
    await postCodeRequest({ phone: '0661234567' });
    await server.advanceClock({ minutes: 10 });
    await postCodeRequest();

    await server.runScheduledJobs();

    expect((await server.pool.query('SELECT contact FROM one_time_codes')).rows).toEqual([
      { contact: PHONE },
    ]);
  });

  it('delete expired registration tokens', async () => {
    await receiveRegistrationToken();
    await server.advanceClock({ minutes: 30 });

    await server.runScheduledJobs();

    expect((await server.pool.query('SELECT phone FROM registration_tokens')).rows).toEqual([]);
  });
});
