import { getLegalText } from '@tebdila/locales/legal-texts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import type { ScreenProps } from '../../navigation/route-types';
import { useContactSupport } from '../settings/use-contact-support';

const PAGE_ICONS = { terms: 'handshake', privacy: 'lock' } as const;

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();
  const { page } = route.params;
  const { title, summary, sections } = getLegalText(page, useFormatters().language);

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody>
        <Notice tone="primary" icon={PAGE_ICONS[page]} message={summary} />
        <Column gap="xxl">
          {sections.map(section => (
            <Column key={section.title} gap="xs">
              <Text role="heading" variant="heading">
                {section.title}
              </Text>
              <Text selectable color="muted">
                {section.text}
              </Text>
            </Column>
          ))}
        </Column>
        <Button label={t('settings.contact')} icon="mail" variant="tinted" onPress={contactSupport} />
      </ScrollBody>
    </Screen>
  );
}
