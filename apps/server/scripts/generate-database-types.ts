import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';

import { createPool } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';
import { createTemporaryDatabase, exitUnlessDatabaseIsReachable } from './local-databases';

await exitUnlessDatabaseIsReachable();
const temporaryDatabase = await createTemporaryDatabase();
const pool = createPool(temporaryDatabase.url, createLogger('error'));

try {
  await migrateDatabase(pool);
  await generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new GeneratorDialect(),
    outFile: 'src/database/generated-types.ts',
    includePattern: 'public.*',
    camelCase: true,
    verify: process.argv.includes('--verify'),
    typeMapping: { int8: 'string' },
    customImports: {
      Category: '@tebdila/domain/schemas/listing',
      MessagePayload: '@tebdila/domain/schemas/message',
      NotificationType: '@tebdila/domain/schemas/notification',
    },
    overrides: {
      columns: {
        'listings.wish_categories': 'Category[]',
        'messages.payload': 'MessagePayload | null',
        'notifications.type': 'NotificationType',
      },
    },
  });
} finally {
  await pool.end();
  await temporaryDatabase.dropDatabase();
}
