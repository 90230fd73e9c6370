import Fastify, { type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';

import type { Server } from './create-server';

async function countDueJobs(pool: Pool): Promise<number> {
  const { rows } = await pool.query<{ count: string }>(
    'SELECT count(*) FROM graphile_worker.jobs WHERE run_at <= now() AND attempts < max_attempts',
  );
  return Number(rows[0]?.count);
}

function registerGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
  new Gauge({
    name,
    help,
    async collect() {
      this.set(await readValue());
    },
  });
}

/** Returns an app that serves `GET /metrics` for `server`. Call it once, before `server` listens. */
export function createMetricsApp(server: Server, pool: Pool): FastifyInstance {
  collectDefaultMetrics();
  registerGauge('tebdila_sockets', 'Connected sockets', () => server.socketServer.engine.clientsCount);
  registerGauge('tebdila_database_connections', 'Open database connections', () => pool.totalCount);
  registerGauge('tebdila_database_waiting', 'Queries that wait for a connection', () => pool.waitingCount);
  registerGauge('tebdila_due_jobs', 'Jobs that are due. NaN while the database is down', () =>
    countDueJobs(pool).catch(() => NaN),
  );

  const requestDuration = new Histogram({
    name: 'tebdila_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
  });
  server.app.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    requestDuration.observe(
      { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode },
      reply.elapsedTime / 1000,
    );
  });

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(register.contentType).send(await register.metrics()),
  );
}
