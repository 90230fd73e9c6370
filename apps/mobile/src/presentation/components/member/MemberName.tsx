import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/use-formatters';
import { useTheme } from '../../theme/theme';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../base/Text';
import { Row } from '../layout/Stack';

const BADGE_SIZE = 18;
const BADGE_PATH =
  'M8.8 4.3a3.6 3.6 0 0 1 6.4 0 3.6 3.6 0 0 1 4.5 4.5 3.6 3.6 0 0 1 0 6.4 3.6 3.6 0 0 1-4.5 4.5 3.6 3.6 0 0 1-6.4 0 3.6 3.6 0 0 1-4.5-4.5 3.6 3.6 0 0 1 0-6.4 3.6 3.6 0 0 1 4.5-4.5Z';
const CHECK_PATH = 'm8.8 12.2 2.2 2.2 4.3-4.5';

function TrustBadge(): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  return (
    <View accessible role="img" aria-label={t('member.verified')}>
      <Svg width={BADGE_SIZE} height={BADGE_SIZE} viewBox="0 0 24 24">
        <Path
          d={BADGE_PATH}
          fill={colors.verified}
          stroke={colorScheme === 'dark' ? colors.white : colors.verified}
          strokeWidth={1.4}
        />
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={colors.white}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface MemberNameProps {
  member: Pick<PublicUser, 'displayName' | 'isDeleted'> & { verified: string };
  variant?: TextVariant;
}

/** A member's name, with the trust badge once their identity is approved. */
export function MemberName({ member, variant = 'label' }: MemberNameProps): ReactElement {
  const { formatMemberName } = useFormatters();
  const isProfileTitle = variant === 'title';
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Text
        variant={variant}
        numberOfLines={isProfileTitle ? 2 : 1}
        isCentered={isProfileTitle}
        style={styles.shrinking}
      >
        {formatMemberName(member)}
      </Text>
      {member.verified === 'approved' && <TrustBadge />}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
