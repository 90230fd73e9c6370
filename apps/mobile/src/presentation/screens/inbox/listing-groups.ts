import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { ListingSummary } from '@tebdila/domain/schemas/listing';

export interface ListingGroup extends ListingSummary {
  conversations: Conversation[];
}

/** Orders the groups and their rows by latest message. A socket event can have changed the order of the server's pages. */
export function groupByListing(conversations: Conversation[]): ListingGroup[] {
  const uniqueConversations = new Map(conversations.map(conversation => [conversation.id, conversation]));
  const latestFirst = [...uniqueConversations.values()].sort(
    (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
  );

  const groupsByListingId = new Map<string, ListingGroup>();
  for (const conversation of latestFirst) {
    const group = groupsByListingId.get(conversation.listingId) ?? {
      ...conversation.listing,
      conversations: [],
    };
    group.conversations.push(conversation);
    groupsByListingId.set(conversation.listingId, group);
  }
  return [...groupsByListingId.values()];
}
