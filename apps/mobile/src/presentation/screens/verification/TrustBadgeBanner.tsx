import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientBanner } from '../safety/GradientBanner';

export function TrustBadgeBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientBanner
      icon="badge-check"
      title={t('verification.bannerTitle')}
      message={t('verification.bannerMessage')}
    />
  );
}
