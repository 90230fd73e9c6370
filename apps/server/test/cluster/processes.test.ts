import { spawnSync } from 'node:child_process';

import { describe, expect, it } from 'vitest';

import { createConversationWithMembers } from '../chat-factory';
import { createCashOffer } from '../deal-factory';
import { createListing } from '../listing-factory';
import { postPhoto } from '../media-factory';
import { connectSocket, waitForEvent } from '../socket-client';
import { createUser } from '../user-factory';
import { startCluster } from './cluster-fixture';
import { SERVER_ENTRY_PATH } from './server-process';

describe('one process', () => {
  it('names the missing variables in one line', () => {
    const { status, stderr } = spawnSync(process.execPath, [SERVER_ENTRY_PATH], {
      env: {},
      encoding: 'utf8',
    });

    expect(status).toBe(1);
    expect(stderr).toMatch(/^Invalid environment\. DATABASE_URL: not set; .*MEDIA_DIRECTORY: not set\n$/);
  });

  it('exits with code 0 on SIGTERM while a socket is open', async () => {
    const { servers } = await startCluster();
    await connectSocket(await createUser(servers[0]));

    expect(await servers[0].sendSignal('SIGTERM')).toBe(0);
  });

  it('counts requests on the metrics port', async () => {
    const { servers } = await startCluster();
    await servers[0].visitor.get('/health');

    const response = await servers[0].visitor.get(servers[0].metricsUrl);

    expect(response.body).toContain(
      'tebdila_http_request_duration_seconds_count{method="GET",route="/health",status="200"} 1',
    );
  });
});

describe('two processes', () => {
  it('both serve after migrating one empty database at the same moment', async () => {
    const { servers } = await startCluster();

    const responses = await Promise.all(
      servers.map(server => server.visitor.get('/listings?lat=36.75&lng=3.06')),
    );

    expect(responses.map(response => response.status)).toEqual([200, 200]);
  });

  it.each([
    ['a short message', 'مازال كاين؟'],
    ['a message that exceeds the NOTIFY size limit', '😀'.repeat(2000)],
  ])('deliver %s to a socket on the other process', async (_description, body) => {
    const { servers } = await startCluster();
    const { seller, buyer, conversationId } = await createConversationWithMembers(servers[0]);
    const receivedMessage = waitForEvent(
      await connectSocket({ ...seller, server: servers[1] }),
      'message:new',
    );

    (await connectSocket(buyer)).emit('message:send', {
      conversationId,
      clientId: 'first',
      type: 'text',
      body,
    });

    expect(await receivedMessage).toMatchObject({ body, sequenceNumber: 1 });
  });

  it('disconnect a socket whose session the other process revoked', async () => {
    const { servers } = await startCluster();
    const user = await createUser(servers[0]);
    const disconnectReason = waitForEvent(await connectSocket({ ...user, server: servers[1] }), 'disconnect');

    await user.post('/auth/logout');

    expect(await disconnectReason).toBe('io server disconnect');
  });

  it('share the limit of one code a minute', async () => {
    const { servers } = await startCluster();
    await servers[0].visitor.post('/auth/sms/request', { phone: '0551234567' });

    const response = await servers[1].visitor.post('/auth/sms/request', { phone: '0551234567' });

    expect(response.status).toBe(429);
  });

  it('serve a photo that the other process stored in S3', async () => {
    const { servers } = await startCluster();
    const upload = await postPhoto(await createUser(servers[0]));

    const response = await servers[1].visitor.get(new URL(upload.body.url).pathname);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.bytes.toString('hex', 0, 3)).toBe('ffd8ff');
  });

  it('apply each deadline once when 30 jobs compete for it', async () => {
    const { servers, pool } = await startCluster();
    const listing = await createListing(await createUser(servers[0]));
    for (let index = 0; index < 30; index += 1) {
      await createCashOffer(await createUser(servers[0]), listing);
    }

    await pool.query(`UPDATE offers SET expires_at = now() - interval '1 second'`);
    await pool.query(
      `SELECT graphile_worker.add_job('apply_deal_deadlines', json_build_object('listingId', listing_id::text)) FROM offers`,
    );

    const dueJobsQuery = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'apply_deal_deadlines' AND run_at < now() + interval '1 hour'`;
    await expect.poll(async () => (await pool.query(dueJobsQuery)).rowCount).toBe(0);
    const { rows } = await pool.query(
      `SELECT count(*)::int FROM messages WHERE payload->>'code' = 'offer_expired' GROUP BY conversation_id`,
    );
    expect(rows).toEqual(Array(30).fill({ count: 1 }));
  });
});
