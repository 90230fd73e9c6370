import type { Offer } from '@tebdila/domain/schemas/offer';
import { formatDayAtTime } from '@tebdila/locales/date-formats';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListOfferHistoryInfiniteQuery } from '../../../data/api/offers-api';
import { IconCircle } from '../../components/base/IconCircle';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { MODE_ICONS } from '../../components/listing/listing-icons';
import { Thumbnail } from '../../components/listing/Thumbnail';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../hooks/use-formatters';
import { useNow } from '../../hooks/use-now';
import { SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { CompactQueryContent } from '../deals/CompactQueryContent';
import { LoadMoreButton } from '../deals/LoadMoreButton';
import { OfferStatusTag } from './OfferStatusTag';
import { isViewerAuthor, useOfferLabels } from './use-offer-labels';

function HistoryEntry({ offer, isLast }: { offer: Offer; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, formatMemberName, joinParts } = useFormatters();
  const { formatHeadline, formatTopUp } = useOfferLabels();
  const nowMs = useNow();
  const isOwn = isViewerAuthor(offer);
  const topUpLabel = formatTopUp(offer);
  return (
    <Row gap="md" style={styles.entry}>
      <View style={styles.rail}>
        <IconCircle icon={MODE_ICONS[offer.type]} tone={isOwn ? 'primary' : 'neutral'} size={SIZES.chip} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column isFlexible style={styles.text}>
        <Row gap="sm">
          <Text variant="label" numberOfLines={2} style={styles.headline}>
            {formatHeadline(offer)}
          </Text>
          <OfferStatusTag offer={offer} />
        </Row>
        {topUpLabel !== undefined && <Text variant="small">{topUpLabel}</Text>}
        <Text variant="caption" color="muted">
          {joinParts(
            isOwn ? t('offers.you') : formatMemberName(offer.otherMember),
            formatDayAtTime(offer.createdAt, nowMs, language),
          )}
        </Text>
      </Column>
    </Row>
  );
}

export function OfferHistorySheet({ offer, onClose }: { offer: Offer; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatExactPrice } = useFormatters();
  const query = useListOfferHistoryInfiniteQuery(offer.id);
  return (
    <Sheet
      title={t('offers.history')}
      subtitle={t('offers.askingPrice', { price: formatExactPrice(offer.listing.priceDzd) })}
      headerStart={<Thumbnail url={offer.targetItem.photo} />}
      onClose={onClose}
    >
      <CompactQueryContent query={query}>
        {({ pages }) => (
          <Column>
            {pages
              .flatMap(page => page.items)
              .map((entry, index, entries) => (
                <HistoryEntry key={entry.id} offer={entry} isLast={index === entries.length - 1} />
              ))}
            <LoadMoreButton query={query} />
          </Column>
        )}
      </CompactQueryContent>
    </Sheet>
  );
}

const useStyles = createStylesHook(colors => ({
  entry: { alignItems: 'flex-start' },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  headline: { flex: 1 },
  text: { paddingBottom: SPACING.xl },
}));
