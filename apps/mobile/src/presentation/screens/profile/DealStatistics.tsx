import { calculateCompletionRate } from '@tebdila/domain/reliability';
import type { Account, PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { useFormatters } from '../../hooks/use-formatters';

const MISSING_VALUE = '–';

/** Rounds down, so that a rate below a level's threshold is never displayed as the threshold. */
function convertRateToPercent(rate: number): number {
  // Without the epsilon, 0.58 gives 57.99999999999999.
  return Math.floor((rate + Number.EPSILON) * 100);
}

function Statistic({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <Column accessible isFlexible>
      <Text variant="heading" color={value === null ? 'muted' : 'text'} isCentered>
        {value ?? MISSING_VALUE}
      </Text>
      <Text variant="caption" color="muted" isCentered>
        {label}
      </Text>
    </Column>
  );
}

/** The three figures that the reliability level is calculated from. */
export function DealStatistics({ member }: { member: PublicUser | Account }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { completedDeals, cancelledDeals, avgReplyMinutes } = member;
  const dealCount = completedDeals + cancelledDeals;
  const completionRate = calculateCompletionRate(member);

  return (
    <Row gap="xs" style={styles.row}>
      <Statistic label={t('profile.deals', { count: dealCount })} value={String(dealCount)} />
      <Statistic
        label={t('profile.completed')}
        value={
          completionRate === null
            ? null
            : t('profile.percent', { percent: convertRateToPercent(completionRate) })
        }
      />
      <Statistic
        label={t('profile.replyTime')}
        value={avgReplyMinutes === null ? null : formatDuration(avgReplyMinutes)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
