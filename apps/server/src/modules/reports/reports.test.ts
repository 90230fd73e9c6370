import { describe, expect, it } from 'vitest';

import { getItemIds } from '../../../test/api-client';
import { createConversationWithMembers, sendMessage, sendTextMessage } from '../../../test/chat-factory';
import { createListing } from '../../../test/listing-factory';
import { uploadPhoto } from '../../../test/media-factory';
import { createReport, createReviewer, resolveReport } from '../../../test/moderation-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

async function createMembers() {
  return { ...(await createConversationWithMembers(server)), reviewer: await createReviewer(server) };
}

async function createListingReport() {
  const members = await createMembers();
  return { ...members, report: await createReport(members.buyer, 'listing', members.listing) };
}

async function createMessageReport() {
  const members = await createMembers();
  const message = await sendTextMessage(members.buyer, members.conversationId, 'Send a deposit');
  return { ...members, message, report: await createReport(members.seller, 'message', message) };
}

describe('POST /reports', () => {
  it('stores a free-text reason', async () => {
    const { buyer, listing } = await createMembers();
    const body = { targetType: 'listing', targetId: listing.id, reason: 'Stolen photos' };

    const response = await buyer.post('/reports', body);

    expect(response).toMatchObject({ status: 201, body: { ...body, reporterId: buyer.id, status: 'open' } });
  });

  it("replaces the member's open report of the same target", async () => {
    const { buyer, reviewer, listing, report } = await createListingReport();

    await createReport(buyer, 'listing', listing, { reason: 'spam' });

    expect((await reviewer.get('/reports')).body.items).toMatchObject([{ id: report.id, reason: 'spam' }]);
  });

  it.each(['listing', 'user', 'message'])('returns 404 for an unknown %s', async targetType => {
    const member = await createUser(server);

    const response = await member.post('/reports', { targetType, targetId: '999999999', reason: 'scam' });

    expect(response.status).toBe(404);
  });

  it("refuses a message of other members' conversation", async () => {
    const { reviewer, message } = await createMessageReport();

    await expect(createReport(reviewer, 'message', message)).rejects.toThrow('not_found');
  });

  it("refuses the member's own content", async () => {
    const { seller, listing } = await createMembers();

    await expect(createReport(seller, 'listing', listing)).rejects.toThrow('self_target');
  });

  it('accepts a report about a member who blocked the reporter', async () => {
    const { seller, buyer } = await createMembers();
    await seller.put(`/blocks/${buyer.id}`);

    const report = await createReport(buyer, 'user', seller);

    expect(report.status).toBe('open');
  });

  it('refuses the 31st report of a day', async () => {
    const { seller, buyer } = await createMembers();
    await server.consumeQuota('reports', buyer.id, 30);

    await expect(createReport(buyer, 'user', seller)).rejects.toThrow('rate_limited');
  });
});

describe('GET /reports', () => {
  it('shows two messages on each side of a reported message', async () => {
    const { seller, buyer, reviewer, conversationId } = await createMembers();
    const messages = [];
    for (const body of ['1', '2', '3', '4', '5', '6', '7']) {
      messages.push(await sendTextMessage(buyer, conversationId, body));
    }
    await createReport(seller, 'message', messages[3]);

    const response = await reviewer.get('/reports?status=open');

    expect(response.body.items[0].messages.map(({ body }) => body)).toEqual(['2', '3', '4', '5', '6']);
  });

  it('shows no messages once the report is resolved', async () => {
    const { reviewer, report } = await createMessageReport();
    await resolveReport(reviewer, report, 'dismiss');

    const response = await reviewer.get('/reports?status=resolved');

    expect(response.body.items).toMatchObject([{ id: report.id, messages: [] }]);
  });

  it('omits a report about the reviewer', async () => {
    const { buyer, reviewer } = await createMembers();
    await createReport(buyer, 'user', reviewer);

    expect(getItemIds(await reviewer.get('/reports'))).toEqual([]);
  });
});

describe('POST /reports/:id/resolve', () => {
  it.each([
    ['dismiss', 200],
    ['remove', 404],
    ['suspend', 404],
  ])('after %s, the reported listing answers %i', async (action, expectedStatus) => {
    const { seller, reviewer, listing, report } = await createListingReport();

    await resolveReport(reviewer, report, action);

    expect((await seller.get(`/listings/${listing.id}`)).status).toBe(expectedStatus);
  });

  it.each([
    ['remove', false],
    ['suspend', true],
  ])("after %s, the seller's isSuspended is %s", async (action, isSuspended) => {
    const { seller, reviewer, report } = await createListingReport();

    await resolveReport(reviewer, report, action);

    expect((await seller.get('/me')).body.isSuspended).toBe(isSuspended);
  });

  it.each([
    ['dismiss', 1],
    ['remove', 0],
  ])('after %s, %i other reports of the target stay open', async (action, expectedCount) => {
    const { reviewer, listing, report } = await createListingReport();
    await createReport(await createUser(server), 'listing', listing);

    await resolveReport(reviewer, report, action);

    expect(getItemIds(await reviewer.get('/reports'))).toHaveLength(expectedCount);
  });

  it('notifies the seller of a removed listing', async () => {
    const { seller, reviewer, report } = await createListingReport();

    await resolveReport(reviewer, report, 'remove');

    expect((await seller.get('/notifications')).body.items).toMatchObject([
      { type: 'listing_removed', actor: null },
    ]);
  });

  it('deletes the cover photo of a removed listing', async () => {
    const { seller, buyer, reviewer } = await createMembers();
    const photoUrl = await uploadPhoto(seller);
    const report = await createReport(buyer, 'listing', await createListing(seller, { photos: [photoUrl] }));

    await resolveReport(reviewer, report, 'remove');

    expect((await server.visitor.get(photoUrl)).status).toBe(404);
  });

  it('resolves a report whose listing the seller has deleted', async () => {
    const { seller, reviewer, listing, report } = await createListingReport();
    await seller.delete(`/listings/${listing.id}`);

    expect(await resolveReport(reviewer, report, 'remove')).toMatchObject({ status: 'resolved' });
  });

  it('erases the text of a removed message', async () => {
    const { buyer, reviewer, conversationId, report } = await createMessageReport();

    await resolveReport(reviewer, report, 'remove');

    expect((await buyer.get(`/conversations/${conversationId}/messages`)).body.items).toMatchObject([
      { body: null, isRemoved: true },
    ]);
  });

  it('emits a removed message to an open chat', async () => {
    const { seller, reviewer, message, report } = await createMessageReport();
    const pendingEvent = waitForEvent(await connectSocket(seller), 'message:new');

    await resolveReport(reviewer, report, 'remove');

    expect(await pendingEvent).toMatchObject({ id: message.id, body: null, isRemoved: true });
  });

  it('deletes the photo of a removed message', async () => {
    const { seller, buyer, reviewer, conversationId } = await createMembers();
    const mediaUrl = await uploadPhoto(buyer);
    const message = await sendMessage(buyer, { conversationId, type: 'photo', mediaUrl });

    await resolveReport(reviewer, await createReport(seller, 'message', message), 'remove');

    expect((await server.visitor.get(mediaUrl)).status).toBe(404);
  });

  it('refuses remove for a profile', async () => {
    const { seller, buyer, reviewer } = await createMembers();
    const report = await createReport(buyer, 'user', seller);

    await expect(resolveReport(reviewer, report, 'remove')).rejects.toThrow('invalid_request');
  });

  it('refuses a second decision', async () => {
    const { reviewer, report } = await createListingReport();
    await resolveReport(reviewer, report, 'dismiss');

    await expect(resolveReport(reviewer, report, 'suspend')).rejects.toThrow('already_decided');
  });

  it('refuses a report about the reviewer', async () => {
    const { buyer, reviewer } = await createMembers();
    const report = await createReport(buyer, 'user', reviewer);

    await expect(resolveReport(reviewer, report, 'dismiss')).rejects.toThrow('self_review');
  });
});
