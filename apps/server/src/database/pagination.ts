import { DomainError } from '@tebdila/domain/errors';
import { PAGE_SIZE } from '@tebdila/domain/limits';
import { idSchema, type Page } from '@tebdila/domain/schemas/common';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';
import { z } from 'zod';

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

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,14}$/), idSchema]);

function formatCursor({ time, id }: SortKey): string {
  return `${time.getTime()}_${id}`;
}

function parseCursor(cursor: string): SortKey {
  const { data: parts } = cursorPartsSchema.safeParse(cursor.split('_'));
  if (!parts) {
    throw new DomainError('invalid_request', `cursor "${cursor}" is not a nextCursor of this list`);
  }
  return { time: new Date(Number(parts[0])), id: parts[1] };
}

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
    const { time, id } = parseCursor(options.cursor);
    const operator = direction === 'asc' ? sql`>` : sql`<`;
    pageQuery = pageQuery.where(sql<boolean>`(${timeColumn}, ${idColumn}) ${operator} (${time}, ${id})`);
  }

  const rows: Row[] = await pageQuery.execute();
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > PAGE_SIZE && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? formatCursor(options.getSortKey(lastItem)) : null };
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
