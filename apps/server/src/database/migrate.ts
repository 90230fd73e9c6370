import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import type { Pool } from 'pg';

import * as platform from './migrations/0001-platform';
import * as accounts from './migrations/0002-accounts';
import * as listings from './migrations/0003-listings';
import * as swipes from './migrations/0004-swipes';
import * as feed from './migrations/0005-feed';
import * as chat from './migrations/0006-chat';
import * as deals from './migrations/0007-deals';
import * as moderation from './migrations/0008-moderation';
import * as matching from './migrations/0009-matching';
import * as notifications from './migrations/0010-notifications';
import * as textSearch from './migrations/0011-text-search';

const MIGRATIONS: Record<string, Migration> = {
  '0001-platform': platform,
  '0002-accounts': accounts,
  '0003-listings': listings,
  '0004-swipes': swipes,
  '0005-feed': feed,
  '0006-chat': chat,
  '0007-deals': deals,
  '0008-moderation': moderation,
  '0009-matching': matching,
  '0010-notifications': notifications,
  '0011-text-search': textSearch,
};

/** Applies the pending migrations of the job queue and of the product. Safe when several processes start at once. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });

  // This transaction only holds the lock. Each migrator opens its own connection.
  await database.transaction().execute(async lockTransaction => {
    await sql`SELECT pg_advisory_xact_lock(hashtext('migrations'))`.execute(lockTransaction);
    await migrateJobQueue({ pgPool: pool });
    const { error, results } = await migrator.migrateToLatest();
    if (error) {
      const failedMigration = results?.find(result => result.status === 'Error');
      throw new Error(`Migration ${failedMigration?.migrationName ?? 'setup'} failed`, { cause: error });
    }
  });
}
