import type { Meeting } from '@tebdila/domain/schemas/meeting';

import type { MeetingRow } from './meeting-queries';

export function buildMeeting({ id, conversationId, proposerId, at, place, status }: MeetingRow): Meeting {
  return { id, conversationId, proposerId, at: at.toISOString(), place, status };
}
