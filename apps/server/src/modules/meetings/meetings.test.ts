import { describe, expect, it } from 'vitest';

import { getSuccessBody } from '../../../test/api-client';
import { createConversationWithMembers, createMeeting } from '../../../test/chat-factory';
import { setUpServer } from '../../../test/server-fixture';
import { connectSocket, waitForEvent } from '../../../test/socket-client';
import { insertBlockRow, type TestUser } from '../../../test/user-factory';
import { meetingReminderHandler } from './meeting-reminders';

const server = await setUpServer();

/** The buyer proposes a meeting in 24 hours. */
async function createProposal() {
  const members = await createConversationWithMembers(server);
  const { id: meetingId } = await createMeeting(members.buyer, members.conversationId);
  return { ...members, meetingId, path: `/meetings/${meetingId}` };
}

async function createAcceptedMeeting() {
  const proposal = await createProposal();
  await proposal.seller.post(`${proposal.path}/accept`);
  return proposal;
}

async function countNotifications(user: TestUser, type: string) {
  const { items } = (await user.get('/notifications')).body;
  return items.filter((notification: { type: string }) => notification.type === type).length;
}

describe('POST /meetings', () => {
  const TERMS = { at: '2100-01-05T15:00:00+01:00', place: '  Grande   Poste ' };

  it('returns the normalised proposal', async () => {
    const { buyer, conversationId } = await createConversationWithMembers(server);

    const response = await buyer.post('/meetings', { ...TERMS, conversationId });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      proposerId: buyer.id,
      at: '2100-01-05T14:00:00.000Z',
      place: 'Grande Poste',
      status: 'proposed',
    });
  });

  it.each(['2100-01-05 14:00:00Z', '2100-01-05T15:00:00+0100'])('reads the time "%s"', async at => {
    const { buyer, conversationId } = await createConversationWithMembers(server);

    const meeting = await createMeeting(buyer, conversationId, { at });

    expect(meeting.at).toBe('2100-01-05T14:00:00.000Z');
  });

  it('adds a meeting card to the conversation', async () => {
    const { seller, conversationId, meetingId } = await createProposal();

    const response = await seller.get(`/conversations/${conversationId}/messages`);

    expect(response.body.items).toMatchObject([{ type: 'meeting', payload: { meetingId } }]);
  });

  it('notifies the other member', async () => {
    const { seller } = await createProposal();

    expect(await countNotifications(seller, 'meeting_proposed')).toBe(1);
  });

  it.each([
    ['proposed', createProposal],
    ['accepted', createAcceptedMeeting],
  ])('replaces a meeting that is %s', async (_status, createOpenMeeting) => {
    const { seller, conversationId, path } = await createOpenMeeting();

    await createMeeting(seller, conversationId);

    expect((await seller.get(path)).body.status).toBe('cancelled');
  });

  it.each([
    ['at', '2100-01-04T09:00:00Z'],
    ['at', '2100-01-05 15:00'],
    ['at', '9999-12-31T23:59:00-10:00'],
    ['place', '  '],
    ['place', 'a'.repeat(121)],
  ])('returns 400 for %s "%s"', async (field, value) => {
    const { buyer, conversationId } = await createConversationWithMembers(server);

    const response = await buyer.post('/meetings', { ...TERMS, conversationId, [field]: value });

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.error.fields)).toEqual([field]);
  });

  it('returns 429 for the 61st proposal in an hour', async () => {
    const { buyer, conversationId } = await createConversationWithMembers(server);
    await server.consumeQuota('meetings', buyer.id, 60);

    expect((await buyer.post('/meetings', { ...TERMS, conversationId })).status).toBe(429);
  });

  it('returns 403 in a read-only conversation', async () => {
    const { seller, buyer, conversationId } = await createConversationWithMembers(server);
    await insertBlockRow(seller, buyer);

    expect((await buyer.post('/meetings', { ...TERMS, conversationId })).status).toBe(403);
  });
});

describe.each([
  ['accept', 'accepted'],
  ['decline', 'declined'],
  ['cancel', 'cancelled'],
])('POST /meetings/:id/%s', (action, expectedStatus) => {
  it('emits meeting:update to the proposer', async () => {
    const { seller, buyer, meetingId, path } = await createProposal();
    const event = waitForEvent(await connectSocket(buyer), 'meeting:update');

    await seller.post(`${path}/${action}`);

    expect(await event).toMatchObject({ id: meetingId, status: expectedStatus });
  });

  it('notifies the proposer', async () => {
    const { seller, buyer, path } = await createProposal();

    await seller.post(`${path}/${action}`);

    expect(await countNotifications(buyer, `meeting_${expectedStatus}`)).toBe(1);
  });

  it('succeeds once when it is requested twice concurrently', async () => {
    const { seller, path } = await createProposal();

    const responses = await Promise.all([seller.post(`${path}/${action}`), seller.post(`${path}/${action}`)]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('returns 409 once the meeting time has passed', async () => {
    const { seller, path } = await createProposal();
    await server.advanceClock({ hours: 24 });

    expect((await seller.post(`${path}/${action}`)).status).toBe(409);
  });
});

describe('the proposer', () => {
  it.each(['accept', 'decline'])('cannot %s the meeting', async action => {
    const { buyer, path } = await createProposal();

    expect((await buyer.post(`${path}/${action}`)).status).toBe(403);
  });

  it('can cancel an accepted meeting', async () => {
    const { buyer, path } = await createAcceptedMeeting();

    expect((await buyer.post(`${path}/cancel`)).body.status).toBe('cancelled');
  });
});

describe('a proposal in a read-only conversation', () => {
  it.each([
    ['accept', 403],
    ['decline', 200],
  ])('answers %s with %i', async (action, expectedStatus) => {
    const { seller, buyer, path } = await createProposal();
    await insertBlockRow(buyer, seller);

    expect((await seller.post(`${path}/${action}`)).status).toBe(expectedStatus);
  });
});

describe('the meeting reminder', () => {
  it.each([
    [61, 0],
    [60, 1],
  ])('%i minutes before the meeting has reached each member %i times', async (minutes, expectedCount) => {
    const { seller, buyer } = await createAcceptedMeeting();
    await server.advanceClock({ hours: 24, minutes: -minutes });

    await server.runDueJobs();

    expect(await countNotifications(buyer, 'meeting_reminder')).toBe(expectedCount);
    expect(await countNotifications(seller, 'meeting_reminder')).toBe(expectedCount);
  });

  it('is not sent for a cancelled meeting', async () => {
    const { buyer, path } = await createAcceptedMeeting();
    await buyer.post(`${path}/cancel`);
    await server.advanceClock({ hours: 23 });

    await server.runDueJobs();

    expect(await countNotifications(buyer, 'meeting_reminder')).toBe(0);
  });

  it('is not sent for a meeting that is accepted within its last hour', async () => {
    const { seller, buyer, path } = await createProposal();
    await server.advanceClock({ hours: 23, minutes: 30 });
    await getSuccessBody(seller.post(`${path}/accept`));

    await server.runDueJobs();

    expect(await countNotifications(buyer, 'meeting_reminder')).toBe(0);
  });

  it('is sent once when its job runs twice', async () => {
    const { buyer, meetingId } = await createAcceptedMeeting();
    await meetingReminderHandler.runJob(server.context, { meetingId });

    await meetingReminderHandler.runJob(server.context, { meetingId });

    expect(await countNotifications(buyer, 'meeting_reminder')).toBe(1);
  });
});
