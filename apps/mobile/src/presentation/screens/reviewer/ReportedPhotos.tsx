import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../components/base/Touchable';
import { Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';

export function ReportedPhotos({ urls }: { urls: string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.photos}>
      {urls.map((url, index) => (
        <Touchable
          key={index}
          aria-label={t('photos.position', { position: index + 1, total: urls.length })}
          onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index })}
        >
          <Thumbnail url={url} size={68} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ photos: { flexWrap: 'wrap' } });
