import { setImmediate } from 'node:timers/promises';

import { Server } from 'socket.io';
import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/server-fixture';
import { connectSocket } from '../../test/socket-client';
import { createUser } from '../../test/user-factory';
import { createClusterChannel } from './cluster-channel';
import { getUserRoom } from './event-publisher';

const server = await setUpServer();

describe('createClusterChannel', () => {
  it('delivers the events that are still queued when it closes', async () => {
    const user = await createUser(server);
    const receivedPayloads: number[] = [];
    (await connectSocket(user)).on('test:event', payload => receivedPayloads.push(payload));
    const channel = createClusterChannel(new Server(), server.pool, server.context.logger);
    for (const payload of [1, 2, 3]) {
      channel.sendCommand({ type: 'emit', rooms: [getUserRoom(user.id)], name: 'test:event', payload });
      await setImmediate();
    }

    await channel.close();

    await expect.poll(() => receivedPayloads, { timeout: 5000 }).toEqual([1, 2, 3]);
  });
});
