import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Notification } from '@tebdila/domain/schemas/notification';

import { isSessionClearingAction } from '../session/session-slice';

const MAX_RECEIVED_ID_COUNT = 100;

interface NotificationsState {
  /** The latest ids, because a notification can arrive by socket and again by push. */
  receivedIds: string[];
  banner: Notification | null;
  /** A system notification that the user tapped, kept until navigation is ready to open it. */
  tappedNotification: Notification | null;
}

const initialState: NotificationsState = { receivedIds: [], banner: null, tappedNotification: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    receiveNotification(
      state,
      { payload }: PayloadAction<{ notification: Notification; wasTapped: boolean }>,
    ) {
      const { notification, wasTapped } = payload;
      if (wasTapped) {
        state.tappedNotification = notification;
      } else if (!state.receivedIds.includes(notification.id)) {
        state.banner = notification;
      }
      state.receivedIds = [...state.receivedIds, notification.id].slice(-MAX_RECEIVED_ID_COUNT);
    },
    dismissNotification(state) {
      state.banner = null;
      state.tappedNotification = null;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isSessionClearingAction, () => initialState);
  },
  selectors: {
    selectBannerNotification: state => state.banner,
    selectTappedNotification: state => state.tappedNotification,
  },
});

export const { receiveNotification, dismissNotification } = notificationsSlice.actions;
export const { selectBannerNotification, selectTappedNotification } = notificationsSlice.selectors;
