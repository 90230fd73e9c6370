import { isBelowOneMillion, isExactInMillions } from '@tebdila/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { Text } from '../base/Text';

interface PricePillProps {
  priceDzd: number;
  /** Also shows the dinars when two decimals would lose some. */
  isExact?: boolean;
}

export function PricePill({ priceDzd, isExact = false }: PricePillProps): ReactElement {
  const { Gradient } = useServices().components;
  const { formatMillions, formatDinars } = useFormatters();
  const hasDinars = isBelowOneMillion(priceDzd) || (isExact && !isExactInMillions(priceDzd));
  return (
    <Gradient colors={GRADIENTS.price} direction="horizontal" style={styles.pill}>
      <Text variant="button" color="white" isCentered>
        {formatMillions(priceDzd)}
      </Text>
      {hasDinars && (
        <Text variant="caption" color="white" isCentered style={styles.dinars}>
          {formatDinars(priceDzd)}
        </Text>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: SIZES.chip,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  dinars: { marginTop: -3 },
});
