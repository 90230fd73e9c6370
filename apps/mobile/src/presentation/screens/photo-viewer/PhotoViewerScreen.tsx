import { parsePhotoMetadata } from '@tebdila/domain/photo-urls';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/base/IconButton';
import { Tag } from '../../components/base/Tag';
import { Touchable } from '../../components/base/Touchable';
import { Screen } from '../../components/layout/Screen';
import { Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useSafeBottom } from '../../hooks/use-bottom-inset';
import type { ScreenProps } from '../../navigation/route-types';
import { RADII, SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { ThemeContext, THEMES } from '../../theme/theme';
import { PhotoPager } from './PhotoPager';
import { ProgressivePhoto } from './ProgressivePhoto';
import { usePhotoZoom } from './use-photo-zoom';

const THUMBNAIL_BORDER_WIDTH = 2;
/** Eight thumbnails of this size fit a window that is 360 points wide. */
const THUMBNAIL_SIZE = SIZES.touchTarget - 2 * THUMBNAIL_BORDER_WIDTH;

/** Only the current photo loads its original. */
function renderFullPhoto(url: string, isCurrent: boolean): ReactElement {
  return (
    <ProgressivePhoto
      url={url}
      previewRendition="card"
      rendition={isCurrent ? 'original' : 'card'}
      resizeMode="contain"
    />
  );
}

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { urls, initialIndex } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const safeBottom = useSafeBottom();
  const [index, setIndex] = useState(initialIndex);
  const { gesture, animatedStyle, isZoomed, zoomIn, zoomOut } = usePhotoZoom(
    parsePhotoMetadata(urls[index] ?? ''),
  );
  const total = urls.length;

  function selectPhoto(photoIndex: number): void {
    zoomOut();
    setIndex(photoIndex);
  }

  return (
    <ThemeContext value={THEMES.media}>
      <Screen isUnderStatusBar>
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport}>
            <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
              <PhotoPager
                urls={urls}
                index={index}
                onIndexChange={selectPhoto}
                renderPhoto={renderFullPhoto}
                isDisabled={isZoomed}
              />
            </Animated.View>
          </View>
        </GestureDetector>

        <Row style={[styles.toolbar, { top: insets.top + SPACING.sm }]}>
          <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
          {total > 1 && <Tag tone="scrim" label={t('photos.counter', { position: index + 1, total })} />}
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={isZoomed ? zoomOut : zoomIn}
          />
        </Row>

        {total > 1 && (
          <Row role="tablist" style={[styles.thumbnails, { bottom: safeBottom }]}>
            {urls.map((url, photoIndex) => (
              <Touchable
                key={photoIndex}
                role="tab"
                aria-label={t('photos.position', { position: photoIndex + 1, total })}
                aria-selected={photoIndex === index}
                onPress={() => selectPhoto(photoIndex)}
                style={[styles.thumbnail, photoIndex === index && styles.selectedThumbnail]}
              >
                <Thumbnail url={url} size={THUMBNAIL_SIZE} />
              </Touchable>
            ))}
          </Row>
        )}
      </Screen>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  toolbar: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    justifyContent: 'space-between',
  },
  thumbnails: { position: 'absolute', alignSelf: 'center' },
  thumbnail: {
    borderRadius: RADII.field,
    borderWidth: THUMBNAIL_BORDER_WIDTH,
    borderColor: THEMES.media.colors.transparent,
  },
  selectedThumbnail: { borderColor: THEMES.media.colors.white },
});
