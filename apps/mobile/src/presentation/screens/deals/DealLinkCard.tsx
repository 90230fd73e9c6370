import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../components/base/Icon';
import { IconCircle } from '../../components/base/IconCircle';
import { Touchable } from '../../components/base/Touchable';
import { Card } from '../../components/layout/Card';
import type { Tone } from '../../theme/colors';
import { DealSummary } from './DealSummary';

interface DealLinkCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onPress: () => void;
}

export function DealLinkCard({ icon, tone, title, detail, onPress }: DealLinkCardProps): ReactElement {
  return (
    <Touchable aria-label={title} onPress={() => onPress()}>
      <Card>
        <DealSummary
          start={<IconCircle icon={icon} tone={tone} />}
          title={title}
          detail={detail}
          end={<Icon name="chevron-right" color="muted" />}
        />
      </Card>
    </Touchable>
  );
}
