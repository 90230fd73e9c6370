import type { ReactElement } from 'react';
import type { ListingDetail } from '@tebdila/domain/schemas/listing-detail';
// SCAFFOLD
export function WaitlistButton(_props: { listing: ListingDetail }): ReactElement | null {
  return null;
}
