import type { ReactElement } from 'react';
// SCAFFOLD
export function OfferCard(_props: { offerId: string }): ReactElement | null {
  return null;
}
