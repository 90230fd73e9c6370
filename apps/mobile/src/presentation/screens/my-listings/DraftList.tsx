import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectIsOffline } from '../../../data/connection/connection-slice';
import type { Draft } from '../../../data/drafts/drafts-slice';
import { IconButton } from '../../components/base/IconButton';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import { DRAFT_STATUS_APPEARANCES } from '../listing-form/draft-status';
import { usePhotoUris } from '../listing-form/use-photo-uris';
import { ItemRow } from './ItemRow';

function DraftRow({
  draft,
  onRequestDeletion,
}: {
  draft: Draft;
  onRequestDeletion: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const [coverUri] = usePhotoUris(draft.values.photos);
  const title = draft.values.title.trim() || t('drafts.untitled');
  const status = draft.status === 'queued' && !isOffline ? 'sending' : draft.status;
  const isEdit = draft.listingId !== null;

  return (
    <ItemRow
      title={title}
      photoUri={coverUri}
      onPress={() => navigation.navigate('ListingForm', { draftId: draft.id })}
      endAction={
        <IconButton
          icon="trash-2"
          variant="plain"
          label={t('drafts.deleteNamed', { title })}
          onPress={onRequestDeletion}
        />
      }
    >
      <Text variant="caption" color="muted">
        {isEdit ? t('drafts.changes') : t('photos.count', { count: draft.values.photos.length })}
      </Text>
      <Row>
        <Tag label={t(`drafts.statuses.${status}`)} {...DRAFT_STATUS_APPEARANCES[status]} />
      </Row>
    </ItemRow>
  );
}

interface DraftListProps {
  drafts: Draft[];
  onRequestDeletion: (draft: Draft) => void;
}

export function DraftList({ drafts, onRequestDeletion }: DraftListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <Text role="heading" variant="label" color="muted">
        {t('common.labelWithCount', { label: t('drafts.title'), total: drafts.length })}
      </Text>
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} onRequestDeletion={() => onRequestDeletion(draft)} />
      ))}
      <Text role="heading" variant="label" color="muted">
        {t('myListings.published')}
      </Text>
    </Column>
  );
}
