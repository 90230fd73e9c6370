import { PAGE_SIZE } from '@tebdila/domain/limits';
import { idSchema, type Page } from '@tebdila/domain/schemas/common';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';

import { buildPage, cursorTimeSchema, parseCursorParts } from './cursors';

/** The sort key of a row in a list. `id` breaks ties. */
interface SortKey {
  time: Date;
  id: string;
}

interface PageOptions<Tables, TableName extends keyof Tables, Row> {
  cursor: string | undefined;
  timeColumn: StringReference<Tables, TableName>;
  idColumn: StringReference<Tables, TableName>;
  getSortKey: (row: Row) => SortKey;
}

/** The options for a list of one table, ordered by its columns `createdAt` and `id`. */
export const CREATION_ORDER = {
  timeColumn: 'createdAt',
  idColumn: 'id',
  getSortKey: (row: { createdAt: Date; id: string }): SortKey => ({ time: row.createdAt, id: row.id }),
} as const;

const cursorPartsSchema = z.tuple([cursorTimeSchema, idSchema]);

/** Orders `query` by time and returns the page after `options.cursor`, by keyset pagination. */
async function selectPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  options: NoInfer<PageOptions<Tables, TableName, Row>>,
  direction: 'asc' | 'desc',
): Promise<Page<Row>> {
  const timeColumn = sql.ref(options.timeColumn);
  const idColumn = sql.ref(options.idColumn);
  let pageQuery = query
    .orderBy(timeColumn, direction)
    .orderBy(idColumn, direction)
    .limit(PAGE_SIZE + 1);
  if (options.cursor !== undefined) {
    const [time, id] = parseCursorParts(options.cursor, cursorPartsSchema);
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(sql<boolean>`(${timeColumn}, ${idColumn}) ${operator} (${time}, ${id})`);
  }

  const rows: Row[] = await pageQuery.execute();
  return buildPage(rows, row => {
    const { time, id } = options.getSortKey(row);
    return [time.getTime(), id];
  });
}

export function selectNewestFirstPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  options: NoInfer<PageOptions<Tables, TableName, Row>>,
): Promise<Page<Row>> {
  return selectPage(query, options, 'desc');
}

export function selectOldestFirstPage<Tables, TableName extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, TableName, Row>,
  options: NoInfer<PageOptions<Tables, TableName, Row>>,
): Promise<Page<Row>> {
  return selectPage(query, options, 'asc');
}
