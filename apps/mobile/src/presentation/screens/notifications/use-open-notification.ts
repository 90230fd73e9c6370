import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import type { Notification } from '@tebdila/domain/schemas/notification';
import { use, useCallback } from 'react';

import { useMarkNotificationsReadMutation } from '../../../data/api/notifications-api';
import { selectUserId } from '../../../data/session/session-slice';
import { useAppSelector } from '../../hooks/use-store';
import type { RootStackParamList } from '../../navigation/route-types';

/** A push, because navigating to the type of screen that is already open would replace its parameters. */
function createPushAction<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

function createOpenAction(
  { type, conversationId, savedSearchId, listing }: Notification,
  userId: string,
): NavigationAction {
  if (type === 'verification_approved' || type === 'verification_rejected') {
    return createPushAction('VerifyIdentity', undefined);
  }
  if (type === 'review_received') {
    return createPushAction('MemberProfile', { userId, tab: 'reviews' });
  }
  if (type === 'listing_removed') {
    return createPushAction('Legal', { page: 'terms' });
  }
  if (savedSearchId !== null) {
    return createPushAction('Search', { savedSearchId });
  }
  if (conversationId !== null) {
    return createPushAction('Chat', { conversationId });
  }
  return listing
    ? createPushAction('ListingDetail', { listingId: listing.id })
    : createPushAction('Notifications', undefined);
}

/** Returns a function that tells whether the screen in front already shows what a notification reports. */
export function useIsSubjectOpen(): (notification: Notification) => boolean {
  const container = use(NavigationContainerRefContext);
  return useCallback(
    ({ type, conversationId }) => {
      const { name, params = {} } = container?.getCurrentRoute() ?? {};
      if (name === 'VerifyIdentity') {
        return type === 'verification_approved' || type === 'verification_rejected';
      }
      const isChatOpen =
        name === 'Chat' && 'conversationId' in params && params.conversationId === conversationId;
      // A review belongs to a conversation, but only the profile shows it.
      return isChatOpen && type !== 'review_received';
    },
    [container],
  );
}

/** Returns a function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigation = useNavigation();
  const userId = useAppSelector(selectUserId);
  const isSubjectOpen = useIsSubjectOpen();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  return useCallback(
    notification => {
      if (!notification.isRead) {
        void markNotificationsRead({ ids: [notification.id] });
      }
      if (userId !== null && !isSubjectOpen(notification)) {
        navigation.dispatch(createOpenAction(notification, userId));
      }
    },
    [isSubjectOpen, markNotificationsRead, navigation, userId],
  );
}
