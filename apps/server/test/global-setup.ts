import { createTemporaryDatabase, exitUnlessDatabaseIsReachable } from '../scripts/local-databases';
import { createPool } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';

/** Migrates the database that every test server clones. Returns the teardown function. */
export default async function createTemplateDatabase() {
  await exitUnlessDatabaseIsReachable();
  const template = await createTemporaryDatabase();
  const pool = createPool(template.url, createLogger('error'));
  await migrateDatabase(pool);
  await pool.end();

  process.env.TEMPLATE_DATABASE_NAME = template.name;
  return () => template.dropDatabase();
}
