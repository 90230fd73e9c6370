import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { DraftPhoto } from '../../../data/drafts/draft-values';
import type { ListRowProps } from '../../components/layout/ListRow';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { PHOTO_COLUMN_COUNT, PHOTO_GAP, type PhotoDrag } from './photo-grid-layout';
import { PhotoTile } from './PhotoTile';
import { usePhotoUris } from './use-photo-uris';

interface PhotoGridProps {
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
}

/** A photo moves by a long press and a drag, or through the menu that a tap opens. */
export function PhotoGrid({ photos, onChange }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const uris = usePhotoUris(photos);
  const drag = useSharedValue<PhotoDrag | null>(null);
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const cellSize = (width - 2 * SCREEN_MARGIN + PHOTO_GAP) / PHOTO_COLUMN_COUNT;
  const rowCount = Math.ceil(photos.length / PHOTO_COLUMN_COUNT);

  function movePhoto(sourceIndex: number, targetIndex: number): void {
    const reorderedPhotos = [...photos];
    const movedPhotos = reorderedPhotos.splice(sourceIndex, 1);
    reorderedPhotos.splice(targetIndex, 0, ...movedPhotos);
    onChange(reorderedPhotos);
    drag.set(null);
  }

  function buildMenuItems(index: number): ListRowProps[] {
    const items: ListRowProps[] = [];
    if (index > 0) {
      items.push(
        { icon: 'star', label: t('listingForm.makeCover'), onPress: () => movePhoto(index, 0) },
        {
          icon: 'arrow-left',
          label: t('listingForm.moveEarlier'),
          onPress: () => movePhoto(index, index - 1),
        },
      );
    }
    if (index < photos.length - 1) {
      items.push({
        icon: 'arrow-right',
        label: t('listingForm.moveLater'),
        onPress: () => movePhoto(index, index + 1),
      });
    }
    items.push({
      icon: 'maximize-2',
      label: t('photos.openFullScreen'),
      onPress: () => navigation.navigate('PhotoViewer', { urls: uris, initialIndex: index }),
    });
    return items;
  }

  return (
    <View style={[styles.grid, { height: rowCount * cellSize - PHOTO_GAP }]}>
      {uris.map((uri, index) => (
        <PhotoTile
          key={uri}
          uri={uri}
          index={index}
          photoCount={photos.length}
          cellSize={cellSize}
          drag={drag}
          onPress={() => setMenuIndex(index)}
          onDrop={targetIndex => movePhoto(index, targetIndex)}
          onRemove={() => onChange(photos.filter((_photo, photoIndex) => photoIndex !== index))}
        />
      ))}
      {menuIndex !== null && (
        <MenuSheet
          title={t('photos.position', { position: menuIndex + 1, total: photos.length })}
          headerStart={<Thumbnail url={uris[menuIndex]} />}
          items={buildMenuItems(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </View>
  );
}

// A dragged tile passes over the fields that follow the grid.
const styles = StyleSheet.create({ grid: { zIndex: 1 } });
