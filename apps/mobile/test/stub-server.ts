import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { Server as SocketServer } from 'socket.io';

/** A handler's return value that sets the status, the body text and the headers. */
export class RawResponse {
  constructor(
    readonly status: number,
    readonly bodyText: string,
    readonly headers: object = {},
  ) {}
}

/** A handler's return value for an error of the API. */
export class StubError extends RawResponse {
  constructor(status: number, code: string, { fields, headers }: { fields?: object; headers?: object } = {}) {
    super(status, JSON.stringify({ error: { code, message: 'Stub error', fields } }), headers);
  }
}

/** A handler's return value that closes the connection without a response. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

function writeResponse(response, result) {
  if (result === NO_RESPONSE) {
    response.destroy();
    return;
  }
  const { status, bodyText, headers } =
    result instanceof RawResponse ? result : new RawResponse(200, JSON.stringify(result ?? {}));
  response
    .writeHead(status, { 'content-type': 'application/json', connection: 'close', ...headers })
    .end(bodyText);
}

/**
 * Starts an HTTP and Socket.IO server on loopback before each test of the calling file. A route without a
 * handler answers 404.
 */
export function setUpStubServer() {
  let httpServer;
  let defaultResult;
  const handlers = new Map();
  const requests = [];

  const server = {
    url: '',
    sockets: undefined,
    /** `route` is a method and a path, such as `GET /favourites`. `result` is a body, or a function of the request. */
    stubRoute: (route: string, result) => void handlers.set(route, result),
    getRequests: (route: string) => requests.filter(request => request.route === route),
    /** Simulates a lost connection: no request gets a response, and no socket handshake completes. */
    dropAllRequests() {
      handlers.clear();
      defaultResult = NO_RESPONSE;
      server.sockets.use(() => undefined);
    },
  };

  async function handleRequest(incomingRequest, response) {
    const { method, headers } = incomingRequest;
    const url = new URL(incomingRequest.url, server.url);
    const bodyText = await readText(incomingRequest);
    const body = headers['content-type']?.includes('json') ? JSON.parse(bodyText) : bodyText;
    const request = {
      route: `${method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers,
      body,
    };
    requests.push(request);

    const result = handlers.get(request.route) ?? defaultResult;
    writeResponse(response, typeof result === 'function' ? await result(request) : result);
  }

  beforeEach(async () => {
    handlers.clear();
    defaultResult = new StubError(404, 'not_found');
    requests.length = 0;
    httpServer = createServer((request, response) =>
      handleRequest(request, response).catch(error => response.destroy(error)),
    );
    server.sockets = new SocketServer(httpServer);
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
  });

  afterEach(async () => {
    httpServer.closeAllConnections();
    await server.sockets.close();
  });

  return server;
}
