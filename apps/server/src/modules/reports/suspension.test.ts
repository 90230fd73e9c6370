import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createConversationWithMembers, createMeeting } from '../../../test/chat-factory';
import {
  acceptOffer,
  createCashOffer,
  createSwapOffer,
  joinWaitlist,
  reserveListing,
} from '../../../test/deal-factory';
import { createDealFixture, listNotificationTypes } from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { suspendUser } from '../../../test/moderation-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';

const server = await setUpServer();

async function listFeedIds() {
  return getItemIds(await server.visitor.get('/listings?lat=36.75&lng=3.06'));
}

describe('a suspension', () => {
  it("hides the member's listings from the feed", async () => {
    const { seller } = await createConversationWithMembers(server);

    await suspendUser(seller);

    expect(await listFeedIds()).toEqual([]);
  });

  it('hides a listing that a request in flight published afterwards', async () => {
    const { seller, listing } = await createConversationWithMembers(server);
    await suspendUser(seller);
    await server.pool.query(`UPDATE listings SET status = 'active' WHERE id = $1`, [listing.id]);

    await server.runDueJobsAfter({ minutes: 3 });

    expect(await listFeedIds()).toEqual([]);
  });

  it("withdraws the member's offer", async () => {
    const { seller, buyer, listing } = await createConversationWithMembers(server);
    const offer = await createCashOffer(buyer, listing);

    await suspendUser(buyer);

    expect((await seller.get(`/offers/${offer.id}`)).body.status).toBe('withdrawn');
  });

  it('frees a listing that the member held, at no cost to its seller', async () => {
    const { seller, buyer, listing } = await createConversationWithMembers(server);
    await reserveListing(seller, buyer, listing);

    await suspendUser(buyer);

    expect((await seller.get(`/listings/${listing.id}`)).body).toMatchObject({
      status: 'active',
      seller: { cancelledDeals: 0 },
    });
  });

  it("promotes nobody on the second of the member's two items in a swap", async () => {
    const { seller, buyer, otherBuyer, listing } = await createDealFixture(server);
    const items = [await createListing(buyer), await createListing(buyer)];
    await acceptOffer(seller, await createSwapOffer(buyer, listing, items));
    await joinWaitlist(otherBuyer, items[1]);

    await suspendUser(buyer);

    expect(await listNotificationTypes(otherBuyer)).toEqual(['waitlist_closed']);
  });

  it("cancels the member's meeting", async () => {
    const { seller, buyer, conversationId } = await createConversationWithMembers(server);
    const meeting = await createMeeting(buyer, conversationId);

    await suspendUser(buyer);

    expect((await seller.get(`/meetings/${meeting.id}`)).body.status).toBe('cancelled');
  });

  it('refuses a message on a socket that was already connected', async () => {
    const { buyer, conversationId } = await createConversationWithMembers(server);
    const socket = await connectSocket(buyer);
    await suspendUser(buyer);
    const pendingError = waitForEvent(socket, 'message:error');

    socket.emit('message:send', { conversationId, clientId: 'a', type: 'text', body: 'Salam' });

    expect(await pendingError).toMatchObject({ code: 'conversation_read_only' });
  });
});

describe('DELETE /users/:id/suspension', () => {
  it('keeps a republished listing active when the enforcement job runs', async () => {
    const { seller, listing } = await createConversationWithMembers(server);
    const reviewer = await suspendUser(seller);

    await reviewer.delete(`/users/${seller.id}/suspension`);
    await seller.post(`/listings/${listing.id}/republish`);
    await server.runDueJobsAfter({ minutes: 3 });

    expect(await listFeedIds()).toEqual([listing.id]);
  });
});
