import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectUserId } from '../../../data/session/session-slice';
import { Tag } from '../../components/base/Tag';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { useAppSelector } from '../../hooks/use-store';
import { GRADIENTS } from '../../theme/colors';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { ReservationCard } from '../deals/ReservationCard';
import { SimilarListings } from '../listing-grid/SimilarListings';
import { PhotoPager } from '../photo-viewer/PhotoPager';
import { ProgressivePhoto } from '../photo-viewer/ProgressivePhoto';
import { BuyerFooter } from './BuyerFooter';
import { CategoryTag } from './CategoryTag';
import { DetailToolbar } from './DetailToolbar';
import type { ListingDetailProps } from './listing-detail-props';
import { OwnerFooter } from './OwnerFooter';
import { PendingOffersLink } from './PendingOffersLink';
import { SellerCard } from './SellerCard';
import { SummaryCard } from './SummaryCard';
import { SwapMatchesLink } from './SwapMatchesLink';
import { WishesCard } from './WishesCard';

const PHOTO_ASPECT_RATIO = 0.95;
const MAX_PHOTO_HEIGHT_FRACTION = 0.5;
/** How far the summary card extends over the photo. */
const CARD_OVERLAP = 56;

export function DetailContent({
  listing,
  detail,
  notice,
}: ListingDetailProps & { notice: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { Gradient } = useServices().components;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isOwner = useAppSelector(selectUserId) === listing.sellerId;
  const [photoIndex, setPhotoIndex] = useState(0);
  const [isPastPhoto, setIsPastPhoto] = useState(false);

  const { photos, status, description } = listing;
  // An edit can remove the photo that was showing.
  const index = Math.min(photoIndex, photos.length - 1);
  const photoHeight = Math.min(width / PHOTO_ASPECT_RATIO, height * MAX_PHOTO_HEIGHT_FRACTION);
  const toolbarHeight = insets.top + SIZES.touchTarget + 2 * SPACING.sm;
  const visiblePhotoHeight = photoHeight - CARD_OVERLAP - toolbarHeight;

  function renderCardPhoto(url: string): ReactElement {
    const previewRendition = url === photos[0] ? 'thumbnail' : 'card';
    return (
      <ProgressivePhoto url={url} previewRendition={previewRendition} rendition="card" resizeMode="cover" />
    );
  }

  function openViewer(): void {
    navigation.navigate('PhotoViewer', { urls: photos, initialIndex: index });
  }

  return (
    <Screen background="canvas" isUnderStatusBar>
      <DetailToolbar listing={listing} isOwner={isOwner} isOpaque={isPastPhoto} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => setIsPastPhoto(event.nativeEvent.contentOffset.y > visiblePhotoHeight)}
      >
        <View style={{ height: photoHeight }}>
          <PhotoPager
            urls={photos}
            index={index}
            onIndexChange={setPhotoIndex}
            renderPhoto={renderCardPhoto}
            onPress={openViewer}
          />
          <Gradient
            colors={GRADIENTS.photoTop}
            direction="vertical"
            style={[styles.topGradient, { height: toolbarHeight }]}
          />
          <Touchable aria-label={t('photos.openFullScreen')} onPress={openViewer} style={styles.counter}>
            <Tag
              tone="scrim"
              icon="maximize-2"
              label={
                photos.length > 1
                  ? t('photos.counter', { position: index + 1, total: photos.length })
                  : t('photos.zoomIn')
              }
            />
          </Touchable>
        </View>

        <Column gap="md" style={[styles.cards, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <SummaryCard listing={listing} />
          {notice}
          {status === 'sold' && !detail?.reservation && (
            <Notice tone="primary" icon="handshake" message={t('listingDetail.sold')} />
          )}
          {status === 'archived' && (
            <Notice tone="primary" icon="archive" message={t('listingDetail.archived')} />
          )}
          {detail && <ReservationCard listing={detail} />}
          {isOwner && <PendingOffersLink listing={listing} />}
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
            <Text selectable color={description ? 'text' : 'muted'}>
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
  topGradient: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
  counter: {
    position: 'absolute',
    end: SCREEN_MARGIN,
    bottom: CARD_OVERLAP,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  cards: { marginTop: -CARD_OVERLAP, paddingHorizontal: SCREEN_MARGIN },
  descriptionHeader: { justifyContent: 'space-between' },
});
