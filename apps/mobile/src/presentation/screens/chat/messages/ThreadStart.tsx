import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/base/Text';
import { Notice } from '../../../components/feedback/Notice';
import { Column } from '../../../components/layout/Stack';
import { Avatar } from '../../../components/member/Avatar';
import { useFormatters } from '../../../hooks/use-formatters';
import { SPACING } from '../../../theme/metrics';

interface ThreadStartProps {
  otherMember: PublicUser;
  isEmpty: boolean;
}

/** What precedes the first message of a conversation. */
export function ThreadStart({ otherMember, isEmpty }: ThreadStartProps): ReactElement {
  const { t } = useTranslation();
  const name = useFormatters().formatMemberName(otherMember);
  return (
    <Column gap="xxl">
      {isEmpty && (
        <Column gap="sm" style={styles.greeting}>
          <Avatar member={otherMember} size={72} />
          <Text role="heading" variant="heading" isCentered>
            {t('chat.emptyTitle', { name })}
          </Text>
          <Text color="muted" isCentered>
            {t('chat.emptyMessage')}
          </Text>
        </Column>
      )}
      <Notice tone="primary" icon="shield-check" message={t('chat.safetyTip')} />
    </Column>
  );
}

const styles = StyleSheet.create({ greeting: { alignItems: 'center', padding: SPACING.xxl } });
