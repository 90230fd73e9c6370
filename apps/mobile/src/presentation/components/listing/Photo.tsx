import { getRenditionPath, parsePhotoMetadata, type PhotoRendition } from '@tebdila/domain/photo-urls';
import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type ImageProps, type StyleProp, type ViewStyle } from 'react-native';

import { selectIsOffline } from '../../../data/connection/connection-slice';
import { useAppSelector } from '../../hooks/use-store';
import { useTheme } from '../../theme/theme';
import { Icon } from '../base/Icon';

interface PhotoProps extends Pick<ImageProps, 'blurRadius'> {
  /** The URL of an upload, the URI of a file on the phone, or null for an erased photo. */
  url: string | null;
  rendition: PhotoRendition | 'original';
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Returns the address that `Photo` loads, for prefetching. A file on the phone has no renditions. */
export function getPhotoUri(url: string, rendition: PhotoProps['rendition']): string {
  return rendition === 'original' || !parsePhotoMetadata(url) ? url : getRenditionPath(url, rendition);
}

/** Draws a photo over its placeholder colour. It is decorative: the control around it carries the name. */
export function Photo({ url, rendition, resizeMode = 'cover', blurRadius, style }: PhotoProps): ReactElement {
  const { colors } = useTheme();
  // A failed load is attempted again when the URL or the connection state changes.
  const attemptKey = `${String(useAppSelector(selectIsOffline))} ${url ?? ''}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) {
    setFailedAttemptKey(null);
  }

  if (url === null || failedAttemptKey === attemptKey) {
    return (
      <View aria-hidden style={[styles.frame, { backgroundColor: colors.field }, style]}>
        <Icon name="image-off" color="muted" />
      </View>
    );
  }

  const placeholderColor = parsePhotoMetadata(url)?.placeholderColor ?? colors.field;
  return (
    <View
      aria-hidden
      style={[styles.frame, resizeMode === 'cover' && { backgroundColor: placeholderColor }, style]}
    >
      <Image
        source={{ uri: getPhotoUri(url, rendition) }}
        resizeMode={resizeMode}
        blurRadius={blurRadius}
        onError={() => setFailedAttemptKey(attemptKey)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
