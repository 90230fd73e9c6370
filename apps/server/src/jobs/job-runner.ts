import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';

import type { Context } from '../context';
import { FEATURE_MODULES } from '../modules/feature-modules';

const CONCURRENT_JOB_COUNT = 8;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export const JOB_HANDLERS = FEATURE_MODULES.flatMap(featureModule => featureModule.jobHandlers ?? []);

export function createRunnerOptions(pool: Pool, context: Context): RunnerOptions {
  return {
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    taskList: Object.fromEntries(
      JOB_HANDLERS.map(handler => [handler.name, (payload: unknown) => handler.runJob(context, payload)]),
    ),
  };
}

export function startJobRunner(pool: Pool, context: Context): Promise<Runner> {
  const cronItems = JOB_HANDLERS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...createRunnerOptions(pool, context),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
    // Handlers compare deadlines with the process clock. On the database clock a job could start early and do nothing.
    preset: { worker: { useNodeTime: true } },
  });
}
