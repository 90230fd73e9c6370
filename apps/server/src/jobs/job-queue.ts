import { sql } from 'kysely';
import type { z } from 'zod';

import type { Context } from '../context';

/** Declared apart from its handler, so that an operation can enqueue a job that calls another operation. */
export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface JobHandler {
  name: string;
  /** A crontab expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  runJob(context: Context, payload: unknown): Promise<void>;
}

interface EnqueueOptions {
  runAt?: Date;
  /** A queued job with the same key is replaced. */
  jobKey?: string;
  maxAttempts?: number;
}

/** A payload holds ids only. A job can run more than once, so its handler must be idempotent. */
export function defineJob<Payload>(name: string, payloadSchema: z.ZodType<Payload>): JobDefinition<Payload> {
  return { name, payloadSchema };
}

export function createJobHandler<Payload>(
  { name, payloadSchema }: JobDefinition<Payload>,
  operation: (context: Context, payload: Payload) => Promise<void>,
): JobHandler {
  return { name, runJob: (context, payload) => operation(context, payloadSchema.parse(payload)) };
}

/** Given a transaction, the jobs are stored with it: they run only if it commits. Their keys must differ. */
export async function enqueueJobs<Payload>(
  { database, clock }: Context,
  job: JobDefinition<Payload>,
  entries: (EnqueueOptions & { payload: Payload })[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const specs = entries.map(({ payload, runAt = clock.getNow(), jobKey, maxAttempts }) => ({
    identifier: job.name,
    payload,
    run_at: runAt,
    job_key: jobKey,
    max_attempts: maxAttempts,
  }));
  await sql`
    SELECT count(*) FROM graphile_worker.add_jobs(
      ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(specs)}))
    )
  `.execute(database);
}

export function enqueueJob<Payload>(
  context: Context,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  return enqueueJobs(context, job, [{ payload, ...options }]);
}
