import type { Meeting } from './schemas/meeting';

export const MEETING_ACTIONS = ['accept', 'decline', 'cancel'] as const;
export type MeetingAction = (typeof MEETING_ACTIONS)[number];

/** Returns no action for a meeting that is declined, cancelled or in the past. */
export function getAllowedMeetingActions(
  meeting: Meeting,
  { userId, nowMs }: { userId: string; nowMs: number },
): readonly MeetingAction[] {
  if (meeting.status === 'declined' || meeting.status === 'cancelled' || Date.parse(meeting.at) <= nowMs) {
    return [];
  }
  const canAnswer = meeting.status === 'proposed' && meeting.proposerId !== userId;
  return canAnswer ? MEETING_ACTIONS : ['cancel'];
}
