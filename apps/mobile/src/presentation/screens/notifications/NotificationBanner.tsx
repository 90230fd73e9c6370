import { formatNotificationText } from '@tebdila/locales/notification-text';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  dismissNotification,
  receiveNotification,
  selectBannerNotification,
  selectTappedNotification,
} from '../../../data/notifications/notifications-slice';
import { IconButton } from '../../components/base/IconButton';
import { FadeInView } from '../../components/feedback/FadeInView';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { NotificationCard } from './NotificationCard';
import { useIsSubjectOpen, useOpenNotification } from './use-open-notification';

const BANNER_DURATION_MS = 6000;

/** Shows a notification that arrives while the app is open, and opens a system notification that the user tapped. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notification = useAppSelector(selectBannerNotification);
  const tappedNotification = useAppSelector(selectTappedNotification);
  const openNotification = useOpenNotification();
  const isSubjectOpen = useIsSubjectOpen();

  useEffect(() => {
    if (tappedNotification) {
      dispatch(dismissNotification());
      openNotification(tappedNotification);
    }
  }, [dispatch, openNotification, tappedNotification]);

  useEffect(() => {
    if (!notification) {
      return undefined;
    }
    if (isSubjectOpen(notification)) {
      dispatch(dismissNotification());
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(formatNotificationText(notification, language));
    const timer = setTimeout(() => dispatch(dismissNotification()), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isSubjectOpen, language, notification]);

  if (!notification || isSubjectOpen(notification)) {
    return null;
  }
  return (
    <FadeInView key={notification.id} style={[styles.banner, { top: insets.top }]}>
      <Column isFlexible>
        <NotificationCard
          notification={notification}
          onPress={() => dispatch(receiveNotification({ notification, wasTapped: true }))}
        />
      </Column>
      <IconButton
        icon="x"
        label={t('notifications.dismiss')}
        variant="plain"
        onPress={() => dispatch(dismissNotification())}
        style={styles.dismissButton}
      />
    </FadeInView>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
  dismissButton: { marginStart: -SPACING.md },
}));
