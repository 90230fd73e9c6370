import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  IDENTITY_IMAGE_TYPES,
  type IdentityImageType,
  type Verification,
} from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useGetIdentityImageQuery } from '../../../data/api/verifications-api';
import { Icon } from '../../components/base/Icon';
import { Tag } from '../../components/base/Tag';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { Photo } from '../../components/listing/Photo';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';

/** The two sides of the ID beside the selfie. Each opens in the zoomable viewer. */
export function IdentityImages({ verification }: { verification: Verification }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const styles = useStyles();
  const queries = {
    front: useGetIdentityImageQuery(verification.frontUrl ?? skipToken),
    back: useGetIdentityImageQuery(verification.backUrl ?? skipToken),
    selfie: useGetIdentityImageQuery(verification.selfieUrl ?? skipToken),
  };

  function openViewer(type: IdentityImageType): void {
    const loadedTypes = IDENTITY_IMAGE_TYPES.filter(candidate => queries[candidate].currentData);
    navigation.navigate('PhotoViewer', {
      urls: loadedTypes.flatMap(loadedType => queries[loadedType].currentData ?? []),
      initialIndex: loadedTypes.indexOf(type),
    });
  }

  function renderImage(type: IdentityImageType): ReactElement {
    const { currentData: uri, isFetching, refetch } = queries[type];
    const label = t(`reviewer.images.${type}`);
    const hasFailed = !uri && !isFetching;
    return (
      <Touchable
        aria-label={t(hasFailed ? 'reviewer.reloadImage' : 'reviewer.zoomImage', { image: label })}
        disabled={!uri && isFetching}
        onPress={() => (hasFailed ? refetch() : openViewer(type))}
        style={styles.image}
      >
        {isFetching && <ActivityIndicator aria-hidden color={colors.primary} />}
        {hasFailed && <Icon name="rotate-cw" color="muted" />}
        {uri && <Photo url={uri} rendition="original" style={StyleSheet.absoluteFill} />}
        <Tag tone="scrim" label={label} style={styles.label} />
      </Touchable>
    );
  }

  return (
    <Row gap="sm" style={styles.grid}>
      <Column gap="sm" isFlexible>
        {renderImage('front')}
        {renderImage('back')}
      </Column>
      {renderImage('selfie')}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  grid: { height: 212, alignItems: 'stretch' },
  image: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: colors.field,
  },
  label: { position: 'absolute', start: SPACING.xs, bottom: SPACING.xs },
}));
