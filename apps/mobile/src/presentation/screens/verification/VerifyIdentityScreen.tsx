import type { OwnVerification } from '@tebdila/domain/schemas/verification';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetOwnVerificationQuery } from '../../../data/api/verifications-api';
import { selectHasIdentityPhotos } from '../../../data/identity/identity-photos-slice';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppSelector } from '../../hooks/use-store';
import { IdentityPhotosForm } from './IdentityPhotosForm';
import { VerificationConsent } from './VerificationConsent';
import { VerificationOutcome } from './VerificationOutcome';
import { VerificationSkeleton } from './VerificationSkeleton';

function VerificationSteps({ verification }: OwnVerification): ReactElement {
  const [isTakingPhotos, setIsTakingPhotos] = useState(false);
  // Stored photos imply consent. A rejection is still shown first, because its reason says what to retake.
  const hasPhotos = useAppSelector(selectHasIdentityPhotos);
  if (isTakingPhotos || (hasPhotos && !verification)) {
    return <IdentityPhotosForm />;
  }
  if (verification) {
    return <VerificationOutcome verification={verification} onResubmit={() => setIsTakingPhotos(true)} />;
  }
  return <VerificationConsent onAgree={() => setIsTakingPhotos(true)} />;
}

export function VerifyIdentityScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetOwnVerificationQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Screen>
      <ScreenHeader title={t('verification.title')} />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<VerificationSkeleton />}>
        {/* A new submission changes the key, which closes the photo form. */}
        {({ verification }) => <VerificationSteps key={verification?.id} verification={verification} />}
      </QueryContent>
    </Screen>
  );
}
