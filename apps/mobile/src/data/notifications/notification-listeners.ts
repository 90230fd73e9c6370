import { isAnyOf } from '@reduxjs/toolkit';
import { pushDataCodec, type NotificationType } from '@tebdila/domain/schemas/notification';

import { baseApi } from '../api/base-api';
import { sendRequest } from '../api/http-client';
import { selectUserId } from '../session/session-slice';
import { createServerEventAction, markSocketConnected } from '../socket/socket-actions';
import { enterForeground, startApp, stopApp } from '../store/lifecycle-slice';
import type { StartListening } from '../store/store-types';
import { receiveNotification } from './notifications-slice';

type Tags = Parameters<typeof baseApi.util.invalidateTags>[0];

/** The cached data that a notification makes stale, and that no other socket event covers. */
const STALE_TAGS: Partial<Record<NotificationType, Tags>> = {
  verification_approved: ['Account', 'Verification', 'User', 'Listing'],
  verification_rejected: ['Account', 'Verification'],
  deal_completed: ['Account', 'User'],
  review_received: ['Account', 'User', 'Reviews'],
  listing_removed: ['OwnListings'],
  swap_match: ['SwapMatches'],
  saved_search: ['SavedSearches'],
  price_drop: ['Favourites'],
};

function registerPushListeners(startListening: StartListening): void {
  startListening({
    actionCreator: startApp,
    effect: async (_action, { dispatch, getState, extra, condition }) => {
      const unsubscribe = extra.services.push.onMessage(({ data, wasTapped }) => {
        const pushData = pushDataCodec.safeParse(data).data;
        // A system notification can outlive the session that received it.
        if (pushData?.userId === selectUserId(getState())) {
          dispatch(receiveNotification({ notification: pushData.notification, wasTapped }));
        }
      });
      await condition(stopApp.match);
      unsubscribe();
    },
  });

  // A connection proves a session and a reachable server. Repeating the request also covers a rotated token.
  startListening({
    actionCreator: markSocketConnected,
    effect: async (_action, { dispatch, extra }) => {
      const token = await extra.services.push.register();
      if (token !== null) {
        await dispatch(sendRequest({ method: 'PUT', url: '/me/push-token', data: { token } }));
      }
    },
  });
}

export function registerNotificationListeners(startListening: StartListening): void {
  startListening({
    actionCreator: createServerEventAction('notification:new'),
    effect: ({ payload: notification }, { dispatch }) => {
      dispatch(receiveNotification({ notification, wasTapped: false }));
    },
  });

  startListening({
    actionCreator: receiveNotification,
    effect: ({ payload }, { dispatch }) => {
      dispatch(
        baseApi.util.invalidateTags(['Notifications', ...(STALE_TAGS[payload.notification.type] ?? [])]),
      );
    },
  });

  // Reading a chat also marks its notifications as read on the server.
  startListening({
    actionCreator: createServerEventAction('read'),
    effect: ({ payload }, { dispatch, getState }) => {
      if (payload.userId === selectUserId(getState())) {
        dispatch(baseApi.util.invalidateTags(['Notifications']));
      }
    },
  });

  startListening({
    matcher: isAnyOf(markSocketConnected, enterForeground),
    effect: (_action, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(['Notifications']));
    },
  });

  registerPushListeners(startListening);
}
