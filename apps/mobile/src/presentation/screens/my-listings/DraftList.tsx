import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '../../../data/connection/connection-slice';
import { deleteDrafts, type Draft } from '../../../data/drafts/drafts-slice';
import { IconButton } from '../../components/base/IconButton';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { DRAFT_STATUS_APPEARANCES } from '../listing-form/draft-status';
import { usePhotoUris } from '../listing-form/use-photo-uris';
import { ItemRow } from './ItemRow';

function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [coverUri] = usePhotoUris(draft.values.photos);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const title = draft.values.title.trim() || t('drafts.untitled');
  const status = draft.status === 'queued' && !isOffline ? 'sending' : draft.status;

  return (
    <>
      <ItemRow
        title={title}
        photoUri={coverUri}
        onPress={() => navigation.navigate('ListingForm', { draftId: draft.id })}
        endAction={
          <IconButton
            icon="trash-2"
            variant="plain"
            label={t('drafts.deleteNamed', { title })}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        }
      >
        <Text variant="caption" color="muted">
          {draft.listingId === null
            ? t('photos.count', { count: draft.values.photos.length })
            : t('drafts.changes')}
        </Text>
        <Row>
          <Tag label={t(`drafts.statuses.${status}`)} {...DRAFT_STATUS_APPEARANCES[status]} />
        </Row>
      </ItemRow>
      {isConfirmingDeletion && (
        <ConfirmationSheet
          title={t('drafts.deleteTitle')}
          subtitle={title}
          consequences={[{ icon: 'trash-2', text: t('drafts.deleteEffect') }]}
          confirmLabel={t('drafts.delete')}
          confirmVariant="danger"
          onConfirm={async () => dispatch(deleteDrafts([draft.id]))}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

export function DraftList({ drafts }: { drafts: Draft[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Text role="heading" variant="label" color="muted">
        {t('common.labelWithCount', { label: t('drafts.title'), total: drafts.length })}
      </Text>
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
      <Text role="heading" variant="label" color="muted">
        {t('myListings.published')}
      </Text>
    </Column>
  );
}
