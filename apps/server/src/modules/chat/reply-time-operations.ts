import type { Context } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { listSampledSellerIds, recordReplySamples, updateAverageReplyTimes } from './reply-time-queries';

/** Small, because a message waits while its conversation is locked. */
const BATCH_SIZE = 50;

/** Records the reply times that became known, and updates `avgReplyMinutes` of their sellers. */
export async function collectReplySamples(context: Context): Promise<void> {
  let sampleCount: number;
  do {
    sampleCount = await runInTransaction(context, async transaction => {
      const sellerIds = await recordReplySamples(transaction, BATCH_SIZE);
      await updateAverageReplyTimes(transaction, sellerIds);
      return sellerIds.length;
    });
  } while (sampleCount === BATCH_SIZE);
}

/** A sample stops counting while its conversation is read-only, which changes an average without a new sample. */
export async function refreshAverageReplyTimes(context: Context): Promise<void> {
  let afterId: string | undefined = '0';
  while (afterId !== undefined) {
    const sellerIds = await listSampledSellerIds(context, { afterId, limit: BATCH_SIZE });
    await runInTransaction(context, transaction => updateAverageReplyTimes(transaction, sellerIds));
    afterId = sellerIds.at(-1);
  }
}
