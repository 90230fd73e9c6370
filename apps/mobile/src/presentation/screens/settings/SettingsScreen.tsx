import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetSupportContactQuery } from '../../../data/api/users-api';
import { selectAccount } from '../../../data/session/session-slice';
import { Text } from '../../components/base/Text';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { useAppSelector } from '../../hooks/use-store';
import type { ScreenProps } from '../../navigation/route-types';
import { SPACING } from '../../theme/metrics';
import { AlertSwitchRow } from './AlertSwitchRow';
import { ClearHidesRow } from './ClearHidesRow';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { ThemeRow } from './ThemeRow';
import { useContactSupport } from './use-contact-support';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="small" weight="bold" color="muted" style={styles.sectionTitle}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  const account = useAppSelector(selectAccount);
  const { data: supportContact } = useGetSupportContactQuery();
  const contactSupport = useContactSupport();

  return (
    <Screen background="canvas">
      <ScreenHeader title={t('settings.title')} />
      <OfflineBanner />
      <ScrollBody>
        <Section title={t('settings.preferences')}>
          <LanguageRow openRoutes={[{ name: 'Settings' }]} />
          <ThemeRow />
          <ClearHidesRow />
        </Section>
        {account && !account.isSuspended && (
          <Section title={t('settings.alertsTitle')}>
            <AlertSwitchRow alert="swapMatches" isEnabled={account.alerts.swapMatches} />
            <AlertSwitchRow alert="savedSearches" isEnabled={account.alerts.savedSearches} />
            <AlertSwitchRow alert="priceDrops" isEnabled={account.alerts.priceDrops} />
          </Section>
        )}
        <Section title={t('settings.safetyAndHelp')}>
          <ListRow
            icon="shield-check"
            label={t('settings.safetyTips')}
            onPress={() => navigation.navigate('SafetyTips')}
          />
          {account && (
            <ListRow
              icon="ban"
              label={t('settings.blockedMembers')}
              onPress={() => navigation.navigate('BlockedMembers')}
            />
          )}
          <ListRow icon="mail" label={t('settings.contact')} onPress={contactSupport} />
          <ListRow
            icon="file-text"
            label={t('settings.terms')}
            onPress={() => navigation.navigate('Legal', { page: 'terms' })}
          />
          <ListRow
            icon="lock"
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
          />
        </Section>
        {account && (
          <Section title={t('settings.account')}>
            {!account.isSuspended && (
              <ListRow
                icon="pencil"
                label={t('profile.edit')}
                onPress={() => navigation.navigate('EditProfile')}
              />
            )}
            <SignOutRow />
            <ListRow
              icon="trash-2"
              label={t('settings.deleteAccount')}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Section>
        )}
        <Column>
          <Text variant="caption" color="muted" isCentered>
            {t('settings.version', { version: config.appVersion })}
          </Text>
          <Text selectable variant="caption" color="muted" isCentered>
            {supportContact?.email}
          </Text>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ sectionTitle: { paddingHorizontal: SPACING.xs } });
