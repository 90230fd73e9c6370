import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components/base/Tag';
import { Touchable } from '../../components/base/Touchable';
import { SCREEN_MARGIN, SIZES } from '../../theme/metrics';
import { PhotoPager } from '../photo-viewer/PhotoPager';
import { ProgressivePhoto } from '../photo-viewer/ProgressivePhoto';
import { CARD_OVERLAP } from './detail-layout';

export function DetailPhotos({ urls, height }: { urls: string[]; height: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const total = urls.length;
  // An edit can remove the photo that was showing.
  const index = Math.min(selectedIndex, total - 1);

  function renderCardPhoto(url: string): ReactElement {
    const previewRendition = url === urls[0] ? 'thumbnail' : 'card';
    return (
      <ProgressivePhoto url={url} previewRendition={previewRendition} rendition="card" resizeMode="cover" />
    );
  }

  function openViewer(): void {
    navigation.navigate('PhotoViewer', { urls, initialIndex: index });
  }

  return (
    <View style={{ height }}>
      <PhotoPager
        urls={urls}
        index={index}
        onIndexChange={setSelectedIndex}
        renderPhoto={renderCardPhoto}
        onPress={openViewer}
      />
      <Touchable aria-label={t('photos.openFullScreen')} onPress={openViewer} style={styles.counter}>
        <Tag
          tone="scrim"
          icon="maximize-2"
          label={total > 1 ? t('photos.counter', { position: index + 1, total }) : t('photos.zoomIn')}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: CARD_OVERLAP,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
});
