export function buildDetailRoute(listing: { id: string }) {
  return { name: 'ListingDetail', params: { listingId: listing.id } };
}

export function buildChatRoute({ conversationId }: { conversationId: string }) {
  return { name: 'Chat', params: { conversationId } };
}
