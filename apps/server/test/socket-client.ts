import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Resolves with a connected socket, which closes with the test. Rejects with the `connect_error`. */
export function connectSocket(user: { token: string; server: { url: string } }) {
  const socket = io(user.server.url, {
    auth: { token: user.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  return new Promise<Socket>((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Call it before the action that causes the event, and await it afterwards. */
export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}
