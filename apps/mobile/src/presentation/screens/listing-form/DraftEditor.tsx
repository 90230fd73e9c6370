import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import type { Account } from '@tebdila/domain/schemas/user';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  selectDraft,
  selectPublishedListingId,
  setOpenDraftId,
  type DraftContent,
} from '../../../data/drafts/drafts-slice';
import { Screen } from '../../components/layout/Screen';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { FormHeader } from './FormHeader';
import { FormSteps } from './FormSteps';
import { SubmissionProgress } from './SubmissionProgress';
import { SubmissionSuccess } from './SubmissionSuccess';

interface DraftEditorProps {
  /** What the form shows until its first change is saved. */
  initialContent: DraftContent;
  seller: Account;
}

/** Follows one draft from its form through its submission to the result. */
export function DraftEditor({ initialContent, seller }: DraftEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const draft = useAppSelector(state => selectDraft(state, initialContent.id));
  const publishedListingId = useAppSelector(state => selectPublishedListingId(state, initialContent.id));
  const isEdit = initialContent.listingId !== null;
  const isEditSaved = isEdit && publishedListingId !== undefined;

  useFocusEffect(
    useCallback(() => {
      dispatch(setOpenDraftId(initialContent.id));
      return () => void dispatch(setOpenDraftId(null));
    }, [dispatch, initialContent.id]),
  );

  useEffect(() => {
    if (isEditSaved && isFocused) {
      showToast({ message: t('publishing.changesSaved') });
      navigation.goBack();
    }
  }, [isEditSaved, isFocused, navigation, showToast, t]);

  const isSubmitted = draft ? draft.status !== 'editing' : publishedListingId !== undefined;
  if (!isSubmitted) {
    return <FormSteps content={draft ?? initialContent} isSaved={draft !== undefined} seller={seller} />;
  }
  return (
    <Screen background="canvas">
      <FormHeader isEdit={isEdit} />
      {draft && <SubmissionProgress draft={draft} />}
      {publishedListingId !== undefined && !isEdit && <SubmissionSuccess listingId={publishedListingId} />}
    </Screen>
  );
}
