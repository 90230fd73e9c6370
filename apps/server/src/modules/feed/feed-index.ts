import type { GeohashCell } from '@tebdila/domain/geo';

import type { Context } from '../../context';

interface IndexedFields {
  title: string;
  swapWishes?: string | null;
  cell: GeohashCell;
}

/** Registers the listing's cell, and returns the columns to write with the listing so that the feed finds it. */
export async function prepareFeedColumns(
  { database }: Context,
  { cell }: IndexedFields,
): Promise<GeohashCell> {
  await database
    .insertInto('geohashCells')
    .values(cell)
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return cell;
}
