import type { RateLimitName } from '@tebdila/domain/rate-limits';
import { runTaskListOnce } from 'graphile-worker';
import { afterAll, beforeEach } from 'vitest';

import { addDuration, convertToMilliseconds, type Duration } from '../src/clock';
import { createRunnerOptions, JOB_HANDLERS } from '../src/jobs/job-runner';
import { createTestServer, type TestServer, type TestServerOptions } from './test-server';

/** Far ahead of real time, so that the job queue never finds a job due before `runDueJobs` makes it so. */
const START_TIME = new Date('2100-01-04T09:00:00.000Z');

const ERROR_LOG_LEVEL = 50;

async function deleteAllRows({ pool }: TestServer) {
  const { rows } = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`);
  // One statement, because foreign keys are checked at its end.
  await pool.query(`WITH ${deletions.join(', ')} SELECT 1`);
  await pool.query('SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
}

/** Returns the number of jobs that ran. */
async function runEarliestDueJobs({ pool, context }: TestServer) {
  const { rowCount } = await pool.query(
    `SELECT graphile_worker.reschedule_jobs(ARRAY[id], run_at => now()) FROM graphile_worker.jobs
     WHERE run_at = (SELECT min(run_at) FROM graphile_worker.jobs WHERE run_at <= $1 AND attempts = 0)`,
    [context.clock.getNow()],
  );
  if (rowCount) {
    const { taskList = {}, logger } = createRunnerOptions(pool, context);
    const client = await pool.connect();
    await runTaskListOnce({ logger, noHandleSignals: true }, taskList, client);
    client.release();
  }
  return rowCount;
}

/** Runs every queued job that is due on the test clock, in order, and the due jobs that those enqueue. */
export async function runDueJobs(server: TestServer) {
  let jobCount;
  do {
    jobCount = await runEarliestDueJobs(server);
  } while (jobCount);
}

/**
 * Starts one server for the calling test file. Before each test its tables are emptied and its clock is set
 * to 2100-01-04T09:00:00.000Z. The clock moves only through `advanceClock`.
 */
export async function setUpServer(options: TestServerOptions = {}) {
  let now = START_TIME;
  const server = await createTestServer({ getNow: () => now }, options);
  afterAll(() => server.close());

  beforeEach(async ({ onTestFailed }) => {
    now = START_TIME;
    await deleteAllRows(server);
    await server.context.storage.deleteAll();
    await server.context.rateLimiter.resetQuota('visitorRequestsPerIp', '127.0.0.1');
    for (const records of [
      server.logLines,
      server.smsGateway.sentMessages,
      server.mailer.sentMessages,
      server.pushGateway.sentMessages,
    ]) {
      records.length = 0;
    }
    onTestFailed(() =>
      console.error(...server.logLines.filter(line => JSON.parse(line).level >= ERROR_LOG_LEVEL)),
    );
  });

  /** Moves the clock and the database-backed rate limits. Runs no job. */
  async function advanceClock(duration: Duration) {
    now = addDuration(now, duration);
    await server.pool.query('UPDATE rate_limits SET expire = expire - $1', [convertToMilliseconds(duration)]);
  }

  /** Runs every job that has a crontab schedule, once. */
  async function runScheduledJobs() {
    for (const handler of JOB_HANDLERS.filter(({ schedule }) => schedule)) {
      await handler.runJob(server.context, {});
    }
  }

  return Object.assign(server, {
    advanceClock,
    runDueJobs: () => runDueJobs(server),
    runScheduledJobs,
    async runDueJobsAfter(duration: Duration) {
      await advanceClock(duration);
      await runDueJobs(server);
    },
    async runAllJobsAfter(duration: Duration) {
      await advanceClock(duration);
      await runScheduledJobs();
      await runDueJobs(server);
    },
    /** Counts `eventCount` events against a rate limit, without the requests that would cause them. */
    async consumeQuota(name: RateLimitName, key: string, eventCount: number) {
      for (let index = 0; index < eventCount; index += 1) {
        await server.context.rateLimiter.consumeQuota(name, key);
      }
    },
  });
}
