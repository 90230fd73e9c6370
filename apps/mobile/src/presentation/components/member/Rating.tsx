import type { PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { FilledIcon } from '../base/FilledIcon';
import { Text } from '../base/Text';
import { Row } from '../layout/Stack';

interface RatingProps {
  member: Pick<PublicUser, 'ratingAvg' | 'ratingCount'>;
  hasCount?: boolean;
}

/** Renders nothing for a member without reviews. */
export function Rating({ member, hasCount = false }: RatingProps): ReactElement | null {
  const { t } = useTranslation();
  if (member.ratingCount === 0) {
    return null;
  }
  const rating = member.ratingAvg.toFixed(1);
  return (
    <Row gap="xs">
      <FilledIcon name="star" size={14} />
      <Text aria-label={t('member.rating', { rating })} variant="small" weight="bold">
        {rating}
      </Text>
      {hasCount && (
        <Text variant="caption" color="muted" style={styles.count}>
          {t('member.reviewCount', { count: member.ratingCount })}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { marginHorizontal: SPACING.xs } });
