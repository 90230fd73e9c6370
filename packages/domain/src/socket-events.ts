import type { ErrorCode } from './errors';
import type { Meeting } from './schemas/meeting';
import type { Message } from './schemas/message';
import type { Notification } from './schemas/notification';

/** The payload of each event that the server emits. */
export interface ServerEventPayloads {
  'message:new': Message;
  'message:ack': { clientId: string; id: string; sequenceNumber: number };
  'message:error': { clientId: string | null; code: ErrorCode };
  read: { conversationId: string; userId: string; sequenceNumber: number };
  'meeting:update': Meeting;
  'offer:update': { offerId: string };
  'listing:update': { listingId: string };
  'notification:new': Notification;
}

export type ServerEventName = keyof ServerEventPayloads;
