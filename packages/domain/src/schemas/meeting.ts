import { z } from 'zod';

import { MAX_MEETING_PLACE_LENGTH } from '../limits';
import { idSchema, singleLineTextSchema, timestampSchema } from './common';

export const meetingSchema = z
  .object({
    id: idSchema,
    conversationId: idSchema,
    proposerId: idSchema,
    at: timestampSchema,
    place: z.string(),
    status: z.enum(['proposed', 'accepted', 'declined', 'cancelled']),
  })
  .meta({ id: 'Meeting' });
export type Meeting = z.infer<typeof meetingSchema>;

export const meetingPlaceSchema = singleLineTextSchema
  .min(1, 'meeting_place_required')
  .max(MAX_MEETING_PLACE_LENGTH, 'meeting_place_too_long');

export const newMeetingSchema = z.object({
  conversationId: idSchema,
  at: z.iso
    .datetime({ offset: true })
    .transform(time => new Date(time).toISOString())
    .pipe(timestampSchema),
  place: meetingPlaceSchema,
});
export type NewMeeting = z.infer<typeof newMeetingSchema>;
