import { HIDE_TTL_DAYS } from '@tebdila/domain/limits';
import type { Hide } from '@tebdila/domain/schemas/favourite';

import { addDuration } from '../../clock';
import type { Context } from '../../context';
import { getListingById } from '../listings/listing-queries';
import { upsertHide } from './hide-queries';

export async function hideListing(context: Context, userId: string, listingId: string): Promise<Hide> {
  const listing = await getListingById(context, listingId);
  const until = addDuration(context.clock.getNow(), { days: HIDE_TTL_DAYS });
  await upsertHide(context, { userId, listingId: listing.id, until });
  return { userId, listingId, until: until.toISOString() };
}
