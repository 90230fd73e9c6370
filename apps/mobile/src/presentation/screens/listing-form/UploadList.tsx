import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { DraftPhoto } from '../../../data/drafts/draft-values';
import { selectUploadProgress, type Draft } from '../../../data/drafts/drafts-slice';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppSelector } from '../../hooks/use-store';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { usePhotoUris } from './use-photo-uris';

const INDICATOR_SIZE = 28;

const UPLOAD_APPEARANCES = {
  pending: { icon: 'arrow-up', tone: 'neutral' },
  uploaded: { icon: 'check', tone: 'success' },
  failed: { icon: 'circle-alert', tone: 'danger' },
} as const;
type UploadStatus = keyof typeof UPLOAD_APPEARANCES;

interface UploadRowProps {
  uri: string | undefined;
  name: string;
  /** From 0 to 1 while the photo is being uploaded. */
  fraction: number | undefined;
  status: UploadStatus;
}

function UploadRow({ uri, name, fraction, status }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { joinParts } = useFormatters();
  const label = joinParts(name, status === 'failed' && t('publishing.photoNotSent'));
  const percent = status === 'uploaded' ? 100 : Math.round((fraction ?? 0) * 100);

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="md"
    >
      <Thumbnail url={uri} />
      <Column gap="xs" isFlexible>
        <Text variant="small" weight="medium" color={status === 'failed' ? 'danger' : 'text'}>
          {label}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Column>
      {fraction === undefined ? (
        <IconCircle {...UPLOAD_APPEARANCES[status]} size={INDICATOR_SIZE} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      )}
    </Row>
  );
}

/** The progress of each photo of a submitted draft. */
export function UploadList({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { photos } = draft.values;
  const uris = usePhotoUris(photos);
  const progress = useAppSelector(selectUploadProgress);
  const missingPhotos = photos.filter(photo => 'fileName' in photo && !draft.uploadedUrls[photo.fileName]);

  function getUploadStatus(photo: DraftPhoto): UploadStatus {
    if (!missingPhotos.includes(photo)) {
      return 'uploaded';
    }
    // Photos are uploaded in order, and a submission stops at its first failure.
    return draft.status === 'failed' && photo === missingPhotos[0] ? 'failed' : 'pending';
  }

  return (
    <Card gap="md">
      {photos.map((photo, index) => (
        <UploadRow
          key={uris[index]}
          uri={uris[index]}
          name={t('photos.position', { position: index + 1, total: photos.length })}
          fraction={
            'fileName' in photo && photo.fileName === progress?.fileName ? progress.fraction : undefined
          }
          status={getUploadStatus(photo)}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  spinner: { width: INDICATOR_SIZE },
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: colors.skeleton },
  bar: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.primary },
}));
