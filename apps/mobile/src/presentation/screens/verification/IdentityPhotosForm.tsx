import { IDENTITY_IMAGE_TTL_DAYS } from '@tebdila/domain/limits';
import { IDENTITY_IMAGE_TYPES } from '@tebdila/domain/schemas/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { Notice } from '../../components/feedback/Notice';
import { Footer } from '../../components/layout/Footer';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column, Row } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { SIZES } from '../../theme/metrics';
import { IdentityPhotoFrame } from './IdentityPhotoFrame';
import { TrustBadgeBanner } from './TrustBadgeBanner';
import { useIdentityPhotos } from './use-identity-photos';
import { useVerificationSubmission } from './use-verification-submission';

export function IdentityPhotosForm(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { fileNames, isCameraDenied, takePhoto } = useIdentityPhotos();
  const { isSubmitting, error, submitPhotos } = useVerificationSubmission();
  const missingCount = IDENTITY_IMAGE_TYPES.filter(type => fileNames[type] === undefined).length;

  async function submitForm(): Promise<void> {
    const { front, back, selfie } = fileNames;
    if (front && back && selfie) {
      await submitPhotos({ front, back, selfie });
    }
  }

  return (
    <>
      <ScrollBody>
        <TrustBadgeBanner />
        {isCameraDenied && (
          <Notice
            tone="warning"
            icon="camera-off"
            message={t('photos.cameraDenied')}
            action={{ label: t('common.openSettings'), onPress: () => permissions.openSettings() }}
          />
        )}
        <Column gap="md">
          {IDENTITY_IMAGE_TYPES.map(type => (
            <IdentityPhotoFrame
              key={type}
              type={type}
              fileName={fileNames[type]}
              isDisabled={isSubmitting}
              onPress={() => takePhoto(type)}
            />
          ))}
          <Row gap="sm">
            <Icon name="lock" size={SIZES.smallIcon} color="muted" />
            <Column isFlexible>
              <Text variant="caption" color="muted">
                {t('verification.consent.privacy.text', { dayCount: IDENTITY_IMAGE_TTL_DAYS })}
              </Text>
            </Column>
          </Row>
        </Column>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={error} />
        {missingCount > 0 && (
          <Text variant="caption" color="muted" isCentered>
            {t('verification.missingPhotos', { count: missingCount })}
          </Text>
        )}
        <Button
          label={t('verification.submit')}
          isDisabled={missingCount > 0}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </Footer>
    </>
  );
}
