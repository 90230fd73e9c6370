import type { SystemEvent } from '@tebdila/domain/schemas/system-event';
import type { ReactElement } from 'react';

import type { MessageContent } from '../../../data/outbox/message-delivery';
import type { IconName } from '../../components/base/Icon';
import { Notice } from '../../components/feedback/Notice';
import type { Tone } from '../../theme/colors';
import type { DealConversation } from './deal-conversation';
import { useSystemMessageText } from './use-system-message-text';

const APPEARANCES: Record<SystemEvent['code'], { tone: Tone; icon: IconName }> = {
  offer_accepted: { tone: 'success', icon: 'handshake' },
  offer_declined: { tone: 'neutral', icon: 'circle-x' },
  offer_withdrawn: { tone: 'neutral', icon: 'undo-2' },
  offer_expired: { tone: 'neutral', icon: 'timer-off' },
  reservation_created: { tone: 'success', icon: 'lock' },
  waitlist_promoted: { tone: 'success', icon: 'bell-ring' },
  reservation_released: { tone: 'warning', icon: 'lock-open' },
  reservation_declined: { tone: 'warning', icon: 'lock-open' },
  reservation_lapsed: { tone: 'warning', icon: 'timer-off' },
  reservation_cancelled: { tone: 'warning', icon: 'circle-x' },
  deal_completed: { tone: 'primary', icon: 'party-popper' },
  listing_sold: { tone: 'neutral', icon: 'tag' },
};

interface SystemMessageProps {
  message: MessageContent;
  conversation: DealConversation;
}

export function SystemMessage({ message, conversation }: SystemMessageProps): ReactElement | null {
  const text = useSystemMessageText(message, conversation);
  const code = message.payload?.code;
  return code && text ? <Notice {...APPEARANCES[code]} message={text} /> : null;
}
