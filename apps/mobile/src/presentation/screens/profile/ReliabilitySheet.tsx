import {
  HIGH_RELIABILITY_COMPLETION_RATE,
  HIGH_RELIABILITY_REPLY_MINUTES,
  MEDIUM_RELIABILITY_COMPLETION_RATE,
  MIN_DEALS_FOR_RELIABILITY,
} from '@tebdila/domain/limits';
import { RELIABILITY_LEVELS, type ReliabilityLevel } from '@tebdila/domain/reliability';
import type { Account, PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from '../../components/member/Avatar';
import { ReliabilityTag } from '../../components/member/ReliabilityTag';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { DealStatistics } from './DealStatistics';

const LEVELS_FROM_HIGHEST = [...RELIABILITY_LEVELS].reverse();

interface ReliabilitySheetProps {
  member: PublicUser | Account;
  onClose: () => void;
}

function LevelRule({ level, isCurrent }: { level: ReliabilityLevel; isCurrent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const styles = useStyles();
  return (
    <Column gap="xs" style={[styles.rule, isCurrent && styles.currentRule]}>
      <Row style={styles.ruleHeader}>
        <ReliabilityTag level={level} />
        {isCurrent && (
          <Text variant="caption" weight="bold" color="primary">
            {t('reliability.currentLevel')}
          </Text>
        )}
      </Row>
      <Text variant="small" color={isCurrent ? 'text' : 'muted'}>
        {t(`reliability.rules.${level}`, {
          highPercent: HIGH_RELIABILITY_COMPLETION_RATE * 100,
          mediumPercent: MEDIUM_RELIABILITY_COMPLETION_RATE * 100,
          replyTime: formatDuration(HIGH_RELIABILITY_REPLY_MINUTES).replace(' ', '\u00A0'),
          dealCount: MIN_DEALS_FOR_RELIABILITY,
        })}
      </Text>
    </Column>
  );
}

export function ReliabilitySheet({ member, onClose }: ReliabilitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  return (
    <Sheet
      title={t('reliability.title')}
      subtitle={formatMemberName(member)}
      headerStart={<Avatar member={member} size={SIZES.touchTarget} />}
      onClose={onClose}
    >
      <DealStatistics member={member} />
      <Column>
        {LEVELS_FROM_HIGHEST.map(level => (
          <LevelRule key={level} level={level} isCurrent={level === member.reliability} />
        ))}
      </Column>
      <Notice tone="neutral" icon="info" message={t('reliability.cancellationNote')} />
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  rule: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  currentRule: { borderColor: colors.primary },
  ruleHeader: { justifyContent: 'space-between' },
}));
