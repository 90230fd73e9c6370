import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';

export function LegalConsent(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column style={styles.consent}>
      <Text variant="caption" color="muted" isCentered>
        {t('auth.consent')}
      </Text>
      <Row style={styles.links}>
        {(['terms', 'privacy'] as const).map(page => (
          <Button
            key={page}
            label={t(`settings.${page}`)}
            variant="link"
            isCompact
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  consent: { marginTop: 'auto' },
  links: { flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md, marginTop: -SPACING.sm },
});
