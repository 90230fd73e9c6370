import type { IdentityImageType } from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/base/Icon';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { Photo } from '../../components/listing/Photo';
import { useServices } from '../../hooks/use-services';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const ICONS = { front: 'id-card', back: 'credit-card', selfie: 'scan-face' } as const;

interface IdentityPhotoFrameProps {
  type: IdentityImageType;
  /** Undefined until the photo is taken. */
  fileName: string | undefined;
  isDisabled: boolean;
  onPress: () => void;
}

export function IdentityPhotoFrame({
  type,
  fileName,
  isDisabled,
  onPress,
}: IdentityPhotoFrameProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = useServices();
  const styles = useStyles();
  const label = t(`verification.images.${type}`);

  if (fileName === undefined) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={[styles.frame, styles.emptyFrame]}>
        <Icon name={ICONS[type]} size={32} color="primary" />
        <Text variant="label" color="primary" isCentered>
          {label}
        </Text>
        <Text variant="caption" color="muted" isCentered>
          {t(`verification.hints.${type}`)}
        </Text>
      </Touchable>
    );
  }
  return (
    <Touchable
      aria-label={t('verification.retakeImage', { image: label })}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.frame, styles.filledFrame]}
    >
      <Photo url={fileStorage.getFileUri(fileName)} rendition="original" style={styles.photo} />
      <Column gap="xs" isFlexible>
        <Text variant="label">{label}</Text>
        <Row gap="xs" style={styles.status}>
          <Tag tone="success" icon="check" label={t('verification.added')} />
          <Text variant="small" weight="bold" color={isDisabled ? 'muted' : 'primary'}>
            {t('verification.retake')}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { alignItems: 'center', padding: SPACING.md, borderRadius: RADII.card, borderWidth: 1 },
  emptyFrame: {
    minHeight: 128,
    justifyContent: 'center',
    gap: SPACING.xs,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.canvas,
  },
  filledFrame: { flexDirection: 'row', gap: SPACING.md, borderStyle: 'solid', borderColor: colors.border },
  photo: { width: 100, height: 66, borderRadius: RADII.small },
  status: { flexWrap: 'wrap', justifyContent: 'space-between' },
}));
