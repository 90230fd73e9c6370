import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteDrafts, type Draft } from '../../../data/drafts/drafts-slice';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { ConfirmationSheet } from '../../components/sheets/ConfirmationSheet';
import { useAppDispatch } from '../../hooks/use-store';
import { usePhotoUris } from '../listing-form/use-photo-uris';

export function DraftDeletionSheet({ draft, onClose }: { draft: Draft; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [coverUri] = usePhotoUris(draft.values.photos);
  const isEdit = draft.listingId !== null;
  return (
    <ConfirmationSheet
      title={t('drafts.deleteTitle')}
      subtitle={draft.values.title.trim() || t('drafts.untitled')}
      headerStart={<Thumbnail url={coverUri} />}
      consequences={[{ icon: 'trash-2', text: t(isEdit ? 'drafts.discardEffect' : 'drafts.deleteEffect') }]}
      confirmLabel={t('drafts.delete')}
      confirmVariant="danger"
      onConfirm={async () => dispatch(deleteDrafts([draft.id]))}
      onClose={onClose}
    />
  );
}
