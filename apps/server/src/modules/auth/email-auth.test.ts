import { describe, expect, it } from 'vitest';

import { createApiClient, getSuccessBody } from '../../../test/api-client';
import { uploadIdentityImage } from '../../../test/media-factory';
import { getLastCode } from '../../../test/sent-codes';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { createUser } from '../../../test/user-factory';
import { runInTransaction } from '../../database/transaction';
import { updateUser } from '../users/user-queries';
import { banContacts } from './banned-contacts';

const EMAIL = 'sara@example.com';
const PASSWORD = 'clé de la maison';
const NEW_PASSWORD = 'another password';

const server = await setUpServer();

function postRegistration(overrides = {}) {
  const profile = { displayName: 'Sara', wilaya: 31, language: 'fr' };
  return server.visitor.post('/auth/register', {
    email: EMAIL,
    password: PASSWORD,
    ...profile,
    ...overrides,
  });
}

async function registerMember() {
  const { token, user } = await getSuccessBody(postRegistration());
  return { id: user.id, token, server, ...createApiClient(server.url, token) };
}

function postLogin(overrides = {}) {
  return server.visitor.post('/auth/login', { email: EMAIL, password: PASSWORD, ...overrides });
}

function postWrongPasswords(attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => postLogin({ password: 'wrong password' })));
}

async function receiveCode(client, path, body) {
  await getSuccessBody(client.post(path, body));
  await server.runDueJobs();
  return getLastCode(server.mailer);
}

function postReset(code, email = EMAIL) {
  return server.visitor.post('/auth/password/reset', { email, code, password: NEW_PASSWORD });
}

async function resetPassword() {
  return postReset(await receiveCode(server.visitor, '/auth/password/request', { email: EMAIL }));
}

describe('POST /auth/register', () => {
  it('signs in at once, with an unconfirmed address', async () => {
    const member = await registerMember();

    const response = await member.get('/me');

    expect(response.body).toMatchObject({ displayName: 'Sara', email: EMAIL, isEmailConfirmed: false });
  });

  it('stores the password as an Argon2id hash', async () => {
    await registerMember();

    const { rows } = await server.pool.query('SELECT password_hash FROM users');

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('gives an address to one of two parallel requests', async () => {
    const responses = await Promise.all([
      postRegistration(),
      postRegistration({ email: 'SARA@example.com' }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['email', 'sara@', 'email_invalid'],
    ['password', '1234567', 'password_too_short'],
    ['password', 'x'.repeat(201), 'password_too_long'],
    ['displayName', ' \u200B ', 'name_too_short'],
    ['displayName', 'Sara ✔', 'name_imitates_badge'],
    ['wilaya', 59, 'wilaya_unknown'],
  ])('refuses an invalid %s (case %#)', async (field, value, expectedCause) => {
    const response = await postRegistration({ [field]: value });

    expect(response.body.error.fields).toEqual({ [field]: expectedCause });
  });

  it('refuses a banned address', async () => {
    await runInTransaction(server.context, transaction =>
      banContacts(transaction, { phone: null, email: EMAIL }),
    );

    expect((await postRegistration()).body.error.code).toBe('contact_banned');
  });
});

describe('POST /auth/login', () => {
  it.each([
    ['an address in another case, with outer spaces', { email: ' Sara@Example.COM ' }],
    ['a password with decomposed accents', { password: PASSWORD.normalize('NFD') }],
  ])('accepts %s', async (_description, overrides) => {
    const member = await registerMember();

    expect((await postLogin(overrides)).body.user.id).toBe(member.id);
  });

  it.each([{ password: 'wrong password' }, { email: 'nobody@example.com' }])(
    'returns 400 for %j',
    async overrides => {
      await registerMember();

      const response = await postLogin(overrides);

      expect(response.status).toBe(400);
      expect(response.body.error.code).toBe('credentials_incorrect');
    },
  );

  it('compares ten of twelve parallel wrong passwords', async () => {
    await registerMember();

    const responses = await postWrongPasswords(12);

    expect(responses.map(response => response.status).sort()).toEqual([...Array(10).fill(400), 429, 429]);
  });

  it.each([
    [14, 429],
    [15, 200],
  ])(
    'answers the correct password %i minutes after ten failures with %i',
    async (minutes, expectedStatus) => {
      await registerMember();
      await postWrongPasswords(10);
      await server.advanceClock({ minutes });

      expect((await postLogin()).status).toBe(expectedStatus);
    },
  );

  it('does not count a success as a failure', async () => {
    await registerMember();
    await postWrongPasswords(9);
    await postLogin();

    expect((await postLogin()).status).toBe(200);
  });
});

describe('e-mail confirmation', () => {
  it("mails the code in the member's language", async () => {
    await receiveCode(await registerMember(), '/auth/email/request');

    expect(server.mailer.sentMessages).toMatchObject([
      { to: EMAIL, subject: 'Confirmez votre e-mail sur Tebdila' },
    ]);
  });

  it('confirms a corrected address', async () => {
    const member = await registerMember();
    const code = await receiveCode(member, '/auth/email/request', { email: 'sarah@example.com' });

    const response = await member.post('/auth/email/verify', { code });

    expect(response.body).toMatchObject({ email: 'sarah@example.com', isEmailConfirmed: true });
  });

  it('refuses the code that the address before a correction received', async () => {
    const member = await registerMember();
    const code = await receiveCode(member, '/auth/email/request');
    await member.post('/auth/email/request', { email: 'other@example.com' });

    const response = await member.post('/auth/email/verify', { code });

    expect(response.body.error.code).toBe('code_incorrect');
  });

  it("refuses a correction to another account's address", async () => {
    const member = await registerMember();
    await createUser(server, { email: 'other@example.com' });

    const response = await member.post('/auth/email/request', { email: 'other@example.com' });

    expect(response.body.error.code).toBe('email_taken');
  });

  it.each([
    ['a confirmed address', { email: EMAIL, emailConfirmedAt: new Date() }],
    ['no address', {}],
  ])('refuses a correction for an account with %s', async (_description, overrides) => {
    const member = await createUser(server, overrides);

    const response = await member.post('/auth/email/request', { email: 'other@example.com' });

    expect(response.body.error.code).toBe('email_not_confirmable');
  });
});

describe('password reset', () => {
  it.each([
    [NEW_PASSWORD, 200],
    [PASSWORD, 400],
  ])('answers a later login with "%s" with %i', async (password, expectedStatus) => {
    await registerMember();
    await resetPassword();

    expect((await postLogin({ password })).status).toBe(expectedStatus);
  });

  it('revokes the existing sessions', async () => {
    const member = await registerMember();

    await resetPassword();

    expect((await member.get('/me')).status).toBe(401);
  });

  it('disconnects the sockets of the existing sessions', async () => {
    const disconnection = waitForEvent(await connectSocket(await registerMember()), 'disconnect');

    await resetPassword();

    expect(await disconnection).toBe('io server disconnect');
  });

  it('lifts the limit on password failures', async () => {
    await registerMember();
    await postWrongPasswords(10);

    await resetPassword();

    expect((await postLogin({ password: NEW_PASSWORD })).status).toBe(200);
  });

  it.each([EMAIL, 'nobody@example.com'])('gives the same answers for %s', async email => {
    await registerMember();

    const request = await server.visitor.post('/auth/password/request', { email });
    const reset = await postReset('000000', email);

    expect(request.body).toEqual({ expiresInSec: 600, resendAfterSec: 60 });
    expect(reset.body.error.code).toBe('code_incorrect');
  });

  it('sends no mail to an unknown address', async () => {
    await server.visitor.post('/auth/password/request', { email: 'nobody@example.com' });

    await server.runDueJobs();

    expect(server.mailer.sentMessages).toEqual([]);
  });

  it('through an unconfirmed address deletes an ID image that was never submitted', async () => {
    const imageUrl = await uploadIdentityImage(await registerMember());

    const { body: session } = await resetPassword();

    expect((await createApiClient(server.url, session.token).get(imageUrl)).status).toBe(404);
  });

  it('refuses a code that was sent for another purpose', async () => {
    const code = await receiveCode(await registerMember(), '/auth/email/request');

    expect((await postReset(code)).body.error.code).toBe('code_expired');
  });

  it.each([
    ['an unconfirmed', 'none', null],
    ['a confirmed', 'approved', new Date()],
  ])(
    'through %s address leaves the verification "%s"',
    async (_description, expectedStatus, emailConfirmedAt) => {
      const member = await registerMember();
      await updateUser(server.context, member.id, { verified: 'approved', emailConfirmedAt });

      const response = await resetPassword();

      expect(response.body.user).toMatchObject({ verified: expectedStatus, isEmailConfirmed: true });
    },
  );
});
