import { describe, expect, it } from 'vitest';

import { createConversationWithMembers, sendTextMessage } from '../chat-factory';
import { createListing } from '../listing-factory';
import { postPhoto } from '../media-factory';
import { connectSocket, waitForEvent } from '../socket-client';
import { createUser } from '../user-factory';
import { startCluster } from './cluster-fixture';
import { countStoredMessages, MESSAGE_COUNT, sendMessageLoad } from './load';

const FAULT_MODES = ['down', 'hanging'];
const EVERY_MESSAGE_IN_ORDER = { totalCount: MESSAGE_COUNT, inOrderCount: MESSAGE_COUNT };

async function waitUntilJobFails(pool) {
  const failedJobsQuery = 'SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL';
  await expect.poll(async () => (await pool.query(failedJobsQuery)).rowCount).toBe(1);
}

describe('a killed process', () => {
  it('leaves each of 2,000 messages stored once in order', async () => {
    const { servers, pool } = await startCluster();

    await sendMessageLoad(servers, () => servers[0].sendSignal('SIGKILL'));

    expect(await countStoredMessages(pool)).toEqual(EVERY_MESSAGE_IN_ORDER);
  });
});

describe('cut database connections', () => {
  it('leave each of 2,000 messages stored once in order', async () => {
    const { servers, pool, proxies } = await startCluster();

    await sendMessageLoad(servers, proxies.database.cutConnections);

    expect(await countStoredMessages(pool)).toEqual(EVERY_MESSAGE_IN_ORDER);
    expect(servers.map(server => server.isRunning())).toEqual([true, true]);
  });

  it('leave each retried offer stored once with its chat card', async () => {
    const { servers, pool, proxies } = await startCluster();
    const { id: listingId } = await createListing(await createUser(servers[0]));
    const buyers = await Promise.all(
      Array.from({ length: 60 }, (_, index) => createUser(servers[index % 2])),
    );
    const statuses: number[] = [];

    async function sendOffer(buyer) {
      const { status } = await buyer.post('/offers', { listingId, type: 'cash', amountDzd: 40_000 });
      if (statuses.push(status) === 10) {
        proxies.database.cutConnections();
      }
      return status;
    }
    await Promise.all(buyers.map(buyer => expect.poll(() => sendOffer(buyer)).not.toBe(503)));

    const { rows } = await pool.query(
      'SELECT count(*)::int FROM offers JOIN messages USING (conversation_id) GROUP BY buyer_id',
    );
    expect(statuses).toContain(503);
    expect(rows).toEqual(Array(60).fill({ count: 1 }));
  });

  it('do not stop the job runner', async () => {
    const { servers, proxies, smsGateway } = await startCluster();
    proxies.database.cutConnections();
    await expect.poll(async () => (await servers[0].visitor.get('/health')).status).toBe(200);

    await servers[0].visitor.post('/auth/sms/request', { phone: '0551234567' });

    await expect.poll(() => smsGateway.recipients).toEqual(['+213551234567']);
  });

  it('close a socket that missed an event, so that its client catches up', async () => {
    const { servers, pool } = await startCluster();
    const { seller, buyer, conversationId } = await createConversationWithMembers(servers[0]);
    const sellerSocket = await connectSocket({ ...seller, server: servers[1] });
    await Promise.all([
      waitForEvent(sellerSocket, 'message:new'),
      sendTextMessage(buyer, conversationId, 'Delivered'),
    ]);
    const disconnectReason = waitForEvent(sellerSocket, 'disconnect');

    await pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN "socket.io%'`,
    );
    await sendTextMessage(buyer, conversationId, 'Missed');

    expect(await disconnectReason).toBe('transport close');
  });
});

describe.each(FAULT_MODES)('a database that is %s', mode => {
  it('makes a request fail with 503', async () => {
    const { servers, proxies } = await startCluster();
    const user = await createUser(servers[0]);
    proxies.database.setMode(mode);

    const response = await user.get('/me');

    expect(response.status).toBe(503);
  });

  it('serves again after it returns', async () => {
    const { servers, proxies } = await startCluster();
    proxies.database.setMode(mode);
    await servers[0].visitor.get('/health');

    proxies.database.setMode('up');

    await expect.poll(async () => (await servers[0].visitor.get('/health')).status).toBe(200);
  });
});

describe.each(FAULT_MODES)('storage that is %s', mode => {
  it('makes an upload fail with 503', async () => {
    const { servers, proxies } = await startCluster();
    proxies.storage.setMode(mode);

    const response = await postPhoto(await createUser(servers[0]));

    expect(response.status).toBe(503);
  });

  it('accepts uploads after it returns', async () => {
    const { servers, proxies } = await startCluster();
    const user = await createUser(servers[0]);
    proxies.storage.setMode(mode);
    await postPhoto(user);
    proxies.storage.setMode('up');

    const response = await postPhoto(user);

    expect(response.status).toBe(201);
  });
});

describe.each(FAULT_MODES)('a gateway that is %s', mode => {
  it('receives the SMS once after it returns', async () => {
    const { servers, pool, proxies, smsGateway } = await startCluster();
    proxies.sms.setMode(mode);
    await servers[0].visitor.post('/auth/sms/request', { phone: '0551234567' });
    await waitUntilJobFails(pool);

    proxies.sms.setMode('up');

    await expect.poll(() => smsGateway.recipients).toEqual(['+213551234567']);
  });

  it('receives the mail once after it returns', async () => {
    const { servers, pool, proxies, smtpServer } = await startCluster();
    proxies.smtp.setMode(mode);
    const user = await createUser(servers[0], { email: 'sara@example.com' });
    await user.post('/auth/email/request');
    await waitUntilJobFails(pool);

    proxies.smtp.setMode('up');

    await expect.poll(() => smtpServer.recipients).toEqual(['sara@example.com']);
  });
});
