import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { useOwnListingActions } from '../my-listings/use-own-listing-actions';

/** Renders nothing for a listing that cannot have swap matches. */
export function SwapMatchesLink({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const { Gradient } = useServices().components;
  const { canHaveSwapMatches, openSwapMatches } = useOwnListingActions(listing);
  if (!canHaveSwapMatches) {
    return null;
  }

  return (
    <Touchable aria-label={t('ownListing.swapMatches')} onPress={openSwapMatches}>
      <Gradient colors={GRADIENTS.price} direction="horizontal" style={styles.banner}>
        <IconCircle icon="sparkles" tone="glass" />
        <Column isFlexible>
          <Text variant="label" color="white">
            {t('ownListing.swapMatches')}
          </Text>
          <Text variant="caption" color="white">
            {t('ownListing.swapMatchesHint')}
          </Text>
        </Column>
        <Icon name="chevron-right" color="white" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
});
