import type { PublicUser } from '@tebdila/domain/schemas/user';

/** The fields of a conversation that the deal components read. */
export interface DealConversation {
  listingId: string;
  buyerId: string;
  sellerId: string;
  otherMember: PublicUser;
}
