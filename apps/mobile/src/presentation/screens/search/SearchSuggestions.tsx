import type { Category } from '@tebdila/domain/schemas/listing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { clearRecentSearches } from '../../../data/browsing/recent-searches-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Chip } from '../../components/forms/Chip';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { CategoryGrid } from '../../components/listing/CategoryGrid';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { SPACING } from '../../theme/metrics';

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
  onSelectCategory: (category: Category) => void;
}

/** What the search screen shows before there is a query or a filter. */
export function SearchSuggestions({ onSelectQuery, onSelectCategory }: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recentQueries = useAppSelector(state => state.browsing.recentSearches);

  function selectQuery(query: string): void {
    Keyboard.dismiss();
    onSelectQuery(query);
  }

  function selectCategory(category: Category): void {
    Keyboard.dismiss();
    onSelectCategory(category);
  }

  return (
    <ScrollBody keyboardDismissMode="on-drag">
      {recentQueries.length > 0 && (
        <Column>
          <Row gap="sm">
            <Text role="heading" variant="heading" style={styles.recentHeading}>
              {t('search.recent')}
            </Text>
            <Button
              label={t('search.clearRecent')}
              variant="link"
              isCompact
              onPress={() => dispatch(clearRecentSearches())}
            />
          </Row>
          <Row style={styles.queries}>
            {recentQueries.map(query => (
              <Chip key={query} icon="history" label={query} onPress={() => selectQuery(query)} />
            ))}
          </Row>
        </Column>
      )}
      <Text role="heading" variant="heading" style={styles.categoryHeading}>
        {t('search.categories')}
      </Text>
      <CategoryGrid value={null} onChange={selectCategory} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  recentHeading: { flex: 1 },
  queries: { flexWrap: 'wrap', columnGap: SPACING.sm },
  categoryHeading: { marginTop: SPACING.xs },
});
