import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/server-fixture';
import { runInTransaction } from './transaction';

const server = await setUpServer();

/** Aborts the first `deadlockCount` attempts. Resolves with the numbers of the attempts whose effect ran. */
async function runWithDeadlocks(deadlockCount) {
  const committedAttempts = [];
  let attemptCount = 0;
  await runInTransaction(server.context, async transaction => {
    attemptCount += 1;
    const attemptNumber = attemptCount;
    transaction.runAfterCommit(() => committedAttempts.push(attemptNumber));
    if (attemptNumber <= deadlockCount) {
      await sql`DO 'BEGIN RAISE deadlock_detected; END'`.execute(transaction.database);
    }
  });
  return committedAttempts;
}

describe('runInTransaction', () => {
  it('runs only the effect of the attempt that commits', async () => {
    expect(await runWithDeadlocks(2)).toEqual([3]);
  });

  it('fails after the third deadlock', async () => {
    await expect(runWithDeadlocks(3)).rejects.toMatchObject({ code: '40P01' });
  });
});
