import { formatTimeLeft } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';

import { Tag } from '../../components/base/Tag';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';

export function CountdownTag({ deadline }: { deadline: string }): ReactElement {
  const { language } = useFormatters();
  const nowMs = useNow();
  return <Tag tone="warning" icon="clock" label={formatTimeLeft(deadline, nowMs, language)} />;
}
