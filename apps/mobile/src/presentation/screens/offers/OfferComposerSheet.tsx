import type { ReactElement } from 'react';
// SCAFFOLD
export function OfferComposerSheet(_props: {
  listingId: string;
  prefill?: { offeredListingId: string; topUpDzd: number };
  onClose: () => void;
}): ReactElement | null {
  return null;
}
