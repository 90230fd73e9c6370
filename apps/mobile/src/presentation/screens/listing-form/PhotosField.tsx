import { LISTING_PHOTO_LONG_EDGE_PX, MAX_LISTING_PHOTOS } from '@tebdila/domain/limits';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { DraftPhoto } from '../../../data/drafts/draft-values';
import { acquirePhotos } from '../../../data/photos/photo-thunks';
import { persistSlice } from '../../../data/store/persistence';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { FieldGroup } from '../../components/forms/FieldGroup';
import { Column, Row } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { useAppDispatch } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { PhotoGrid } from './PhotoGrid';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'images' },
] as const;
type PhotoSource = (typeof SOURCES)[number]['source'];

interface PhotosFieldProps {
  photos: DraftPhoto[];
  error: string | undefined;
  onChange: (photos: DraftPhoto[]) => void;
  /** Separate from `onChange`, because `photos` can change while a new photo is being resized. */
  onAdd: (photo: DraftPhoto) => void;
  onBusyChange: (isBusy: boolean) => void;
}

export function PhotosField({
  photos,
  error,
  onChange,
  onAdd,
  onBusyChange,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { permissions, crashReporter } = useServices();
  const { showToast } = useToast();
  const [busySource, setBusySource] = useState<PhotoSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const maxCount = MAX_LISTING_PHOTOS - photos.length;
  const hasPhotos = photos.length > 0;

  async function addPhotos(source: PhotoSource): Promise<void> {
    setBusySource(source);
    onBusyChange(true);
    try {
      // Android can end the process while the camera or the gallery is in front.
      await dispatch(persistSlice('drafts'));
      const { cameraStatus } = await dispatch(
        acquirePhotos({
          source,
          maxCount,
          longEdgePx: LISTING_PHOTO_LONG_EDGE_PX,
          onPhotoStored: ({ fileName }) => onAdd({ fileName }),
        }),
      );
      setIsCameraDenied(source === 'camera' && cameraStatus !== 'granted');
    } catch (acquisitionError) {
      crashReporter.reportError(acquisitionError);
      showToast({ message: t('listingForm.photoFailed'), tone: 'danger' });
    }
    setBusySource(null);
    onBusyChange(false);
  }

  return (
    <FieldGroup
      label={t('listingFields.photos')}
      labelDetail={`${photos.length}/${MAX_LISTING_PHOTOS}`}
      error={error}
      hint={t(photos.length > 1 ? 'listingForm.reorderHint' : 'listingForm.photosHint')}
    >
      <Column gap="sm">
        {maxCount > 0 && (
          <Row gap="sm">
            {SOURCES.map(({ source, icon }) => (
              <Touchable
                key={source}
                aria-label={t(`listingForm.${source}`)}
                aria-busy={busySource === source}
                disabled={busySource !== null}
                onPress={() => addPhotos(source)}
                style={[
                  styles.source,
                  hasPhotos && styles.compactSource,
                  error !== undefined && styles.invalidSource,
                ]}
              >
                {busySource === source ? (
                  <ActivityIndicator aria-hidden color={colors.primary} />
                ) : (
                  <Icon name={icon} size={hasPhotos ? SIZES.icon : 30} color="primary" />
                )}
                <Text variant="label" color="primary" isCentered style={styles.sourceLabel}>
                  {t(`listingForm.${source}`)}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
        {isCameraDenied && (
          <Notice
            tone="warning"
            icon="camera-off"
            message={t('photos.cameraDenied')}
            action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
          />
        )}
        {hasPhotos && <PhotoGrid photos={photos} onChange={onChange} />}
      </Column>
    </FieldGroup>
  );
}

const useStyles = createStylesHook(colors => ({
  source: {
    flex: 1,
    minHeight: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  compactSource: { minHeight: SIZES.control, flexDirection: 'row' },
  sourceLabel: { flexShrink: 1 },
  invalidSource: { borderColor: colors.danger },
}));
