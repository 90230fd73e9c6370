import type { Review } from '@tebdila/domain/schemas/review';
import { formatTimeAgo } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { useFormatters } from '../../hooks/use-formatters';
import { SIZES, SPACING } from '../../theme/metrics';
import { StarRow } from './StarRow';

interface ReviewCardProps {
  review: Review;
  now: number;
  onAuthorPress: () => void;
}

export function ReviewCard({ review, now, onAuthorPress }: ReviewCardProps): ReactElement {
  const { language } = useFormatters();
  const { author, comment } = review;
  return (
    <Card gap="sm">
      <Touchable disabled={author.isDeleted} onPress={() => onAuthorPress()} style={styles.author}>
        <Avatar member={author} />
        <Column isFlexible>
          <MemberName member={author} />
          <Row gap="sm">
            <StarRow rating={review.stars} />
            <Text variant="caption" color="muted">
              {formatTimeAgo(review.createdAt, now, language)}
            </Text>
          </Row>
        </Column>
      </Touchable>
      {comment ? <Text isAlignedByScript>{comment}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  author: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
