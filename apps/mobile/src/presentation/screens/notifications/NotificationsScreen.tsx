import type { Notification } from '@tebdila/domain/schemas/notification';
import { calculateDayOffset, formatClockTime, formatDay, formatTimeAgo } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  useGetUnreadNotificationCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../../data/api/notifications-api';
import { IconButton } from '../../components/base/IconButton';
import { Text } from '../../components/base/Text';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useToast } from '../../hooks/use-toast';
import type { ScreenProps } from '../../navigation/route-types';
import { SPACING } from '../../theme/metrics';
import { NotificationCard } from './NotificationCard';
import { NotificationsSkeleton } from './NotificationsSkeleton';
import { useOpenNotification } from './use-open-notification';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { showError } = useToast();
  const now = useNow();
  const query = useListNotificationsInfiniteQuery();
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const [markNotificationsRead, { isLoading: isMarking }] = useMarkNotificationsReadMutation();
  const openNotification = useOpenNotification();

  function renderNotification(notification: Notification, previous: Notification | undefined): ReactElement {
    const { createdAt } = notification;
    const isFirstOfDay = !previous || calculateDayOffset(createdAt, previous.createdAt) !== 0;
    const isToday = calculateDayOffset(createdAt, now) === 0;
    return (
      <>
        {isFirstOfDay && (
          <Text role="heading" variant="label" style={styles.dayHeading}>
            {formatDay(createdAt, now, language)}
          </Text>
        )}
        <NotificationCard
          notification={notification}
          caption={isToday ? formatTimeAgo(createdAt, now, language) : formatClockTime(createdAt)}
          isHighlighted={!notification.isRead}
          onPress={() => openNotification(notification)}
        />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('notifications.title')}
        endAction={
          unreadCount > 0 && (
            <IconButton
              icon="check-check"
              label={t('notifications.markAllRead')}
              isDisabled={isMarking}
              onPress={() => markNotificationsRead({}).unwrap().catch(showError)}
            />
          )
        }
      />
      <OfflineBanner />
      <PagedList
        query={query}
        gap={SPACING.xs}
        skeleton={<NotificationsSkeleton />}
        renderItem={renderNotification}
        emptyState={
          <EmptyState
            icon="bell"
            ringIcons={['tag', 'message-circle']}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('common.browseListings'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
