import type { MemberProfile } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { StarRow } from './StarRow';

export function StarHistogram({ profile }: { profile: MemberProfile }): ReactElement {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const styles = useStyles();
  const { ratingAvg, ratingCount, starCounts } = profile;
  const bars = starCounts.map((count, index) => ({ stars: index + 1, count })).reverse();

  return (
    <Card>
      <Row gap="xl">
        <Column style={styles.average}>
          <Text aria-hidden variant="display">
            {ratingAvg.toFixed(1)}
          </Text>
          <StarRow rating={ratingAvg} />
          <Text variant="caption" color="muted">
            {t('member.reviewCount', { count: ratingCount })}
          </Text>
        </Column>
        <Column isFlexible>
          {bars.map(({ stars, count }) => (
            <Row
              key={stars}
              accessible
              role="img"
              aria-label={joinParts(
                t('member.rating', { rating: stars }),
                t('member.reviewCount', { count }),
              )}
              gap="sm"
            >
              <Text variant="caption" weight="bold">
                {stars}
              </Text>
              <Row style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / ratingCount}%` }]} />
              </Row>
              <Text variant="caption" color="muted" style={styles.count}>
                {count}
              </Text>
            </Row>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  average: { alignItems: 'center', gap: 2 },
  track: { flex: 1, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: colors.skeleton },
  bar: { height: 7, borderRadius: RADII.round, backgroundColor: colors.star },
  count: { minWidth: 22 },
}));
