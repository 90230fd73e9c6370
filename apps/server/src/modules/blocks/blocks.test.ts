import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createConversationWithMembers, createMeeting, sendTextMessage } from '../../../test/chat-factory';
import { createCashOffer, joinWaitlist, reserveListing, sellListing } from '../../../test/deal-factory';
import { setUpServer } from '../../../test/server-fixture';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

const FEED_PATH = '/listings?lat=36.75&lng=3.06';

describe.each([
  ['seller', 'buyer'],
  ['buyer', 'seller'],
])('when the %s blocks the %s', (blockerRole, blockedRole) => {
  async function createMembers() {
    const members = await createConversationWithMembers(server);
    const blockMember = () => members[blockerRole].put(`/blocks/${members[blockedRole].id}`);
    return { ...members, blockMember };
  }

  it('hides the listing from the feed', async () => {
    const { buyer, blockMember } = await createMembers();

    await blockMember();

    expect(getItemIds(await buyer.get(FEED_PATH))).toEqual([]);
  });

  it('refuses a message', async () => {
    const { buyer, conversationId, blockMember } = await createMembers();

    await blockMember();

    await expect(sendTextMessage(buyer, conversationId, 'Salam')).rejects.toThrow('conversation_read_only');
  });

  it('refuses an offer', async () => {
    const { buyer, listing, blockMember } = await createMembers();

    await blockMember();

    await expect(createCashOffer(buyer, listing)).rejects.toThrow('user_blocked');
  });

  it('withdraws a pending offer', async () => {
    const { buyer, listing, blockMember } = await createMembers();
    const offer = await createCashOffer(buyer, listing);

    await blockMember();

    expect((await buyer.get(`/offers/${offer.id}`)).body.status).toBe('withdrawn');
  });

  it('cancels a meeting', async () => {
    const { buyer, conversationId, blockMember } = await createMembers();
    const meeting = await createMeeting(buyer, conversationId);

    await blockMember();

    expect((await buyer.get(`/meetings/${meeting.id}`)).body.status).toBe('cancelled');
  });

  it('removes the waiting-list entry', async () => {
    const { seller, buyer, listing, blockMember } = await createMembers();
    await reserveListing(seller, await createUser(server), listing);
    await joinWaitlist(buyer, listing);

    await blockMember();

    expect((await seller.get(`/listings/${listing.id}`)).body.waitlist).toEqual([]);
  });

  it('keeps an open reservation', async () => {
    const { seller, buyer, listing, blockMember } = await createMembers();
    await reserveListing(seller, buyer, listing);

    await blockMember();

    expect((await seller.get(`/listings/${listing.id}`)).body.reservedFor).toBe(buyer.id);
  });

  it('keeps the right to review', async () => {
    const { seller, buyer, listing, blockMember } = await createMembers();
    await sellListing(seller, buyer, listing);

    await blockMember();

    expect((await buyer.post('/reviews', { listingId: listing.id, stars: 1 })).status).toBe(201);
  });
});

describe('PUT /blocks/:userId', () => {
  it('lists a member once after two blocks', async () => {
    const [member, otherMember] = await Promise.all([createUser(server), createUser(server)]);
    await member.put(`/blocks/${otherMember.id}`);

    await member.put(`/blocks/${otherMember.id}`);

    expect(getItemIds(await member.get('/blocks'))).toEqual([otherMember.id]);
  });

  it('does not reveal the block to the blocked member', async () => {
    const [member, otherMember] = await Promise.all([createUser(server), createUser(server)]);

    await member.put(`/blocks/${otherMember.id}`);

    expect((await otherMember.get('/me')).body.blockedIds).toEqual([]);
  });

  it("refuses the member's own id", async () => {
    const member = await createUser(server);

    expect((await member.put(`/blocks/${member.id}`)).body.error.code).toBe('self_target');
  });

  it('returns 404 for an unknown user', async () => {
    const member = await createUser(server);

    expect((await member.put('/blocks/999999999')).status).toBe(404);
  });

  it('refuses block number 1,001', async () => {
    const [member, otherMember] = await Promise.all([createUser(server), createUser(server)]);
    await server.pool.query(
      `WITH blocked AS (
         INSERT INTO users (display_name, email, wilaya, language, created_at)
         SELECT 'Spammer', index || '@example.com', 16, 'en', now() FROM generate_series(1, 1000) AS index RETURNING id
       ) INSERT INTO blocks SELECT $1, id, now() FROM blocked`,
      [member.id],
    );

    const response = await member.put(`/blocks/${otherMember.id}`);

    expect(response.body.error.code).toBe('block_limit_reached');
  });
});

describe('DELETE /blocks/:userId', () => {
  it('returns the listing to the feed', async () => {
    const { seller, buyer, listing } = await createConversationWithMembers(server);
    await buyer.put(`/blocks/${seller.id}`);

    await buyer.delete(`/blocks/${seller.id}`);

    expect(getItemIds(await buyer.get(FEED_PATH))).toEqual([listing.id]);
  });

  it('lets the two members write again', async () => {
    const { seller, buyer, conversationId } = await createConversationWithMembers(server);
    await buyer.put(`/blocks/${seller.id}`);

    await buyer.delete(`/blocks/${seller.id}`);

    expect(await sendTextMessage(seller, conversationId, 'Salam')).toMatchObject({ sequenceNumber: 1 });
  });

  it("does not lift the other member's block", async () => {
    const { seller, buyer } = await createConversationWithMembers(server);
    await seller.put(`/blocks/${buyer.id}`);

    await buyer.delete(`/blocks/${seller.id}`);

    expect(getItemIds(await seller.get('/blocks'))).toEqual([buyer.id]);
  });
});
