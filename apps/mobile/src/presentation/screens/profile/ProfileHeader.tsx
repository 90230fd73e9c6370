import type { Account, PublicUser } from '@tebdila/domain/schemas/user';
import { formatTimePattern } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilledIcon } from '../../components/base/FilledIcon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { MemberName } from '../../components/member/MemberName';
import { ReliabilityTag } from '../../components/member/ReliabilityTag';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { DealStatistics } from './DealStatistics';
import { ProfileAvatar } from './ProfileAvatar';

interface ProfileHeaderProps {
  member: PublicUser | Account;
  onRatingPress: () => void;
  onReliabilityPress: () => void;
}

export function ProfileHeader({
  member,
  onRatingPress,
  onReliabilityPress,
}: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatWilaya, joinParts } = useFormatters();
  const styles = useStyles();
  const joinDate = formatTimePattern(member.createdAt, 'MMMM YYYY', language);
  const ratingLabel =
    member.ratingCount === 0
      ? t('profile.noReviews')
      : joinParts(member.ratingAvg.toFixed(1), t('member.reviewCount', { count: member.ratingCount }));

  return (
    <Column>
      <ProfileAvatar member={member} />
      <Row role="heading" style={styles.name}>
        <MemberName member={member} variant="title" />
      </Row>
      <Text variant="caption" color="muted" isCentered>
        {joinParts(
          member.wilaya !== null && formatWilaya(member.wilaya),
          t('profile.memberSince', { date: joinDate }),
        )}
      </Text>
      <Row style={styles.tags}>
        <Touchable aria-label={ratingLabel} onPress={() => onRatingPress()} style={styles.tagTarget}>
          <Row gap="xs" style={styles.ratingTag}>
            <FilledIcon name="star" size={13} />
            <Text variant="caption" weight="bold" color="primary">
              {ratingLabel}
            </Text>
          </Row>
        </Touchable>
        <Touchable
          aria-label={t(`member.reliability.${member.reliability}`)}
          onPress={() => onReliabilityPress()}
          style={styles.tagTarget}
        >
          <ReliabilityTag level={member.reliability} />
        </Touchable>
      </Row>
      <Card style={styles.statistics}>
        <DealStatistics member={member} />
      </Card>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  name: { justifyContent: 'center', marginTop: SPACING.xs },
  tags: { flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
  tagTarget: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  ratingTag: {
    minHeight: 24,
    paddingHorizontal: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.tint,
  },
  statistics: { padding: SPACING.md },
}));
