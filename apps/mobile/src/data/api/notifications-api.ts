import type { Page } from '@tebdila/domain/schemas/common';
import type {
  Notification,
  NotificationSelection,
  UnreadNotificationCount,
} from '@tebdila/domain/schemas/notification';

import { baseApi, CURSOR_PAGINATION, type Cursor } from './base-api';

const notificationsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<Page<Notification>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: ['Notifications'],
    }),
    getUnreadNotificationCount: build.query<UnreadNotificationCount, void>({
      query: () => ({ url: '/notifications/unread-count' }),
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation<UnreadNotificationCount, NotificationSelection>({
      query: data => ({ method: 'POST', url: '/notifications/read', data }),
      invalidatesTags: (_result, error) => (error ? [] : ['Notifications']),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadNotificationCountQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
