import { getOfferStatus } from '@tebdila/domain/offer-rules';
import type { Offer } from '@tebdila/domain/schemas/offer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetOfferQuery } from '../../../data/api/offers-api';
import { Button } from '../../components/base/Button';
import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { SIZES, SPACING } from '../../theme/metrics';
import { CompactQueryContent } from '../deals/CompactQueryContent';
import { CountdownTag } from '../deals/CountdownTag';
import { OfferActionSheet, type OfferSelection } from './OfferActionSheet';
import { OfferButtons } from './OfferButtons';
import { OfferHistorySheet } from './OfferHistorySheet';
import { OfferStatusTag } from './OfferStatusTag';
import { OfferTermsView } from './OfferTermsView';
import { isViewerAuthor, useOfferLabels } from './use-offer-labels';

function ClosedOfferContent({ offer }: { offer: Offer }): ReactElement {
  const { formatHeadline, formatTopUp } = useOfferLabels();
  const topUpLabel = formatTopUp(offer);
  return (
    <Row gap="sm">
      <Icon name={MODE_ICONS[offer.type]} size={SIZES.smallIcon} color="muted" />
      <Column isFlexible>
        <Text color="muted" numberOfLines={1} style={styles.closedTerms}>
          {formatHeadline(offer)}
        </Text>
        {topUpLabel !== undefined && (
          <Text variant="caption" color="muted">
            {topUpLabel}
          </Text>
        )}
      </Column>
      <OfferStatusTag offer={offer} />
    </Row>
  );
}

interface OpenOfferContentProps {
  offer: Offer;
  onSelect: (selection: OfferSelection) => void;
  onOpenHistory: () => void;
}

function OpenOfferContent({ offer, onSelect, onOpenHistory }: OpenOfferContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatMemberName } = useFormatters();
  const { formatKind } = useOfferLabels();
  const isPending = offer.status === 'pending';
  return (
    <>
      <Row gap="sm">
        <Text variant="label" style={styles.kind}>
          {formatKind(offer)}
        </Text>
        {isPending ? <CountdownTag deadline={offer.expiresAt} /> : <OfferStatusTag offer={offer} />}
      </Row>
      <OfferTermsView offer={offer} />
      {isPending && isViewerAuthor(offer) && (
        <Text variant="small" weight="medium">
          {t('offers.awaitingAnswer', { name: formatMemberName(offer.otherMember) })}
        </Text>
      )}
      <OfferButtons offer={offer} layout="stacked" onSelect={onSelect} />
      {offer.historyCount > 1 && (
        <Button
          label={t('common.labelWithCount', { label: t('offers.history'), total: offer.historyCount })}
          variant="link"
          isCompact
          onPress={onOpenHistory}
          style={styles.historyButton}
        />
      )}
    </>
  );
}

function LoadedOfferCard({ offer }: { offer: Offer }): ReactElement {
  const [selection, setSelection] = useState<OfferSelection | null>(null);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const status = getOfferStatus(offer, useNow());
  return (
    <>
      {status === 'pending' || status === 'accepted' ? (
        <OpenOfferContent
          offer={offer}
          onSelect={setSelection}
          onOpenHistory={() => setIsHistoryOpen(true)}
        />
      ) : (
        <ClosedOfferContent offer={offer} />
      )}
      {selection && <OfferActionSheet {...selection} onClose={() => setSelection(null)} />}
      {isHistoryOpen && <OfferHistorySheet offer={offer} onClose={() => setIsHistoryOpen(false)} />}
    </>
  );
}

/** An offer in a chat. It collapses to one row once it has ended without a deal. */
export function OfferCard({ offerId }: { offerId: string }): ReactElement {
  const query = useGetOfferQuery(offerId);
  return (
    <Card gap="sm" style={styles.card}>
      <CompactQueryContent query={query}>
        {offer => <LoadedOfferCard key={offer.id} offer={offer} />}
      </CompactQueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  kind: { flex: 1 },
  closedTerms: { textDecorationLine: 'line-through' },
  historyButton: { marginBottom: -SPACING.sm, marginTop: -SPACING.xs },
});
