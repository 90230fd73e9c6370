import { useNavigation } from '@react-navigation/native';
import { getOfferStatus } from '@tebdila/domain/offer-rules';
import type { Offer } from '@tebdila/domain/schemas/offer';
import { formatDay, formatTimeLeft } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column, Row } from '../../components/layout/Stack';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { useListingTitleFormatter } from '../deals/use-listing-title-formatter';
import { useReservedUntilLabel } from '../deals/use-reserved-until-label';
import { OfferStatusTag } from './OfferStatusTag';
import { useOfferLabels } from './use-offer-labels';

/** The deadline of a pending offer, the state of an accepted one's deal, or else the day of the offer. */
function useProgressLabel(offer: Offer): string | undefined {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const nowMs = useNow();
  const { reservation } = offer;
  const reservedUntilLabel = useReservedUntilLabel(reservation?.reservedUntil ?? null);
  if (reservation) {
    return reservation.outcome ? t(`deals.outcomes.${reservation.outcome}`) : reservedUntilLabel;
  }
  return getOfferStatus(offer, nowMs) === 'pending'
    ? formatTimeLeft(offer.expiresAt, nowMs, language)
    : formatDay(offer.createdAt, nowMs, language);
}

/** A summary that opens the offer's chat. */
export function OfferRow({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMemberName, joinParts } = useFormatters();
  const { formatHeadline, formatTopUp, formatTerms } = useOfferLabels();
  const formatListingTitle = useListingTitleFormatter();
  const detail = joinParts(formatMemberName(offer.otherMember), useProgressLabel(offer));
  const title = formatListingTitle(offer.targetItem);
  const topUpLabel = formatTopUp(offer);
  const status = getOfferStatus(offer, useNow());
  return (
    <Touchable
      role="link"
      aria-label={joinParts(title, formatTerms(offer), t(`offers.statuses.${status}`), detail)}
      onPress={() => navigation.navigate('Chat', { conversationId: offer.conversationId })}
    >
      <Row gap="md">
        <Thumbnail url={offer.targetItem.photo} size={68} />
        <Column isFlexible>
          <Row gap="sm">
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            <OfferStatusTag offer={offer} />
          </Row>
          <Text variant="button" numberOfLines={2}>
            {formatHeadline(offer)}
          </Text>
          {topUpLabel !== undefined && (
            <Text variant="small" weight="bold" color="primary">
              {topUpLabel}
            </Text>
          )}
          <Text variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
