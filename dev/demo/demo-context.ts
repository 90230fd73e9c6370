import type { Duration } from '@tebdila/server/clock';

import type { DemoClient } from './demo-client';
import type demoListings from './demo-listings.json';
import type { DemoMemberName } from './demo-members';

export type DemoListingName = keyof typeof demoListings;

/** The registered members and published listings that the demo activity refers to. */
export interface DemoContext {
  getClient: (name: DemoMemberName) => DemoClient;
  getListing: (name: DemoListingName) => { listingId: string; priceDzd: number; owner: DemoClient };
  advanceClock: (duration: Duration) => void;
}
