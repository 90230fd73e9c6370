import type { Notification } from '@tebdila/domain/schemas/notification';
import { formatNotificationParts, formatNotificationText } from '@tebdila/locales/notification-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Avatar } from '../../components/member/Avatar';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { NOTIFICATION_APPEARANCES } from './notification-appearances';

export const PICTURE_SIZE = 48;
const TYPE_ICON_SIZE = 24;

function NotificationPicture({ notification }: { notification: Notification }): ReactElement {
  const styles = useStyles();
  const appearance = NOTIFICATION_APPEARANCES[notification.type];
  if (!notification.actor) {
    return <IconCircle {...appearance} size={PICTURE_SIZE} />;
  }
  return (
    <View>
      <Avatar member={notification.actor} size={PICTURE_SIZE} />
      <View style={styles.typeIcon}>
        <IconCircle {...appearance} size={TYPE_ICON_SIZE} />
      </View>
    </View>
  );
}

interface NotificationCardProps {
  notification: Notification;
  caption?: string;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A notification, in the list and in the banner. */
export function NotificationCard({
  notification,
  caption,
  isHighlighted = false,
  onPress,
}: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const { language, joinParts } = useFormatters();
  const styles = useStyles();
  const text = formatNotificationText(notification, language);

  return (
    <Touchable
      aria-label={joinParts(isHighlighted && t('notifications.unread'), text, caption)}
      onPress={() => onPress()}
      style={[styles.card, isHighlighted && styles.highlighted]}
    >
      <NotificationPicture notification={notification} />
      <Column isFlexible>
        <Text variant="small">
          {formatNotificationParts(notification, language).map((part, index) => (
            <Text key={index} variant="small" weight={part.isEmphasized ? 'bold' : 'regular'}>
              {part.text}
            </Text>
          ))}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={isHighlighted ? 'primary' : 'muted'}>
            {caption}
          </Text>
        )}
      </Column>
      {notification.listing && <Thumbnail url={notification.listing.photo} size={PICTURE_SIZE} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  highlighted: { backgroundColor: colors.tint },
  typeIcon: {
    position: 'absolute',
    bottom: -6,
    end: -6,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.card,
  },
}));
