import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectUserId } from '../../../data/session/session-slice';
import { Text } from '../../components/base/Text';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useAppSelector } from '../../hooks/use-store';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { DealCards } from '../deals/DealCards';
import { SimilarListings } from '../listing-grid/SimilarListings';
import { BuyerFooter } from './BuyerFooter';
import { CategoryTag } from './CategoryTag';
import { CARD_OVERLAP, usePhotoHeight } from './detail-layout';
import { DetailPhotos } from './DetailPhotos';
import { DetailToolbar } from './DetailToolbar';
import type { ListingDetailProps } from './listing-detail-props';
import { OwnerFooter } from './OwnerFooter';
import { PendingOffersLink } from './PendingOffersLink';
import { SellerCard } from './SellerCard';
import { SummaryCard } from './SummaryCard';
import { SwapMatchesLink } from './SwapMatchesLink';
import { WishesCard } from './WishesCard';

export function DetailContent({
  listing,
  detail,
  notice,
}: ListingDetailProps & { notice: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photoHeight = usePhotoHeight();
  const isOwner = useAppSelector(selectUserId) === listing.sellerId;
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  const { photos, status, description } = listing;
  const pendingOfferCount = detail?.pendingOfferCount ?? 0;
  const toolbarHeight = insets.top + SIZES.touchTarget + 2 * SPACING.sm;
  const visiblePhotoHeight = photoHeight - CARD_OVERLAP - toolbarHeight;

  return (
    <Screen background="canvas" isUnderStatusBar>
      <DetailToolbar listing={listing} isOwner={isOwner} isOpaque={isPastPhoto} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setIsPastPhoto(event.nativeEvent.contentOffset.y > visiblePhotoHeight)}
      >
        <DetailPhotos urls={photos} height={photoHeight} />
        <Column gap="md" style={[styles.cards, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <SummaryCard listing={listing} />
          {notice}
          {status === 'sold' && !detail?.reservation && (
            <Notice tone="primary" icon="handshake" message={t('listingDetail.sold')} />
          )}
          {status === 'archived' && (
            <Notice tone="primary" icon="archive" message={t('listingDetail.archived')} />
          )}
          {detail && <DealCards listing={detail} />}
          {pendingOfferCount > 0 && <PendingOffersLink offerCount={pendingOfferCount} />}
          {isOwner && <SwapMatchesLink listing={listing} />}
          <WishesCard listing={listing} />
          {!isOwner && <SellerCard seller={listing.seller} />}
          <Card gap="sm">
            <Row gap="sm" style={styles.descriptionHeader}>
              <Text role="heading" variant="label">
                {t('listingFields.description')}
              </Text>
              <CategoryTag category={listing.category} />
            </Row>
            <Text selectable isAlignedByScript color={description ? 'text' : 'muted'}>
              {description || t('listingDetail.noDescription')}
            </Text>
          </Card>
          {!isOwner && <SimilarListings listing={listing} />}
        </Column>
      </ScrollView>
      {isOwner ? (
        <OwnerFooter listing={listing} detail={detail} />
      ) : (
        <BuyerFooter listing={listing} detail={detail} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { marginTop: -CARD_OVERLAP, paddingHorizontal: SCREEN_MARGIN },
  descriptionHeader: { justifyContent: 'space-between' },
});
