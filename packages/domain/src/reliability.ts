import {
  HIGH_RELIABILITY_COMPLETION_RATE,
  HIGH_RELIABILITY_REPLY_MINUTES,
  MEDIUM_RELIABILITY_COMPLETION_RATE,
  MIN_DEALS_FOR_RELIABILITY,
} from './limits';

export const RELIABILITY_LEVELS = ['new', 'low', 'medium', 'high'] as const;
export type ReliabilityLevel = (typeof RELIABILITY_LEVELS)[number];

interface DealCounts {
  completedDeals: number;
  cancelledDeals: number;
}

interface ReliabilityInput extends DealCounts {
  /** Null while no conversation has given a sample. */
  avgReplyMinutes: number | null;
}

/** Returns a rate from 0 to 1, or null without any deal. */
export function calculateCompletionRate({ completedDeals, cancelledDeals }: DealCounts): number | null {
  const dealCount = completedDeals + cancelledDeals;
  return dealCount === 0 ? null : completedDeals / dealCount;
}

export function getReliabilityLevel(input: ReliabilityInput): ReliabilityLevel {
  const completionRate = calculateCompletionRate(input);
  if (completionRate === null || input.completedDeals + input.cancelledDeals < MIN_DEALS_FOR_RELIABILITY) {
    return 'new';
  }

  // A member without a reply sample has left no conversation unanswered.
  const hasSlowReplies =
    input.avgReplyMinutes !== null && input.avgReplyMinutes > HIGH_RELIABILITY_REPLY_MINUTES;
  if (completionRate >= HIGH_RELIABILITY_COMPLETION_RATE && !hasSlowReplies) {
    return 'high';
  }
  return completionRate >= MEDIUM_RELIABILITY_COMPLETION_RATE ? 'medium' : 'low';
}
