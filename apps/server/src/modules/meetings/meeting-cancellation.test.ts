import { describe, expect, it } from 'vitest';

import { getSuccessBody } from '../../../test/api-client';
import { createConversation, createMeeting } from '../../../test/chat-factory';
import { acceptOffer, createSwapOffer, reserveListing, sellListing } from '../../../test/deal-factory';
import { createDealFixture, listNotificationTypes } from '../../../test/deal-fixture';
import { createListing } from '../../../test/listing-factory';
import { createReport, createReviewer, resolveReport, suspendUser } from '../../../test/moderation-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';

const server = await setUpServer();

/** `buyer` proposes a meeting in 24 hours. */
async function proposeMeeting(buyer, listing) {
  return createMeeting(buyer, (await createConversation(buyer, listing)).id);
}

/** A deal fixture in which `seller` has accepted a meeting with `buyer`. */
async function createMeetingFixture() {
  const fixture = await createDealFixture(server);
  const meeting = await proposeMeeting(fixture.buyer, fixture.listing);
  await getSuccessBody(fixture.seller.post(`/meetings/${meeting.id}/accept`));
  return { ...fixture, meeting };
}

async function getMeetingStatus(viewer, meeting) {
  return (await getSuccessBody(viewer.get(`/meetings/${meeting.id}`))).status;
}

async function removeListing({ otherBuyer, listing }) {
  await resolveReport(
    await createReviewer(server),
    await createReport(otherBuyer, 'listing', listing),
    'remove',
  );
}

describe.each([
  ['sold to another member', ({ seller, otherBuyer, listing }) => sellListing(seller, otherBuyer, listing)],
  ['archived', ({ seller, listing }) => seller.post(`/listings/${listing.id}/archive`)],
  ['deleted', ({ seller, listing }) => seller.delete(`/listings/${listing.id}`)],
  ['removed by a reviewer', removeListing],
])('a listing that is %s', (_description, closeListing) => {
  it('cancels an accepted meeting', async () => {
    const fixture = await createMeetingFixture();

    await closeListing(fixture);

    expect(await getMeetingStatus(fixture.buyer, fixture.meeting)).toBe('cancelled');
  });

  it('sends the buyer a cancellation instead of the reminder', async () => {
    const fixture = await createMeetingFixture();

    await closeListing(fixture);
    await server.runDueJobsAfter({ hours: 23 });

    expect(await listNotificationTypes(fixture.buyer)).toEqual(['meeting_accepted', 'meeting_cancelled']);
  });
});

describe('deleting a listing', () => {
  it('emits meeting:update for a proposal', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    const meeting = await proposeMeeting(buyer, listing);
    const event = waitForEvent(await connectSocket(buyer), 'meeting:update');

    await seller.delete(`/listings/${listing.id}`);

    expect(await event).toEqual({ ...meeting, status: 'cancelled' });
  });

  it('keeps a meeting that has taken place', async () => {
    const { seller, listing, meeting } = await createMeetingFixture();
    await server.advanceClock({ hours: 24 });

    await seller.delete(`/listings/${listing.id}`);

    expect(await getMeetingStatus(seller, meeting)).toBe('accepted');
  });

  it('sends no notification for a proposal whose time has passed', async () => {
    const { seller, buyer, listing } = await createDealFixture(server);
    await proposeMeeting(buyer, listing);
    await server.advanceClock({ hours: 24 });

    await seller.delete(`/listings/${listing.id}`);

    expect(await listNotificationTypes(buyer)).toEqual([]);
  });

  it('keeps the meeting about another listing of the seller', async () => {
    const { seller, meeting } = await createMeetingFixture();
    const otherListing = await createListing(seller);

    await seller.delete(`/listings/${otherListing.id}`);

    expect(await getMeetingStatus(seller, meeting)).toBe('accepted');
  });
});

describe('a sale', () => {
  it("keeps the buyer's meeting", async () => {
    const { seller, buyer, listing, meeting } = await createMeetingFixture();

    await sellListing(seller, buyer, listing);

    expect(await getMeetingStatus(buyer, meeting)).toBe('accepted');
  });

  it.each([
    ['seller', 'proposed'],
    ['otherBuyer', 'cancelled'],
  ])("by swap leaves the %s's meeting about the offered item %s", async (role, expectedStatus) => {
    const fixture = await createDealFixture(server);
    const { seller, buyer, listing } = fixture;
    const item = await createListing(buyer);
    const meeting = await proposeMeeting(fixture[role], item);
    const reservation = await acceptOffer(seller, await createSwapOffer(buyer, listing, [item]));

    await seller.post(`/reservations/${reservation.id}/complete`);

    expect(await getMeetingStatus(buyer, meeting)).toBe(expectedStatus);
  });
});

describe('a reservation for another member', () => {
  it('keeps the meeting', async () => {
    const { seller, otherBuyer, listing, meeting } = await createMeetingFixture();

    await reserveListing(seller, otherBuyer, listing);

    expect(await getMeetingStatus(seller, meeting)).toBe('accepted');
  });
});

describe.each([
  ['a suspension', suspendUser],
  ['an account deletion', user => user.delete('/me')],
])('%s', (_description, takeDownMember) => {
  it.each([
    ['seller', 'buyer', ['meeting_accepted', 'meeting_cancelled']],
    ['buyer', 'seller', ['meeting_proposed', 'meeting_cancelled']],
  ])('of the %s notifies the %s of the cancellation', async (role, otherRole, expectedTypes) => {
    const fixture = await createMeetingFixture();

    await takeDownMember(fixture[role]);

    expect(await listNotificationTypes(fixture[otherRole])).toEqual(expectedTypes);
  });
});

describe('a block', () => {
  it('keeps the meeting with a third member', async () => {
    const { seller, otherBuyer, meeting } = await createMeetingFixture();

    await seller.put(`/blocks/${otherBuyer.id}`);

    expect(await getMeetingStatus(seller, meeting)).toBe('accepted');
  });

  it('sends the blocked member no notification', async () => {
    const { seller, buyer } = await createMeetingFixture();

    await seller.put(`/blocks/${buyer.id}`);

    expect(await listNotificationTypes(buyer)).toEqual(['meeting_accepted']);
  });
});
