import { z } from 'zod';

import type { ErrorCode } from './errors';
import { idSchema } from './schemas/common';
import type { Meeting } from './schemas/meeting';
import { sequenceNumberSchema, type Message } from './schemas/message';
import type { Notification } from './schemas/notification';

/** The payload of a client's `join` event. */
export const joinEventSchema = z.object({ conversationId: idSchema });

/** The payload of a client's `read` event. */
export const readMarkerSchema = z.object({ conversationId: idSchema, sequenceNumber: sequenceNumberSchema });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export interface MessageAcknowledgement {
  clientId: string;
  id: string;
  sequenceNumber: number;
}

/** The payload of each event that the server emits. */
export interface ServerEventPayloads {
  'message:new': Message;
  'message:ack': MessageAcknowledgement;
  /** `clientId` is null for a refused `join` or `read`, and for a `message:send` without a valid `clientId`. */
  'message:error': { clientId: string | null; code: ErrorCode };
  /** `unreadCount` is the number of messages that `userId` has still not read. */
  read: ReadMarker & { userId: string; unreadCount: number };
  'meeting:update': Meeting;
  'offer:update': { offerId: string };
  'listing:update': { listingId: string };
  'notification:new': Notification;
}

export type ServerEventName = keyof ServerEventPayloads;
