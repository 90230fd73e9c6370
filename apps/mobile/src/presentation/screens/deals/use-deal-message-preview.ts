import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useGetOfferQuery } from '../../../data/api/offers-api';
import type { MessageContent } from '../../../data/outbox/message-delivery';
import { useOfferLabels } from '../offers/use-offer-labels';
import type { DealConversation } from './deal-conversation';
import { useSystemMessageText } from './use-system-message-text';

/** One line for an offer or system message in the chat list. Empty for any other message. */
export function useDealMessagePreview(message: MessageContent, conversation: DealConversation): string {
  const { t } = useTranslation();
  const { formatKind, formatTerms } = useOfferLabels();
  const systemText = useSystemMessageText(message, conversation);
  const offerId = message.type === 'offer' ? message.payload?.offerId : undefined;
  const { currentData: offer } = useGetOfferQuery(offerId ?? skipToken);
  if (offerId === undefined) {
    return systemText ?? '';
  }
  return offer
    ? t('offers.preview', { kind: formatKind(offer), terms: formatTerms(offer) })
    : t('offers.kinds.unknown');
}
