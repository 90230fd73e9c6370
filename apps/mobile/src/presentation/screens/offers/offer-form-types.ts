import type { OfferFormValues } from '@tebdila/domain/offer-form';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';
import type { OfferTerms } from '@tebdila/domain/schemas/offer';
import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { UseFormReturn } from 'react-hook-form';

type OfferFormHandle = UseFormReturn<OfferFormValues, unknown, OfferTerms>;

/** The listing and the two parties of the offer that is being composed. */
export interface Negotiation {
  listing: Pick<ListingSummary, 'priceDzd' | 'mode'>;
  buyerId: string;
  role: 'buyer' | 'seller';
  otherMember: PublicUser;
  /** The amount of the cash offer that is being countered, or null. */
  counteredDzd: number | null;
}

export interface OfferFieldsProps {
  form: OfferFormHandle;
  negotiation: Negotiation;
}
