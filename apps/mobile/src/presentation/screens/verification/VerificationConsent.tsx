import { useNavigation } from '@react-navigation/native';
import { IDENTITY_IMAGE_TTL_DAYS } from '@tebdila/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectAccount } from '../../../data/session/session-slice';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Footer } from '../../components/layout/Footer';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import { ExplanationRow } from '../safety/ExplanationRow';
import { TrustBadgeBanner } from './TrustBadgeBanner';

export function VerificationConsent({ onAgree }: { onAgree: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useAppSelector(selectAccount)?.displayName;

  return (
    <>
      <ScrollBody>
        <TrustBadgeBanner />
        <Column>
          <ExplanationRow
            icon="id-card"
            title={t('verification.consent.photos.title')}
            text={t('verification.consent.photos.text')}
          />
          <ExplanationRow
            icon="user-check"
            title={t('verification.consent.review.title')}
            text={t('verification.consent.review.text', { name })}
          />
          <ExplanationRow
            icon="lock"
            title={t('verification.consent.privacy.title')}
            text={t('verification.consent.privacy.text', { dayCount: IDENTITY_IMAGE_TTL_DAYS })}
          />
          <Button
            label={t('legal.titles.privacy')}
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </Column>
      </ScrollBody>
      <Footer>
        <Text variant="caption" color="muted" isCentered>
          {t('verification.consentStatement')}
        </Text>
        <Button label={t('verification.agree')} onPress={onAgree} />
      </Footer>
    </>
  );
}
