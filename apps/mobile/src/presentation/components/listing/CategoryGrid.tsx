import { CATEGORIES, type Category } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { CategoryTile } from './CategoryTile';

interface CategoryGridProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryGrid({ value, onChange }: CategoryGridProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.grid}>
      {CATEGORIES.map(category => (
        <CategoryTile
          key={category}
          category={category}
          width="25%"
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.xs },
});
