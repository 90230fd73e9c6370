import { addDuration } from '@tebdila/server/clock';
import { createServer, type ServerOptions } from '@tebdila/server/create-server';

/** The demo history starts this long ago. It must exceed the time by which the demo data advances the clock. */
const HISTORY_HOURS = 33;

/** Fills a database that has no users with demo data, on a temporary server whose clock starts in the past. */
export async function seedEmptyDatabase(options: ServerOptions): Promise<void> {
  const { pool } = options;
  // The marker table exists only while seeding, so a run that was interrupted starts again from nothing.
  const { rowCount } = await pool.query(
    `SELECT FROM users WHERE to_regclass('demo_seed_marker') IS NULL LIMIT 1`,
  );
  if (rowCount) {
    return;
  }
  console.log('Creating demo data…');
  await pool.query('CREATE TABLE IF NOT EXISTS demo_seed_marker (); TRUNCATE users CASCADE');

  let now = addDuration(options.clock.getNow(), { hours: -HISTORY_HOURS });
  const server = await createServer({ ...options, clock: { getNow: () => now } });
  const apiUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });

  // Imported on demand, because the icon set of the pictures is large.
  const { createDemoData } = await import('./demo-data');
  await createDemoData(server.context, apiUrl, duration => {
    now = addDuration(now, duration);
  });
  await server.close();
  await pool.query('DROP TABLE demo_seed_marker');
}
