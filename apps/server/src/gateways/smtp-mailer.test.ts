import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/server-fixture';
import { createUser } from '../../test/user-factory';
import { createSmtpMailer } from './smtp-mailer';

const EMAIL = 'sara@example.com';

const receivedMails = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, respond) => respond(null, { user: `${username}:${password}` }),
  onRcptTo: ({ address }, _session, respond) =>
    respond(address === EMAIL ? null : new Error(`<${address}> is unknown`)),
  async onData(stream, { envelope, user }, respond) {
    const [headers, ...bodyParts] = (await readText(stream)).split('\r\n\r\n');
    receivedMails.push({
      user,
      from: envelope.mailFrom.address,
      to: envelope.rcptTo[0].address,
      headers,
      body: bodyParts.join('\n\n'),
    });
    respond();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise(resolve => smtpServer.close(resolve)));
beforeEach(() => {
  receivedMails.length = 0;
});

const mailer = createSmtpMailer({
  url: `smtp://tebdila:secret@127.0.0.1:${smtpServer.server.address().port}`,
  from: 'Tebdila <no-reply@tebdila.example>',
});
const server = await setUpServer({ mailer });

async function receiveCode() {
  await server.runDueJobs();
  return receivedMails[0].body.match(/\d{6}/)[0];
}

describe('createSmtpMailer', () => {
  it('sends from MAIL_FROM with the credentials of SMTP_URL', async () => {
    await mailer.sendMail({ to: EMAIL, subject: 'Subject', text: 'Body' });

    expect(receivedMails).toMatchObject([
      { user: 'tebdila:secret', from: 'no-reply@tebdila.example', to: EMAIL },
    ]);
  });

  it('encodes Arabic text as UTF-8', async () => {
    await mailer.sendMail({ to: EMAIL, subject: 'تبديلة', text: 'جات دالتك' });

    expect(receivedMails[0].headers).toContain('Content-Type: text/plain; charset=utf-8');
    expect(Buffer.from(receivedMails[0].body, 'base64').toString()).toBe('جات دالتك');
  });

  it('reports a refused recipient without the address', async () => {
    const delivery = mailer.sendMail({ to: 'nobody@example.com', subject: 'Subject', text: 'Body' });

    await expect(delivery).rejects.toThrow(/^[^@]*550 <address> is unknown$/);
  });
});

describe('codes over SMTP', () => {
  it('confirm an address', async () => {
    const member = await createUser(server, { phone: null, email: EMAIL });
    await member.post('/auth/email/request');

    const response = await member.post('/auth/email/verify', { code: await receiveCode() });

    expect(response.body.isEmailConfirmed).toBe(true);
  });

  it('reset a password', async () => {
    const member = await createUser(server, { phone: null, email: EMAIL });
    await server.visitor.post('/auth/password/request', { email: EMAIL });

    const response = await server.visitor.post('/auth/password/reset', {
      email: EMAIL,
      code: await receiveCode(),
      password: 'a new password',
    });

    expect(response.body.user.id).toBe(member.id);
  });
});
