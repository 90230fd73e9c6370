import type { SwapItem } from '@tebdila/domain/offer-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Photo } from '../../components/listing/Photo';
import { useFormatters } from '../../hooks/use-formatters';
import { DISABLED_OPACITY, RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

interface SwapItemTileProps {
  item: SwapItem;
  isSelected: boolean;
  isUnavailable: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function SwapItemTile({
  item,
  isSelected,
  isUnavailable,
  isDisabled,
  onPress,
}: SwapItemTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPrice, joinParts } = useFormatters();
  const detail = isUnavailable ? t('offerForm.itemUnavailable') : formatPrice(item.priceDzd);
  return (
    <Touchable
      role="checkbox"
      aria-label={joinParts(item.title, detail)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <View
        style={[styles.frame, isSelected && styles.selectedFrame, isUnavailable && styles.unavailableFrame]}
      >
        <Photo url={item.photo} rendition="thumbnail" style={styles.photo} />
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          {isSelected && <Icon name="check" size={14} color="white" />}
        </View>
      </View>
      <Text variant="caption" numberOfLines={1}>
        {item.title}
      </Text>
      <Text variant="caption" weight="bold" color={isUnavailable ? 'danger' : 'text'}>
        {detail}
      </Text>
    </Touchable>
  );
}

const FRAME_WIDTH = 2;

const useStyles = createStylesHook(colors => ({
  tile: { width: 98 },
  disabled: { opacity: DISABLED_OPACITY },
  frame: {
    marginBottom: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: FRAME_WIDTH,
    borderColor: colors.transparent,
  },
  selectedFrame: { borderColor: colors.primary },
  unavailableFrame: { borderColor: colors.danger },
  photo: { height: 80, borderRadius: RADII.field - FRAME_WIDTH },
  indicator: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.xs,
    width: SPACING.xxl,
    height: SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: FRAME_WIDTH,
    borderColor: colors.white,
    backgroundColor: colors.scrim,
  },
  selectedIndicator: { backgroundColor: colors.brand },
}));
