import type { Context } from '../context';
import { isDeadlockError } from './database-errors';

const MAX_ATTEMPT_COUNT = 3;

/** A context whose `database` is an open transaction. */
export interface Transaction extends Context {
  /** The time of the whole operation. */
  now: Date;
  /** Defers `effect`, such as a socket event, until the commit. A rollback discards it. */
  runAfterCommit(effect: () => void): void;
}

type Operation<Result> = (transaction: Transaction) => Promise<Result>;

async function attemptTransaction<Result>(context: Context, operation: Operation<Result>): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await context.database.transaction().execute(database =>
    operation({
      ...context,
      database,
      now: context.clock.getNow(),
      runAfterCommit: effect => effects.push(effect),
    }),
  );
  effects.forEach(effect => effect());
  return result;
}

/**
 * Runs `operation` in one transaction. `operation` runs again when PostgreSQL aborts it to resolve a deadlock,
 * so its effects outside the database belong in `runAfterCommit` or in a job.
 */
export async function runInTransaction<Result>(
  context: Context,
  operation: Operation<Result>,
): Promise<Result> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await attemptTransaction(context, operation);
    } catch (error) {
      if (!isDeadlockError(error) || attemptNumber === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      context.logger.warn({ attemptNumber }, 'Retrying a transaction after a deadlock');
    }
  }
}
