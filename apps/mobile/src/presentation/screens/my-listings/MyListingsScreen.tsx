import { LISTING_STATUSES, type Listing } from '@tebdila/domain/schemas/listing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOwnListingCountsQuery, useListOwnListingsInfiniteQuery } from '../../../data/api/listings-api';
import { selectOwnDrafts, type Draft } from '../../../data/drafts/drafts-slice';
import { IconButton } from '../../components/base/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { ChipTabs } from '../../components/forms/ChipTabs';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Column } from '../../components/layout/Stack';
import { usePublishAction } from '../../hooks/use-publish-action';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { DraftDeletionSheet } from './DraftDeletionSheet';
import { DraftList } from './DraftList';
import { ListingRemovalSheet } from './ListingRemovalSheet';
import { OwnListingMenu } from './OwnListingMenu';
import { OwnListingRow } from './OwnListingRow';

const EMPTY_STATE_ICONS = {
  active: 'camera',
  reserved: 'clock',
  sold: 'handshake',
  archived: 'archive',
} as const;

interface OpenSheet {
  name: 'menu' | 'archive' | 'delete';
  listing: Listing;
}

export function MyListingsScreen({ route, navigation }: ScreenProps<'MyListings'>): ReactElement {
  const { status = 'active' } = route.params;
  const { t } = useTranslation();
  const query = useListOwnListingsInfiniteQuery(status);
  const { data: counts, refetch: refetchCounts } = useGetOwnListingCountsQuery();
  const drafts = useAppSelector(selectOwnDrafts);
  const publishAction = usePublishAction();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [draftToDelete, setDraftToDelete] = useState<Draft | null>(null);
  const hasDraftList = status === 'active' && drafts.length > 0;

  const tabs = LISTING_STATUSES.map(value => {
    const label = t(`myListings.tabs.${value}`);
    const total = counts?.[value];
    return { value, label: total ? t('common.labelWithCount', { label, total }) : label };
  });

  return (
    <Screen background="canvas">
      <ScreenHeader
        title={t('myListings.title')}
        endAction={<IconButton icon="plus" variant="primary" {...publishAction} />}
      />
      <OfflineBanner />
      <Column gap="sm" isFlexible>
        <ChipTabs options={tabs} value={status} onChange={value => navigation.setParams({ status: value })} />
        <PagedList
          key={status}
          query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchCounts()]) }}
          header={
            hasDraftList ? <DraftList drafts={drafts} onRequestDeletion={setDraftToDelete} /> : undefined
          }
          renderItem={listing => (
            <OwnListingRow listing={listing} onOpenMenu={() => setSheet({ name: 'menu', listing })} />
          )}
          emptyState={
            <EmptyState
              icon={EMPTY_STATE_ICONS[status]}
              ringIcons={['bike', 'sofa']}
              title={t(`myListings.emptyTitles.${status}`)}
              message={t(`myListings.emptyMessages.${status}`)}
              action={
                status === 'active'
                  ? publishAction
                  : {
                      label: t('myListings.seeActive'),
                      variant: 'tinted',
                      onPress: () => navigation.setParams({ status: 'active' }),
                    }
              }
            />
          }
        />
      </Column>
      {sheet?.name === 'menu' && (
        <OwnListingMenu
          listing={sheet.listing}
          onRequestRemoval={name => setSheet({ name, listing: sheet.listing })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet && sheet.name !== 'menu' && (
        <ListingRemovalSheet listing={sheet.listing} action={sheet.name} onClose={() => setSheet(null)} />
      )}
      {draftToDelete && <DraftDeletionSheet draft={draftToDelete} onClose={() => setDraftToDelete(null)} />}
    </Screen>
  );
}
