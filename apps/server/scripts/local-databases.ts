import { randomBytes } from 'node:crypto';

import { Client, escapeIdentifier } from 'pg';

// Creates and drops databases for development, tests, benchmarks and type generation.

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tebdila_dev';

const CONNECTION_TIMEOUT_MS = 10_000;

export interface TemporaryDatabase {
  name: string;
  url: string;
  dropDatabase(): Promise<void>;
}

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(LOCAL_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` on the `postgres` maintenance database and returns its row count. */
export async function runMaintenanceStatement(statement: string, values: string[] = []): Promise<number> {
  const client = new Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    const result = await client.query(statement, values);
    return result.rowCount ?? 0;
  } finally {
    await client.end();
  }
}

/** Prints one message and exits when PostgreSQL does not accept a connection. */
export async function exitUnlessDatabaseIsReachable(): Promise<void> {
  try {
    await runMaintenanceStatement('SELECT 1');
  } catch (error) {
    const firstError: unknown = error instanceof AggregateError ? error.errors[0] : error;
    const cause = firstError instanceof Error ? firstError.message : String(firstError);
    console.error(
      `Cannot connect to PostgreSQL (${cause}). Start PostgreSQL 15 or later, and set DATABASE_URL to ` +
        'postgres://<user>:<password>@<host>:<port>/tebdila_dev with a user that can create databases.',
    );
    process.exit(1);
  }
}

export async function createLocalDatabaseIfMissing(): Promise<void> {
  const name = decodeURIComponent(new URL(LOCAL_DATABASE_URL).pathname.slice(1));
  const rowCount = await runMaintenanceStatement('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceStatement(
      `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function createTemporaryDatabase(templateName = 'template0'): Promise<TemporaryDatabase> {
  const name = `tebdila_temporary_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    `CREATE DATABASE ${name} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: buildDatabaseUrl(name),
    async dropDatabase() {
      await runMaintenanceStatement(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
