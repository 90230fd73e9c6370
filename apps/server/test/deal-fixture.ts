import { getSuccessBody, type ApiResponse } from './api-client';
import { reserveListing } from './deal-factory';
import { createListing } from './listing-factory';
import type { TestServer } from './test-server';
import { createUser, type TestUser } from './user-factory';

interface Resource {
  id: string;
}

/** A seller with one active listing of mode "both", and two members who have no deal yet. */
export async function createDealFixture(server: TestServer, listingOverrides = {}) {
  const [seller, buyer, otherBuyer] = await Promise.all([
    createUser(server),
    createUser(server),
    createUser(server),
  ]);
  return { seller, buyer, otherBuyer, listing: await createListing(seller, listingOverrides) };
}

/** A deal fixture whose listing is reserved for `buyer` through an accepted offer. */
export async function createReservedFixture(server: TestServer) {
  const fixture = await createDealFixture(server);
  const reservation = await reserveListing(fixture.seller, fixture.buyer, fixture.listing);
  return { ...fixture, reservation, path: `/reservations/${reservation.id}` };
}

export function createUsers(server: TestServer, userCount: number) {
  return Promise.all(Array.from({ length: userCount }, () => createUser(server)));
}

/** Stores the suspension only, without the effects of a reviewer's decision. */
export async function markSuspended({ id, server }: TestUser) {
  await server.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [id]);
}

export function getListing(viewer: TestUser, listing: Resource) {
  return getSuccessBody(viewer.get(`/listings/${listing.id}`));
}

export function getAccount(user: TestUser) {
  return getSuccessBody(user.get('/me'));
}

export async function getOfferStatus(viewer: TestUser, offer: Resource) {
  return (await getSuccessBody(viewer.get(`/offers/${offer.id}`))).status;
}

/** Oldest first. */
export async function listNotificationTypes(user: TestUser) {
  const { items } = await getSuccessBody(user.get('/notifications'));
  return items.map((notification: { type: string }) => notification.type).reverse();
}

export function getLastMessage(server: TestServer, { conversationId }: { conversationId: string }) {
  return server.context.database
    .selectFrom('messages')
    .select(['type', 'senderId', 'payload'])
    .where('conversationId', '=', conversationId)
    .orderBy('sequenceNumber', 'desc')
    .executeTakeFirst();
}

/** `409 listing_reserved` for an error, `200` for a success. */
export function formatResult({ status, body }: ApiResponse) {
  return status < 300 ? String(status) : `${status} ${body.error.code}`;
}
