import { expect, it } from 'vitest';

import { getSuccessBody } from '../../test/api-client';
import { createConversationWithMembers, createMeeting, sendTextMessage } from '../../test/chat-factory';
import { createCashOffer, sellListing } from '../../test/deal-factory';
import { createReport, createVerification } from '../../test/moderation-factory';
import { setUpServer } from '../../test/server-fixture';

const server = await setUpServer();

/** The fields that clients rely on. A response may have more. */
const RESOURCES = [
  {
    name: 'User',
    fields:
      'id displayName phone email wilaya language verified ratingAvg ratingCount completedDeals cancelledDeals avgReplyMinutes role createdAt blockedIds',
    fetchResource: ({ buyer }) => getSuccessBody(buyer.get('/me')),
  },
  {
    name: 'Listing',
    fields:
      'id sellerId title description category condition priceDzd mode swapWishes photos geo wilaya status reservedFor reservedUntil waitlist createdAt updatedAt',
    fetchResource: ({ buyer, listing }) => getSuccessBody(buyer.get(`/listings/${listing.id}`)),
  },
  {
    name: 'Offer',
    fields:
      'id listingId conversationId buyerId sellerId type amountDzd offeredListingIds topUpDzd status parentOfferId fromUserId createdAt expiresAt',
    fetchResource: ({ buyer, listing }) => createCashOffer(buyer, listing),
  },
  {
    name: 'Conversation',
    fields: 'id listingId memberIds channelUrl lastMessageAt',
    fetchResource: ({ buyer, conversationId }) =>
      getSuccessBody(buyer.get(`/conversations/${conversationId}`)),
  },
  {
    name: 'Message',
    fields: 'id sequenceNumber type body mediaUrl durationSec payload senderId sentAt',
    async fetchResource({ buyer, conversationId }) {
      await sendTextMessage(buyer, conversationId, 'Salam');
      return (await getSuccessBody(buyer.get(`/conversations/${conversationId}/messages`))).items[0];
    },
  },
  {
    name: 'Meeting',
    fields: 'id conversationId proposerId at place status',
    fetchResource: ({ buyer, conversationId }) => createMeeting(buyer, conversationId),
  },
  {
    name: 'Review',
    fields: 'id listingId authorId targetId stars comment createdAt',
    async fetchResource({ seller, buyer, listing }) {
      await sellListing(seller, buyer, listing);
      return getSuccessBody(buyer.post('/reviews', { listingId: listing.id, stars: 5 }));
    },
  },
  {
    name: 'Verification',
    fields: 'id userId frontUrl backUrl selfieUrl status reason reviewedBy',
    fetchResource: ({ buyer }) => createVerification(buyer),
  },
  {
    name: 'Favourite',
    fields: 'userId listingId createdAt savedAt',
    fetchResource: ({ buyer, listing }) => getSuccessBody(buyer.put(`/favourites/${listing.id}`)),
  },
  {
    name: 'Hide',
    fields: 'userId listingId until',
    fetchResource: ({ buyer, listing }) => getSuccessBody(buyer.put(`/hides/${listing.id}`)),
  },
  {
    name: 'Report',
    fields: 'id reporterId targetType targetId reason createdAt',
    fetchResource: ({ buyer, listing }) => createReport(buyer, 'listing', listing),
  },
];

it.each(RESOURCES)('returns every field of $name', async ({ fields, fetchResource }) => {
  const resource = await fetchResource(await createConversationWithMembers(server));

  expect(Object.keys(resource)).toEqual(expect.arrayContaining(fields.split(' ')));
});
