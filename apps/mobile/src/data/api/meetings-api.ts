import type { MeetingAction } from '@tebdila/domain/meeting-rules';
import type { Meeting, NewMeeting } from '@tebdila/domain/schemas/meeting';

import { baseApi } from './base-api';
import { getThreadTag } from './messages-api';

export const meetingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMeeting: build.query<Meeting, string>({
      query: meetingId => ({ url: `/meetings/${meetingId}` }),
      providesTags: (_result, _error, id) => [{ type: 'Meeting', id }],
    }),
    proposeMeeting: build.mutation<Meeting, NewMeeting>({
      query: meeting => ({ method: 'POST', url: '/meetings', data: meeting }),
      invalidatesTags: (_result, _error, { conversationId }) => [getThreadTag(conversationId)],
    }),
    applyMeetingAction: build.mutation<Meeting, { meetingId: string; action: MeetingAction }>({
      query: ({ meetingId, action }) => ({ method: 'POST', url: `/meetings/${meetingId}/${action}` }),
      invalidatesTags: (_result, _error, { meetingId }) => [{ type: 'Meeting', id: meetingId }],
    }),
  }),
});

export const { useGetMeetingQuery, useProposeMeetingMutation, useApplyMeetingActionMutation } = meetingsApi;
