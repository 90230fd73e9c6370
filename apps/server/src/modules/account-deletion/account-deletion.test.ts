import { describe, expect, it } from 'vitest';

import { getSuccessBody } from '../../../test/api-client';
import {
  createConversationWithMembers,
  createMeeting,
  sendMessage,
  sendTextMessage,
} from '../../../test/chat-factory';
import { createSwapOffer, joinWaitlist, reserveListing, sellListing } from '../../../test/deal-factory';
import { createListing } from '../../../test/listing-factory';
import { listStoredFileNames, uploadPhoto, uploadVoice } from '../../../test/media-factory';
import {
  createReport,
  createReviewer,
  createVerification,
  suspendUser,
} from '../../../test/moderation-factory';
import { getLastCode } from '../../../test/sent-codes';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { createUser } from '../../../test/user-factory';

const server = await setUpServer();

/** Part of every text that the member writes. It has no vowel, so search normalisation keeps it intact. */
const MARKER = 'zrbt';
const PHONE = '+213551234567';
const EMAIL = `${MARKER}@example.com`;

/** Returns `table.column` for every column, the job queue's included, in which a value matches one of `patterns`. */
async function findColumnsMatching(patterns: string[]) {
  const { rows: tables } = await server.pool.query(
    `SELECT schemaname, tablename FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const queries = tables.map(
    ({ schemaname, tablename }) =>
      `SELECT '${tablename}.' || cell.key AS name
       FROM ${schemaname}.${tablename} AS record, jsonb_each_text(to_jsonb(record)) AS cell
       WHERE cell.value ILIKE ANY($1)`,
  );
  const { rows } = await server.pool.query(queries.join(' UNION '), [patterns]);
  return rows.map(({ name }) => name);
}

function findColumnsContaining(texts: string[]) {
  return findColumnsMatching(texts.map(text => `%${text}%`));
}

async function createMarkedListing(member) {
  return createListing(member, {
    title: `Guitar ${MARKER}`,
    description: `Call ${PHONE}`,
    swapWishes: `Piano ${MARKER}`,
    photos: [await uploadPhoto(member)],
    geo: { lat: 35.69, lng: -0.63 },
    wilaya: 31,
  });
}

/** Creates a member who has used every feature. Every stored file is theirs. */
async function createActiveMember() {
  const member = await createUser(server, { displayName: `Amine ${MARKER}`, phone: PHONE, email: EMAIL });
  const [partner, reviewer] = await Promise.all([createUser(server), createReviewer(server)]);
  const partnerListing = await createListing(partner);

  const [offeredListing, soldListing, deletedListing] = await Promise.all(
    [member, member, member].map(createMarkedListing),
  );
  await getSuccessBody(member.delete(`/listings/${deletedListing.id}`));
  const offer = await createSwapOffer(member, partnerListing, [offeredListing]);
  const reservation = await sellListing(member, partner, soldListing);
  await getSuccessBody(member.post('/reviews', { listingId: soldListing.id, stars: 5, comment: 'On time' }));
  await getSuccessBody(
    partner.post('/reviews', { listingId: soldListing.id, stars: 5, comment: `Thanks ${MARKER}` }),
  );

  const { conversationId } = offer;
  await sendTextMessage(member, conversationId, `I am ${MARKER}`);
  await sendMessage(member, { conversationId, type: 'photo', mediaUrl: await uploadPhoto(member) });
  await sendMessage(member, {
    conversationId,
    type: 'voice',
    mediaUrl: await uploadVoice(member),
    durationSec: 10,
  });
  await createMeeting(member, conversationId, { place: `12 rue ${MARKER}` });
  await sendTextMessage(partner, conversationId, 'See you there');

  const verification = await createVerification(member);
  await getSuccessBody(
    reviewer.post(`/verifications/${verification.id}/reject`, { reason: `Not ${MARKER}` }),
  );
  await createReport(member, 'user', partner, { reason: MARKER, details: `Call ${PHONE}` });
  await createReport(partner, 'user', member, { details: `${MARKER} is rude` });
  await getSuccessBody(member.post('/saved-searches', { q: MARKER, lat: 35.69, lng: -0.63 }));
  await getSuccessBody(server.visitor.post('/auth/sms/request', { phone: PHONE }));
  await getSuccessBody(server.visitor.post('/auth/password/request', { email: EMAIL }));

  const personalTexts = [MARKER, PHONE, ...(await listStoredFileNames(server))];
  return { member, partner, offer, reservation, conversationId, personalTexts };
}

function registerAgain() {
  return server.visitor.post('/auth/register', {
    email: EMAIL,
    password: 'correct horse',
    displayName: 'Amine',
    wilaya: 16,
    language: 'en',
  });
}

describe('the column scan', () => {
  it('finds the personal data of an existing account', async () => {
    const { personalTexts } = await createActiveMember();

    expect(await findColumnsContaining(personalTexts)).toEqual(
      expect.arrayContaining([
        'users.phone',
        'listings.search_terms',
        'listings.photo_keys',
        'messages.body',
        'offer_items.photo_key',
        'one_time_codes.contact',
      ]),
    );
  });
});

describe('DELETE /me', () => {
  it('leaves no text of the member in any table or queued job', async () => {
    const { member } = await createActiveMember();

    await getSuccessBody(member.delete('/me'));

    expect(await findColumnsContaining([MARKER, PHONE])).toEqual([]);
  });

  it("leaves no reference to the member's files once the jobs have run", async () => {
    const { member, personalTexts } = await createActiveMember();

    await member.delete('/me');
    await server.runDueJobs();

    expect(await findColumnsContaining(personalTexts)).toEqual([]);
  });

  it('leaves no file in storage', async () => {
    const { member } = await createActiveMember();

    await member.delete('/me');
    await server.runDueJobs();

    expect(await listStoredFileNames(server)).toEqual([]);
  });

  it('leaves no row that has the member as its user_id', async () => {
    const { member, offer } = await createActiveMember();
    await member.put(`/favourites/${offer.listingId}`);
    await member.put(`/hides/${offer.listingId}`);
    await server.pool.query('INSERT INTO swap_match_alerts (user_id, listing_id) VALUES ($1, $2)', [
      member.id,
      offer.listingId,
    ]);

    await member.delete('/me');

    const columnNames = await findColumnsMatching([member.id]);
    expect(columnNames.filter(name => name.endsWith('.user_id'))).toEqual([]);
  });

  it("erases the position of the member's listings", async () => {
    const member = await createUser(server);
    await createListing(member, { geo: { lat: 35.69, lng: -0.63 }, wilaya: 31 });

    await member.delete('/me');

    const { rows } = await server.pool.query(
      'SELECT round(lat) AS lat, round(lng) AS lng, wilaya FROM listings',
    );
    expect(rows).toEqual([{ lat: 37, lng: 3, wilaya: 16 }]);
  });

  it("deletes the member's sold listing", async () => {
    const { seller, buyer, listing } = await createConversationWithMembers(server);
    await sellListing(seller, buyer, listing);

    await seller.delete('/me');

    expect((await buyer.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('erases what a request in flight wrote afterwards', async () => {
    const { seller } = await createConversationWithMembers(server);
    await seller.delete('/me');
    await server.pool.query(`UPDATE listings SET status = 'active', title = $1`, [MARKER]);

    await server.runDueJobsAfter({ minutes: 3 });

    expect(await findColumnsContaining([MARKER])).toEqual([]);
  });

  it("keeps the other side's chats and deals readable", async () => {
    const { member, partner, offer, reservation, conversationId } = await createActiveMember();
    await member.delete('/me');
    const paths = [
      '/conversations',
      `/conversations/${conversationId}`,
      `/offers/${offer.id}`,
      '/offers?direction=sent',
      `/reservations/${reservation.id}`,
      '/notifications',
    ];

    const bodies = await Promise.all(paths.map(path => getSuccessBody(partner.get(path))));

    expect(bodies[1]).toMatchObject({ otherMember: { displayName: 'Deleted user', isDeleted: true } });
  });

  it("keeps the other side's messages", async () => {
    const { member, partner, conversationId } = await createActiveMember();
    await member.delete('/me');

    const response = await partner.get(`/conversations/${conversationId}/messages`);

    expect(response.body.items.flatMap(({ body }) => body ?? [])).toEqual(['See you there']);
  });

  it('keeps the member\'s review under "Deleted user"', async () => {
    const { member, partner } = await createActiveMember();
    await member.delete('/me');

    const response = await server.visitor.get(`/users/${partner.id}/reviews`);

    expect(response.body.items).toMatchObject([
      { comment: 'On time', author: { displayName: 'Deleted user' } },
    ]);
  });

  it("ends the seller's reservation at no cost to the holder", async () => {
    const { seller, buyer, listing } = await createConversationWithMembers(server);
    const reservation = await reserveListing(seller, buyer, listing);

    await seller.delete('/me');

    expect((await buyer.get(`/reservations/${reservation.id}`)).body.outcome).toBe('cancelled');
    expect((await buyer.get('/me')).body.cancelledDeals).toBe(0);
  });

  it("passes the holder's reservation to the waiting list", async () => {
    const { seller, buyer, listing } = await createConversationWithMembers(server);
    const waitingMember = await createUser(server);
    await reserveListing(seller, buyer, listing);
    await joinWaitlist(waitingMember, listing);

    await buyer.delete('/me');

    expect((await seller.get(`/listings/${listing.id}`)).body.reservedFor).toBe(waitingMember.id);
  });

  it('revokes the session', async () => {
    const member = await createUser(server);

    await member.delete('/me');

    expect((await member.get('/me')).status).toBe(401);
  });

  it("disconnects the member's socket", async () => {
    const member = await createUser(server);
    const pendingDisconnection = waitForEvent(await connectSocket(member), 'disconnect');

    await member.delete('/me');

    expect(await pendingDisconnection).toBe('io server disconnect');
  });

  it('lets the address register again', async () => {
    const member = await createUser(server, { email: EMAIL });

    await member.delete('/me');

    expect((await registerAgain()).status).toBe(201);
  });

  it('lets the phone number register again', async () => {
    const member = await createUser(server, { phone: PHONE });
    await member.delete('/me');
    await server.visitor.post('/auth/sms/request', { phone: PHONE });
    await server.runDueJobs();

    const response = await server.visitor.post('/auth/sms/verify', {
      phone: PHONE,
      code: getLastCode(server.smsGateway),
    });

    expect(response.body).toEqual({ registrationToken: expect.any(String) });
  });

  it('bans the address of a suspended account', async () => {
    const member = await createUser(server, { email: EMAIL });
    await suspendUser(member);

    await member.delete('/me');

    expect((await registerAgain()).body.error.code).toBe('contact_banned');
  });
});
