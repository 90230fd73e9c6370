import type { Insertable, Selectable } from 'kysely';

import type { Messages } from '../../database/generated-types';
import type { Transaction } from '../../database/transaction';

export type MessageRow = Selectable<Messages>;

export function insertMessage({ database }: Transaction, message: Insertable<Messages>): Promise<MessageRow> {
  return database.insertInto('messages').values(message).returningAll().executeTakeFirstOrThrow();
}
