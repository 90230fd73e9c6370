import { once } from 'node:events';
import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createHttpPushGateway, createHttpSmsGateway } from './http-gateways';

const SMS = { to: '+213551234567', text: 'الكود تاعك 123456' };

async function startGatewayServer(status, responseHeaders = {}) {
  const requests = [];
  const httpServer = createServer(async (request, response) => {
    requests.push({ method: request.method, headers: request.headers, body: await readJson(request) });
    response.writeHead(status, responseHeaders).end(`Response about ${SMS.to}`);
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void httpServer.close());
  return { requests, url: `http://127.0.0.1:${httpServer.address().port}/send`, token: 'secret' };
}

describe('createHttpSmsGateway', () => {
  it('posts JSON with the bearer token', async () => {
    const gateway = await startGatewayServer(202);

    await createHttpSmsGateway(gateway).sendSms(SMS);

    const headers = { authorization: 'Bearer secret', 'content-type': 'application/json' };
    expect(gateway.requests).toMatchObject([{ method: 'POST', headers, body: SMS }]);
  });

  it.each([401, 503])('rejects status %i without quoting the response', async status => {
    const gateway = await startGatewayServer(status);

    await expect(createHttpSmsGateway(gateway).sendSms(SMS)).rejects.toThrow(
      new Error(`Gateway ${new URL(gateway.url).host} returned status ${status}, expected 2xx`),
    );
  });

  it('does not follow a redirect', async () => {
    const gateway = await startGatewayServer(307, { location: '/elsewhere' });

    await expect(createHttpSmsGateway(gateway).sendSms(SMS)).rejects.toThrow('fetch failed');

    expect(gateway.requests).toHaveLength(1);
  });
});

describe('createHttpPushGateway', () => {
  it('posts the push with the bearer token', async () => {
    const gateway = await startGatewayServer(200);
    const push = { token: 'device-1', title: 'Tebdila', body: 'New offer', data: { userId: '1' } };

    await createHttpPushGateway(gateway).sendPush(push);

    expect(gateway.requests).toMatchObject([{ headers: { authorization: 'Bearer secret' }, body: push }]);
  });
});
