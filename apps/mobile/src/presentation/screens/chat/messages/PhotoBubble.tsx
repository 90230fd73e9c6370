import { useNavigation } from '@react-navigation/native';
import { parsePhotoMetadata } from '@tebdila/domain/photo-urls';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { Photo } from '../../../components/listing/Photo';
import { RADII, SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { useBubbleStyle, type BubbleProps } from './bubble-styles';
import { MessageStatus } from './MessageStatus';

const PHOTO_WIDTH = 224;
const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 1.8;

function UploadProgress({ fraction }: { fraction: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.overlay}>
      <View role="progressbar" aria-label={t('chat.uploading')} aria-valuenow={percent} style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

export function PhotoBubble({ item, url, onLongPress }: BubbleProps & { url: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const bubbleStyle = useBubbleStyle(item);
  const { message, outboxMessage, deliveryStatus } = item;
  const size = outboxMessage?.content.type === 'photo' ? outboxMessage.content : parsePhotoMetadata(url);
  const aspectRatio = size ? clamp(size.width / size.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO) : 1;

  return (
    <Touchable
      aria-label={message.body ?? t('chat.photo')}
      accessibilityHint={t('chat.longPressHint')}
      onPress={() => navigation.navigate('PhotoViewer', { urls: [url], initialIndex: 0 })}
      onLongPress={onLongPress}
      style={[bubbleStyle, styles.frame]}
    >
      <View>
        <Photo url={url} rendition="card" style={{ aspectRatio }} />
        {outboxMessage && deliveryStatus === 'pending' && (
          <UploadProgress fraction={outboxMessage.uploadProgress} />
        )}
        <MessageStatus item={item} color="white" style={styles.status} />
      </View>
      {message.body !== null && <Text style={styles.caption}>{message.body}</Text>}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { width: PHOTO_WIDTH },
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center', backgroundColor: colors.scrim },
  track: { marginHorizontal: 48, borderRadius: RADII.round, backgroundColor: colors.glass },
  bar: { minWidth: 6, height: 6, borderRadius: RADII.round, backgroundColor: colors.white },
  status: {
    position: 'absolute',
    end: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.scrim,
  },
  caption: { padding: SPACING.md },
}));
