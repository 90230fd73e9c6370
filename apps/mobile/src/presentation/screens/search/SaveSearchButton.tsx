import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import {
  extractSearch,
  useCreateSavedSearchMutation,
  useDeleteSavedSearchMutation,
  useListSavedSearchesQuery,
  type Search,
} from '../../../data/api/saved-searches-api';
import { selectIsSignedIn } from '../../../data/session/session-slice';
import { Button } from '../../components/base/Button';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';

/** Saves `search`, or deletes it when it is already saved. */
export function SaveSearchButton({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const requireSignIn = useRequireSignIn();
  const savedSearches = useListSavedSearchesQuery(undefined, { skip: !useAppSelector(selectIsSignedIn) });
  const [createSavedSearch, creation] = useCreateSavedSearchMutation();
  const [deleteSavedSearch, deletion] = useDeleteSavedSearchMutation();
  const savedSearch = savedSearches.currentData?.items.find(item =>
    shallowEqual(extractSearch(item), search),
  );

  async function toggleSavedSearch(): Promise<void> {
    const { error } = await (savedSearch ? deleteSavedSearch(savedSearch.id) : createSavedSearch(search));
    if (error) {
      showError(error);
    } else {
      showToast({ message: t(savedSearch ? 'savedSearches.deleted' : 'savedSearches.savedToast') });
    }
  }

  return (
    <Button
      label={t(savedSearch ? 'savedSearches.saved' : 'savedSearches.save')}
      icon={savedSearch ? 'bell-ring' : 'bell-plus'}
      variant={savedSearch ? 'neutral' : 'tinted'}
      isCompact
      isLoading={creation.isLoading || deletion.isLoading}
      onPress={() => requireSignIn('saveSearch', () => void toggleSavedSearch())}
    />
  );
}
