import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectOwnDrafts } from '../../../data/drafts/drafts-slice';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';

/** Offers the latest unfinished listing in place of an empty form. */
export function ResumeDraftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ListingForm'>['navigation']>();
  const draft = useAppSelector(selectOwnDrafts).find(
    ({ status, listingId }) => status !== 'queued' && listingId === null,
  );
  if (!draft) {
    return null;
  }

  return (
    <Notice
      tone="primary"
      icon="file-pen-line"
      message={t('drafts.resumeMessage', { title: draft.values.title.trim() || t('drafts.untitled') })}
      action={{ label: t('drafts.resume'), onPress: () => navigation.setParams({ draftId: draft.id }) }}
    />
  );
}
