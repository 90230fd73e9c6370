import type { ReactElement, ReactNode } from 'react';

import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';

interface DealSummaryProps {
  start: ReactNode;
  title: string;
  detail?: string;
  end?: ReactNode;
  /** Shown under `detail`. */
  children?: ReactNode;
}

/** The heading row of a card about a deal. */
export function DealSummary({ start, title, detail, end, children }: DealSummaryProps): ReactElement {
  return (
    <Row gap="md">
      {start}
      <Column isFlexible>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {end}
    </Row>
  );
}
