import type { Account } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { convertValuesToInput, type DraftValues } from '../../../data/drafts/draft-values';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';
import { DeckCard } from '../feed/DeckCard';
import { StepFooter } from './StepFooter';
import { usePhotoUris } from './use-photo-uris';

interface PreviewStepProps {
  values: DraftValues;
  seller: Account;
  isEdit: boolean;
  isSaved: boolean;
  onBack: () => void;
  onSubmit: () => void;
}

export function PreviewStep({
  values,
  seller,
  isEdit,
  isSaved,
  onBack,
  onSubmit,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const photos = usePhotoUris(values.photos);

  return (
    <>
      <ScrollBody contentContainerStyle={styles.content}>
        <Row gap="md">
          <Column isFlexible>
            <Text role="heading" variant="title">
              {t('listingForm.previewHeading')}
            </Text>
            <Text variant="small" color="muted">
              {t('listingForm.previewHint')}
            </Text>
          </Column>
          <Button label={t('common.edit')} variant="link" isCompact onPress={onBack} />
        </Row>
        <View style={styles.card}>
          <DeckCard listing={{ ...convertValuesToInput(values), photos, seller }} />
        </View>
      </ScrollBody>
      <StepFooter
        stepNumber={3}
        isSaved={isSaved}
        action={{
          label: t(isEdit ? 'common.save' : 'listingForm.publish'),
          icon: 'check',
          onPress: onSubmit,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  card: { flex: 1, minHeight: 320 },
});
