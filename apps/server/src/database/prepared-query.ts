import type { RawBuilder } from 'kysely';
import type { QueryResultRow } from 'pg';

import type { Context } from '../context';
import { hashText } from '../hashing';

/**
 * Runs `query` as a named prepared statement, so that a connection can reuse its plan. Each distinct SQL text stays
 * in the memory of every connection. It runs outside any transaction, and does not convert column names.
 */
export async function runPreparedQuery<Row extends QueryResultRow>(
  { database, pool }: Context,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  const { sql: text, parameters } = query.compile(database);
  const name = hashText(text);
  const { rows } = await pool.query<Row>({ name, text, values: [...parameters] });
  return rows;
}
