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

/** Converts a time with a UTC offset to UTC. Also reads the forms `2027-01-09 15:00:00Z` and `+0100`. */
const zonedTimeSchema = z
  .string()
  .describe('ISO 8601, with Z or a UTC offset')
  .overwrite(text => text.replace(' ', 'T').replace(/([+-]\d{2})(\d{2})$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true, error: 'Expected an ISO 8601 time with Z or a UTC offset' }))
  .transform(time => new Date(time).toISOString())
  .pipe(timestampSchema);

export const newMeetingSchema = z.object({
  conversationId: idSchema,
  at: zonedTimeSchema,
  place: meetingPlaceSchema,
});
export type NewMeeting = z.infer<typeof newMeetingSchema>;
