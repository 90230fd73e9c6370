import type { ReliabilityLevel } from '@tebdila/domain/reliability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../base/Tag';

const APPEARANCES = {
  new: { tone: 'primary', icon: 'sparkles' },
  low: { tone: 'danger', icon: 'shield-alert' },
  medium: { tone: 'warning', icon: 'shield' },
  high: { tone: 'success', icon: 'shield-check' },
} as const;

export function ReliabilityTag({ level }: { level: ReliabilityLevel }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`member.reliability.${level}`)} {...APPEARANCES[level]} />;
}
