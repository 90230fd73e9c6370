import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectUploadProgress, type Draft } from '../../../data/drafts/drafts-slice';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useAppSelector } from '../../hooks/use-store';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { usePhotoUris } from './use-photo-uris';

interface UploadRowProps {
  uri: string | undefined;
  label: string;
  /** From 0 to 1. */
  fraction: number;
  isUploaded: boolean;
}

function UploadRow({ uri, label, fraction, isUploaded }: UploadRowProps): ReactElement {
  const styles = useStyles();
  const percent = isUploaded ? 100 : Math.round(fraction * 100);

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
        <Text variant="small" weight="medium">
          {label}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      </Column>
      <IconCircle
        icon={isUploaded ? 'check' : 'arrow-up'}
        tone={isUploaded ? 'success' : 'neutral'}
        size={28}
      />
    </Row>
  );
}

/** The progress of each photo of a submitted draft. */
export function UploadList({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { photos } = draft.values;
  const uris = usePhotoUris(photos);
  const progress = useAppSelector(selectUploadProgress);

  return (
    <Card gap="md">
      {photos.map((photo, index) => (
        <UploadRow
          key={uris[index]}
          uri={uris[index]}
          label={t('photos.position', { position: index + 1, total: photos.length })}
          fraction={'fileName' in photo && photo.fileName === progress?.fileName ? progress.fraction : 0}
          isUploaded={'url' in photo || photo.fileName in draft.uploadedUrls}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: colors.skeleton },
  bar: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.primary },
}));
