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

/** Given a transaction, the job is stored with it: it runs only if the transaction commits. */
export async function enqueueJob<Payload>(
  { database, clock }: Context,
  job: JobDefinition<Payload>,
  payload: Payload,
  options: EnqueueOptions = {},
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}, run_at => ${options.runAt ?? clock.getNow()},
      job_key => ${options.jobKey ?? null}, max_attempts => ${options.maxAttempts ?? null}
    )
  `.execute(database);
}
