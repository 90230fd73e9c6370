import { StackActions, useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import type { Account } from '@tebdila/domain/schemas/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetListingQuery } from '../../../data/api/listings-api';
import { selectBrowsingLocation } from '../../../data/browsing/browsing-selectors';
import { convertListingToValues, createEmptyValues } from '../../../data/drafts/draft-values';
import { MAX_DRAFTS_PER_USER, selectOwnDrafts } from '../../../data/drafts/drafts-slice';
import { selectAccount } from '../../../data/session/session-slice';
import { EmptyState, type EmptyStateProps } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useAppSelector } from '../../hooks/use-store';
import type { RootStackParamList, ScreenProps } from '../../navigation/route-types';
import { RADII, SIZES } from '../../theme/metrics';
import { useContactSupport } from '../settings/use-contact-support';
import { DraftEditor } from './DraftEditor';
import { FormHeader } from './FormHeader';

function UnavailableForm(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <FormHeader isEdit={false} />
      <ScrollBody>
        <EmptyState {...props} />
      </ScrollBody>
    </Screen>
  );
}

function NewListingEditor({ seller }: { seller: Account }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();
  const location = useAppSelector(selectBrowsingLocation);
  const [id] = useState(nanoid);
  const otherDraftCount = useAppSelector(
    state => selectOwnDrafts(state).filter(draft => draft.id !== id).length,
  );

  if (seller.isSuspended) {
    return (
      <UnavailableForm
        icon="ban"
        ringIcons={['mail', 'shield-alert']}
        title={t('listingForm.suspendedTitle')}
        message={t('errors.account_suspended')}
        action={{ label: t('settings.contact'), onPress: contactSupport }}
      />
    );
  }
  if (otherDraftCount >= MAX_DRAFTS_PER_USER) {
    return (
      <UnavailableForm
        icon="files"
        ringIcons={['pencil', 'trash-2']}
        title={t('drafts.limitTitle')}
        message={t('drafts.limitMessage')}
        action={{
          label: t('publishing.openMyListings'),
          onPress: () => navigation.dispatch(StackActions.popTo('MyListings', { status: 'active' })),
        }}
      />
    );
  }
  return (
    <DraftEditor
      initialContent={{ id, userId: seller.id, listingId: null, values: createEmptyValues(location) }}
      seller={seller}
    />
  );
}

function PublishedListingEditor({ listingId, seller }: { listingId: string; seller: Account }): ReactElement {
  const query = useGetListingQuery(listingId);
  const [id] = useState(nanoid);

  if (query.currentData) {
    const values = convertListingToValues(query.currentData);
    return <DraftEditor initialContent={{ id, userId: seller.id, listingId, values }} seller={seller} />;
  }
  return (
    <Screen>
      <FormHeader isEdit />
      <ScrollBody>
        {query.isError ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton>
            <SkeletonBlock width="70%" height={30} />
            <SkeletonBlock height={170} borderRadius={RADII.field} />
            <SkeletonBlock height={SIZES.control} borderRadius={RADII.field} />
            <SkeletonBlock height={240} borderRadius={RADII.field} />
          </Skeleton>
        )}
      </ScrollBody>
    </Screen>
  );
}

function ListingEditor({
  listingId,
  draftId,
  seller,
}: RootStackParamList['ListingForm'] & { seller: Account }): ReactElement {
  const storedDraft = useAppSelector(state =>
    selectOwnDrafts(state).find(draft => draft.id === draftId || draft.listingId === listingId),
  );
  // Read once, because typing creates a draft and publishing removes it.
  const [resumedDraft] = useState(storedDraft);

  if (resumedDraft) {
    return <DraftEditor initialContent={resumedDraft} seller={seller} />;
  }
  return listingId === undefined ? (
    <NewListingEditor seller={seller} />
  ) : (
    <PublishedListingEditor listingId={listingId} seller={seller} />
  );
}

export function ListingFormScreen({ route: { params } }: ScreenProps<'ListingForm'>): ReactElement | null {
  const seller = useAppSelector(selectAccount);
  return seller && <ListingEditor key={params.draftId ?? params.listingId} {...params} seller={seller} />;
}
