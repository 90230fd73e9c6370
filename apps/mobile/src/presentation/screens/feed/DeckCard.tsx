import type { Coordinates } from '@tebdila/domain/geo';
import type { Listing } from '@tebdila/domain/schemas/listing';
import type { Account, PublicUser } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Column, Row } from '../../components/layout/Stack';
import { ListingStatusTag } from '../../components/listing/ListingStatusTag';
import { ModeTags } from '../../components/listing/ModeTags';
import { PricePill } from '../../components/listing/PricePill';
import { Avatar } from '../../components/member/Avatar';
import { MemberName } from '../../components/member/MemberName';
import { Rating } from '../../components/member/Rating';
import { ReliabilityTag } from '../../components/member/ReliabilityTag';
import { useDistanceLabel } from '../../hooks/use-distance-label';
import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { ThemeContext, THEMES } from '../../theme/theme';
import { DeckPhoto } from './DeckPhoto';

/** The gradient reaches its dark stop above the first line of text, which keeps 4.5:1 over a white photo. */
const SUMMARY_FADE_HEIGHT = 84;
const SUMMARY_GRADIENT_STOPS = [0, 0.4, 1];
/** The width that the row of buttons leaves on a compact card. */
const COMPACT_TAGS_WIDTH = 104;

interface DeckCardProps {
  listing: Pick<Listing, 'title' | 'priceDzd' | 'mode' | 'photos' | 'wilaya'> & {
    geo: Coordinates;
    seller: PublicUser | Account;
    status?: Listing['status'];
  };
  photoIndex?: number;
  /** Reduces the title, and leaves room for a row of buttons at the bottom. */
  isCompact?: boolean;
}

function SellerLine({ listing: { seller }, isCompact }: DeckCardProps): ReactElement {
  const hasRoomForAvatar = useWindowDimensions().fontScale <= 1;
  return (
    <Row gap="sm" style={!isCompact && styles.sellerLine}>
      {hasRoomForAvatar && <Avatar member={seller} size={isCompact ? 24 : 30} />}
      <Row gap="sm" isFlexible>
        <MemberName member={seller} />
        <Rating member={seller} />
      </Row>
      <ThemeContext value={THEMES.light}>
        <ReliabilityTag level={seller.reliability} />
      </ThemeContext>
    </Row>
  );
}

function CardSummary({ listing, isCompact }: DeckCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatWilaya, joinParts } = useFormatters();
  const distance = useDistanceLabel(listing.geo);
  const modeTags = <ModeTags mode={listing.mode} tone="glass" />;
  return (
    <Column gap="sm">
      <Row gap="xs">
        {!isCompact && modeTags}
        {listing.status === 'reserved' && (
          <ThemeContext value={THEMES.light}>
            <ListingStatusTag status="reserved" />
          </ThemeContext>
        )}
      </Row>
      <Row gap="sm" style={styles.titleLine}>
        <Column gap="xs" isFlexible>
          <Text variant={isCompact ? 'label' : 'heading'} numberOfLines={2}>
            {listing.title}
          </Text>
          <Row gap="xs">
            <Icon name="map-pin" size={14} />
            <Text variant="small" weight="medium" numberOfLines={1} style={styles.location}>
              {joinParts(distance, formatWilaya(listing.wilaya))}
            </Text>
          </Row>
        </Column>
        <Column gap="xs">
          {listing.mode === 'swap' && (
            <Text variant="caption" isCentered>
              {t('price.estimatedValue')}
            </Text>
          )}
          <PricePill priceDzd={listing.priceDzd} />
        </Column>
      </Row>
      <SellerLine listing={listing} isCompact={isCompact} />
      {isCompact && <View style={styles.compactTags}>{modeTags}</View>}
    </Column>
  );
}

/** The face of a card, without controls. It fills its parent, and is dark in every theme. */
export function DeckCard({ listing, photoIndex = 0, isCompact }: DeckCardProps): ReactElement {
  const { Gradient } = useServices().components;
  const photoUrl = listing.photos[photoIndex];
  return (
    <ThemeContext value={THEMES.media}>
      <View style={styles.card}>
        {photoUrl !== undefined && <DeckPhoto url={photoUrl} />}
        <Gradient
          colors={GRADIENTS.photoBottom}
          locations={SUMMARY_GRADIENT_STOPS}
          direction="vertical"
          style={styles.summary}
        >
          <CardSummary listing={listing} isCompact={isCompact} />
        </Gradient>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.deckCard,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: THEMES.media.colors.field,
    backgroundColor: THEMES.media.colors.card,
  },
  summary: { padding: SPACING.lg, paddingTop: SUMMARY_FADE_HEIGHT },
  titleLine: { alignItems: 'flex-end' },
  compactTags: { width: COMPACT_TAGS_WIDTH, height: SIZES.control, justifyContent: 'center' },
  location: { flexShrink: 1 },
  sellerLine: { marginTop: 2, paddingTop: 10, borderTopWidth: 1, borderColor: THEMES.media.colors.glass },
});
