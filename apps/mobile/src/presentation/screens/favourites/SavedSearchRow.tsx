import { useNavigation } from '@react-navigation/native';
import type { SavedSearch } from '@tebdila/domain/schemas/saved-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  extractSearch,
  useCreateSavedSearchMutation,
  useDeleteSavedSearchMutation,
} from '../../../data/api/saved-searches-api';
import { Icon } from '../../components/base/Icon';
import { IconButton } from '../../components/base/IconButton';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { CATEGORY_APPEARANCES } from '../../components/listing/listing-icons';
import { useFormatters } from '../../hooks/use-formatters';
import { useToast } from '../../hooks/use-toast';
import { SPACING } from '../../theme/metrics';
import { useFilterLabels } from '../filters/use-filter-labels';

export function SavedSearchRow({ search }: { search: SavedSearch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { joinParts } = useFormatters();
  const { formatArea, describeFilters } = useFilterLabels();
  const { showToast, showError } = useToast();
  const [createSavedSearch] = useCreateSavedSearchMutation();
  const [deleteSavedSearch, deletion] = useDeleteSavedSearchMutation();

  const filterLabels = describeFilters(search).map(({ label }) => label);
  const [name = t('savedSearches.allListings'), ...otherLabels] = search.q
    ? [search.q, ...filterLabels]
    : filterLabels;
  const details = joinParts(formatArea(search.wilaya, search.radius), ...otherLabels);

  async function restoreSearch(): Promise<void> {
    await createSavedSearch(extractSearch(search)).unwrap().catch(showError);
  }

  async function deleteSearch(): Promise<void> {
    const { error } = await deleteSavedSearch(search.id);
    if (error) {
      showError(error);
    } else {
      showToast({
        message: t('savedSearches.deleted'),
        action: { label: t('common.undo'), onPress: restoreSearch },
      });
    }
  }

  return (
    <Card style={[styles.row, styles.card]}>
      <Touchable
        aria-label={joinParts(name, details)}
        onPress={() => navigation.navigate('Search', { savedSearchId: search.id })}
        style={[styles.row, styles.summary]}
      >
        <IconCircle icon={search.category ? CATEGORY_APPEARANCES[search.category].icon : 'search'} />
        <Column isFlexible>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small" color="muted">
            {details}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={<Icon name="trash-2" size={20} color="muted" />}
        label={t('savedSearches.delete', { name })}
        variant="plain"
        isDisabled={deletion.isLoading}
        onPress={deleteSearch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { padding: 0, paddingEnd: SPACING.xs },
  summary: { flex: 1, gap: SPACING.md, padding: SPACING.md },
});
