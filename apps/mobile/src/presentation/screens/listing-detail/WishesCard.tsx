import type { Listing } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { SPACING } from '../../theme/metrics';
import { CategoryTag } from './CategoryTag';

/** Renders nothing for a listing without swap wishes. */
export function WishesCard({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const { swapWishes, wishCategories } = listing;
  if (swapWishes === null && wishCategories.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconCircle icon={MODE_ICONS.swap} />
        <Column isFlexible>
          <Text variant="caption" color="muted">
            {t('listingDetail.wishes')}
          </Text>
          {swapWishes !== null && <Text variant="label">{swapWishes}</Text>}
          {wishCategories.length > 0 && (
            <Row gap="xs" style={styles.categories}>
              {wishCategories.map(category => (
                <CategoryTag key={category} category={category} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  categories: { flexWrap: 'wrap', marginTop: SPACING.xs },
});
