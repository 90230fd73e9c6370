import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/feedback/Notice';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ExplanationRow } from './ExplanationRow';
import { GradientBanner } from './GradientBanner';

const TIPS = [
  { name: 'meet', icon: 'map-pin' },
  { name: 'deposit', icon: 'banknote' },
  { name: 'inspect', icon: 'search-check' },
  { name: 'codes', icon: 'key-round' },
  { name: 'reputation', icon: 'badge-check' },
  { name: 'report', icon: 'flag' },
] as const;

export function SafetyTipsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="canvas">
      <ScreenHeader title={t('safetyTips.title')} />
      <ScrollBody>
        <GradientBanner
          icon="shield-check"
          title={t('safetyTips.bannerTitle')}
          message={t('safetyTips.bannerMessage')}
        />
        <ListCard>
          {TIPS.map(({ name, icon }) => (
            <ExplanationRow
              key={name}
              icon={icon}
              title={t(`safetyTips.tips.${name}.title`)}
              text={t(`safetyTips.tips.${name}.text`)}
            />
          ))}
        </ListCard>
        <Notice tone="warning" icon="phone" message={t('safetyTips.emergency')} />
      </ScrollBody>
    </Screen>
  );
}
