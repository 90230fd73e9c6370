import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { describe, expect, it } from 'vitest';

import { setUpServer } from '../test/server-fixture';
import { createUser } from '../test/user-factory';

const server = await setUpServer();

describe('set-role', () => {
  function runSetRole(...commandArguments) {
    const scriptPath = fileURLToPath(new URL('set-role.ts', import.meta.url));
    return promisify(execFile)(process.execPath, ['--import', 'tsx', scriptPath, ...commandArguments], {
      env: { ...process.env, DATABASE_URL: server.pool.options.connectionString },
    });
  }

  it('grants the reviewer role by phone number', async () => {
    const member = await createUser(server, { phone: '+213551234567' });

    await runSetRole('0551 23 45 67', 'reviewer');

    expect((await member.get('/me')).body.role).toBe('reviewer');
  });

  it('revokes the reviewer role by e-mail address', async () => {
    const reviewer = await createUser(server, { email: 'nadia@example.com', role: 'reviewer' });

    await runSetRole('Nadia@example.com', 'member');

    expect((await reviewer.get('/me')).body.role).toBe('member');
  });

  it('exits with status 1 for an unknown contact', async () => {
    await expect(runSetRole('nobody@example.com', 'reviewer')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('No account has the phone number or e-mail address nobody@example.com'),
    });
  });

  it('prints the usage for an unknown role', async () => {
    await expect(runSetRole('nadia@example.com', 'admin')).rejects.toMatchObject({
      code: 2,
      stderr: expect.stringContaining('Usage: npm run set-role'),
    });
  });
});
