import { formatDeadline } from '@tebdila/locales/date-formats';
import { useTranslation } from 'react-i18next';

import type { MessageContent } from '../../../data/outbox/message-delivery';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import type { DealConversation } from './deal-conversation';

/** The sentence for a system message, from the viewer's side. Undefined for a code that this version does not know. */
export function useSystemMessageText(
  message: MessageContent,
  conversation: DealConversation,
): string | undefined {
  const { t } = useTranslation();
  const { language, formatMemberName } = useFormatters();
  const nowMs = useNow();
  const { otherMember, buyerId } = conversation;
  const reservedUntil = message.payload?.reservedUntil;
  const values = {
    name: formatMemberName(otherMember),
    deadline: reservedUntil ? formatDeadline(reservedUntil, nowMs, language) : '',
  };

  const code = message.payload?.code;
  const holder = otherMember.id === buyerId ? 'other' : 'viewer';
  const actor = otherMember.id === message.senderId ? 'other' : 'viewer';
  switch (code) {
    case 'offer_accepted':
    case 'reservation_created':
    case 'waitlist_promoted':
      return t(`dealEvents.${code}.${holder}`, values);
    case 'offer_declined':
    case 'offer_withdrawn':
      return t(`dealEvents.${code}.${message.senderId === null ? 'automatic' : actor}`, values);
    case 'reservation_released':
    case 'reservation_declined':
      return t(`dealEvents.${code}.${actor}`, values);
    case 'offer_expired':
    case 'reservation_lapsed':
    case 'reservation_cancelled':
    case 'deal_completed':
    case 'listing_sold':
      return t(`dealEvents.${code}`);
    default:
      return undefined;
  }
}
