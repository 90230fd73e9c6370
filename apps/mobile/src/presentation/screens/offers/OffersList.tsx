import type { ReactElement } from 'react';
// SCAFFOLD
export function OffersList(): ReactElement | null {
  return null;
}
