import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUnreadNotificationCountQuery } from '../../../data/api/notifications-api';
import { selectIsSignedIn } from '../../../data/session/session-slice';
import { IconButton } from '../../components/base/IconButton';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useAppSelector } from '../../hooks/use-store';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { currentData } = useGetUnreadNotificationCountQuery(undefined, { skip: !isSignedIn });

  return (
    <IconButton
      icon="bell"
      label={t('notifications.title')}
      badgeCount={currentData?.unreadCount}
      onPress={() => requireSignIn('notifications', () => navigation.navigate('Notifications'))}
    />
  );
}
