import type { GeohashCell } from '@tebdila/domain/geo';
import { getBoundingCircle, listGeohashPrefixes } from '@tebdila/domain/geo-bounds';
import { listTitleKeywords, listWishKeywords } from '@tebdila/domain/search/keywords';
import { listTitleTerms } from '@tebdila/domain/search/text-query';

import type { Context } from '../../context';
import type { GeohashCells } from '../../database/generated-types';

interface TextFields {
  title: string;
  swapWishes?: string | null;
}

interface IndexedFields extends TextFields {
  cell: GeohashCell;
}

export interface KeywordColumns {
  titleKeywords: string[];
  wishKeywords: string[];
}

interface FeedColumns extends GeohashCell, KeywordColumns {
  geohashPrefixes: string[];
  /** A tsvector literal. */
  searchTerms: string;
}

export function buildKeywordColumns({ title, swapWishes }: TextFields): KeywordColumns {
  return { titleKeywords: listTitleKeywords(title), wishKeywords: listWishKeywords(swapWishes ?? '') };
}

export function buildFeedColumns(fields: IndexedFields): FeedColumns {
  return {
    ...fields.cell,
    ...buildKeywordColumns(fields),
    geohashPrefixes: listGeohashPrefixes(fields.cell.geohash),
    searchTerms: listTitleTerms(fields.title).join(' '),
  };
}

export function buildCellRow(geohash: string): GeohashCells {
  return { parentGeohash: geohash.slice(0, -1), geohash, ...getBoundingCircle(geohash) };
}

/** Registers the listing's cell, and returns the columns to write with the listing so that searches find it. */
export async function prepareFeedColumns({ database }: Context, fields: IndexedFields): Promise<FeedColumns> {
  const columns = buildFeedColumns(fields);
  await database
    .insertInto('geohashCells')
    .values(columns.geohashPrefixes.map(buildCellRow))
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return columns;
}
