import { useNavigation } from '@react-navigation/native';
import { CONVERSATION_FILTERS, type ConversationFilter } from '@tebdila/domain/schemas/conversation';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListConversationsInfiniteQuery } from '../../../data/api/conversations-api';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ChipTabs } from '../../components/forms/ChipTabs';
import { PagedList } from '../../components/layout/PagedList';
import { Column } from '../../components/layout/Stack';
import { usePublishAction } from '../../hooks/use-publish-action';
import { groupByListing } from './listing-groups';
import { ListingGroupCard } from './ListingGroupCard';

export function ChatList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const query = useListConversationsInfiniteQuery(filter);

  // A group can span two pages, so the list gets all loaded groups as one page.
  const loadedPages = query.currentData?.pages;
  const groupedData = useMemo(
    () =>
      loadedPages && {
        pages: [{ items: groupByListing(loadedPages.flatMap(page => page.items)), nextCursor: null }],
      },
    [loadedPages],
  );

  const browseAction = {
    label: t('common.browseListings'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
  };
  const emptyStateActions = {
    all: browseAction,
    buying: browseAction,
    selling: usePublishAction(),
    unread: { label: t('inbox.showAll'), onPress: () => setFilter('all') },
  };

  return (
    <Column gap="xs" isFlexible>
      <ChipTabs
        options={CONVERSATION_FILTERS.map(value => ({ value, label: t(`inbox.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={{ ...query, currentData: groupedData }}
        renderItem={group => <ListingGroupCard group={group} userId={userId} />}
        emptyState={
          <EmptyState
            icon={filter === 'unread' ? 'check-check' : 'messages-square'}
            ringIcons={['tag', 'mic']}
            title={t(`inbox.emptyTitles.${filter}`)}
            message={t(`inbox.emptyMessages.${filter}`)}
            action={emptyStateActions[filter]}
          />
        }
      />
    </Column>
  );
}
