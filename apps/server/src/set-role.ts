import { contactSchema } from '@tebdila/domain/schemas/auth';
import { accountSchema } from '@tebdila/domain/schemas/user';
import { z } from 'zod';

import { createDatabase, createPool } from './database/connection';
import { databaseEnvironmentSchema, readEnvironment } from './environment';
import { createLogger } from './logger';
import { findUserByContact, updateUser } from './modules/users/user-queries';

const parsedArguments = z.tuple([contactSchema, accountSchema.shape.role]).safeParse(process.argv.slice(2));
if (!parsedArguments.success) {
  console.error('Usage: npm run set-role -- <e-mail address or Algerian mobile number> <reviewer|member>');
  process.exit(2);
}
const [contact, role] = parsedArguments.data;

const environment = readEnvironment(databaseEnvironmentSchema);
const database = createDatabase(createPool(environment.DATABASE_URL, createLogger('error')));

const user = await findUserByContact({ database }, contact);
if (user) {
  await updateUser({ database }, user.id, { role });
  console.log(`User ${user.id} (${contact}) now has role "${role}"`);
  if (role === 'reviewer' && user.email !== null && user.emailConfirmedAt === null) {
    console.warn(`Warning: ${contact} is unconfirmed, so the account may belong to someone else`);
  }
} else {
  console.error(`No account has the phone number or e-mail address ${contact}`);
  process.exitCode = 1;
}
await database.destroy();
