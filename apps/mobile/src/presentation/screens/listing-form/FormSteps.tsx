import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Account } from '@tebdila/domain/schemas/user';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { areValuesValid, hasContent, type DraftValues } from '../../../data/drafts/draft-values';
import { deleteDrafts, queueDraft, saveDraft, type DraftContent } from '../../../data/drafts/drafts-slice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { Screen } from '../../components/layout/Screen';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useAppDispatch } from '../../hooks/use-store';
import { FormHeader } from './FormHeader';
import { ItemStep } from './ItemStep';
import { PreviewStep } from './PreviewStep';
import { ResumeDraftNotice } from './ResumeDraftNotice';
import type { StepNumber } from './StepFooter';
import { TermsStep } from './TermsStep';

interface FormStepsProps {
  content: DraftContent;
  /** False until the first change, which creates the draft. */
  isSaved: boolean;
  seller: Account;
}

export function FormSteps({ content, isSaved, seller }: FormStepsProps): ReactElement {
  const { id, listingId, values } = content;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [stepNumber, setStepNumber] = useState<StepNumber>(1);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const isEdit = listingId !== null;
  const hasDraftContent = isSaved && hasContent(values);

  // A screen that is opened above the preview can edit or delete the draft.
  if (stepNumber === 3 && !areValuesValid(values)) {
    setStepNumber(1);
  }

  const discardDraft = useCallback(() => {
    navigation.goBack();
    dispatch(deleteDrafts([id]));
  }, [dispatch, navigation, id]);

  const requestExit = useCallback(
    () => (hasDraftContent ? setIsConfirmingExit(true) : discardDraft()),
    [hasDraftContent, discardDraft],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (stepNumber === 1) {
          requestExit();
        } else {
          setStepNumber(stepNumber === 3 ? 2 : 1);
        }
        return true;
      });
      return () => subscription.remove();
    }, [stepNumber, requestExit]),
  );

  function saveValues(changes: Partial<DraftValues>): void {
    dispatch(saveDraft({ ...content, values: { ...values, ...changes } }));
  }

  function submitValues(): void {
    saveValues(values);
    dispatch(queueDraft(id));
  }

  const stepProps = { values, isSaved, onChange: saveValues };
  return (
    <Screen>
      <FormHeader isEdit={isEdit} onClose={requestExit} />
      <OfflineBanner />
      {stepNumber === 1 && (
        <ItemStep
          {...stepProps}
          notice={!isSaved && !isEdit && <ResumeDraftNotice />}
          onContinue={() => setStepNumber(2)}
        />
      )}
      {stepNumber === 2 && (
        <TermsStep {...stepProps} onBack={() => setStepNumber(1)} onContinue={() => setStepNumber(3)} />
      )}
      {stepNumber === 3 && (
        <PreviewStep
          values={values}
          isSaved={isSaved}
          seller={seller}
          isEdit={isEdit}
          onBack={() => setStepNumber(2)}
          onSubmit={submitValues}
        />
      )}
      {isConfirmingExit && (
        <MenuSheet
          title={t('drafts.exitTitle')}
          subtitle={t('drafts.exitHint')}
          items={[
            { icon: 'save', label: t('drafts.keep'), onPress: navigation.goBack },
            {
              icon: 'trash-2',
              label: t(isEdit ? 'drafts.discardChanges' : 'drafts.delete'),
              isDestructive: true,
              onPress: discardDraft,
            },
          ]}
          onClose={() => setIsConfirmingExit(false)}
        />
      )}
    </Screen>
  );
}
