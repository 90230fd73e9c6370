import { randomUUID } from 'node:crypto';

import type { Page } from '@tebdila/domain/schemas/common';
import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { Session } from '@tebdila/domain/schemas/user';
import { io } from 'socket.io-client';

import { TEST_PASSWORD, type DemoMember } from './demo-members';
import { renderDemoPicture, type DemoPicture } from './demo-pictures';

/** A member who acts through the public API, as the app does. */
export class DemoClient {
  userId = '';
  private token = '';

  constructor(
    private readonly apiUrl: string,
    readonly member: DemoMember,
  ) {}

  async sendRequest<Result = { id: string }>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  async registerAccount(): Promise<void> {
    const { email, displayName, wilaya } = this.member;
    const session = await this.sendRequest<Session>('POST', '/auth/register', {
      email,
      displayName,
      wilaya,
      password: TEST_PASSWORD,
      language: 'fr',
    });
    this.token = session.token;
    this.userId = session.user.id;
  }

  async uploadPicture(picture: DemoPicture, path = '/media'): Promise<string> {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(await renderDemoPicture(picture))]), 'picture.jpg');
    return (await this.sendRequest<{ url: string }>('POST', path, body)).url;
  }

  sendText(conversationId: string, body: string): Promise<void> {
    return this.sendEvent(
      'message:send',
      { conversationId, clientId: randomUUID(), type: 'text', body },
      'message:ack',
    );
  }

  async markEverythingRead(): Promise<void> {
    const { items } = await this.sendRequest<Page<Conversation>>('GET', '/conversations');
    for (const { id, lastMessage } of items) {
      await this.sendEvent(
        'read',
        { conversationId: id, sequenceNumber: lastMessage?.sequenceNumber },
        'read',
      );
    }
    await this.sendRequest('POST', '/notifications/read');
  }

  private async sendEvent(eventName: string, payload: object, responseEventName: string): Promise<void> {
    const socket = io(this.apiUrl, {
      auth: { token: this.token },
      transports: ['websocket'],
      forceNew: true,
    });
    socket.emit(eventName, payload);
    await new Promise((resolve, reject) =>
      socket.on(responseEventName, resolve).on('message:error', reject).on('connect_error', reject),
    );
    socket.close();
  }
}
