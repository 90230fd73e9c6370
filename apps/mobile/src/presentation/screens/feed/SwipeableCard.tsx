import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useReducedMotion, withSpring } from 'react-native-reanimated';

import type { DeckItem } from '../../../data/browsing/decks-slice';
import type { SwipeType } from '../../../data/browsing/swipes-slice';
import { useDistanceLabel } from '../../hooks/use-distance-label';
import { useFormatters } from '../../hooks/use-formatters';
import { RADII } from '../../theme/metrics';
import { DeckButtons, type DeckButtonsProps } from './DeckButtons';
import { DeckCard } from './DeckCard';
import { usePhotoPrefetch } from './DeckPhoto';
import { MatchBanner } from './MatchBanner';
import { PhotoControls } from './PhotoControls';
import { SwipeStamp } from './SwipeStamp';
import { useSwipeGesture } from './use-swipe-gesture';

const TILT_AT_COMMIT_DEG = 6;
const MAX_TILT_DEG = 10;
const NEXT_CARD_SCALE = 0.96;
const SCALE_SPRING = { duration: 280 };

// A swipe renders all three cards, and only the new one needs its face drawn.
const MemoizedDeckCard = memo(DeckCard);

interface SwipeableCardProps extends DeckButtonsProps {
  item: DeckItem;
  isTop: boolean;
  /** Set on the card that left last. It stays mounted off screen, from where an undo brings it back. */
  swipeType: SwipeType | null;
  canSave: boolean;
  onOpen: () => void;
}

/** What a screen reader says for the face of a card. */
function useCardLabel({ title, priceDzd, mode, status, geo, seller }: DeckItem): string {
  const { t } = useTranslation();
  const { formatPrice, formatMemberName, joinParts } = useFormatters();
  return joinParts(
    title,
    mode === 'swap' && t('price.estimatedValue'),
    formatPrice(priceDzd),
    mode !== 'cash' && t('modes.swap'),
    status === 'reserved' && t('listingStatuses.reserved'),
    useDistanceLabel(geo),
    formatMemberName(seller),
    seller.verified === 'approved' && t('member.verified'),
    t(`member.reliability.${seller.reliability}`),
  );
}

export function SwipeableCard({
  item,
  isTop,
  swipeType,
  canSave,
  canUndo,
  isCompact,
  onOpen,
  onSwipe,
  onUndo,
  onOffer,
}: SwipeableCardProps): ReactElement {
  const label = useCardLabel(item);
  const [selectedPhotoIndex, setSelectedPhotoIndex] = useState(0);
  // A reload can bring the listing back with fewer photos.
  const photoIndex = Math.min(selectedPhotoIndex, item.photos.length - 1);
  usePhotoPrefetch(isTop ? item.photos[photoIndex + 1] : undefined);

  const { gesture, offsetX, offsetY, progress, runUnlessDragged } = useSwipeGesture({
    listingId: item.id,
    isEnabled: isTop,
    swipeType,
    canSave,
    onSwipe,
  });
  const maxTiltDeg = useReducedMotion() ? 0 : MAX_TILT_DEG;
  const scale = isTop || swipeType ? 1 : NEXT_CARD_SCALE;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: `${clamp(progress.get() * TILT_AT_COMMIT_DEG, -maxTiltDeg, maxTiltDeg)}deg` },
      { scale: withSpring(scale, SCALE_SPRING) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID="deck-card"
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.inactive, animatedStyle]}
      >
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => runUnlessDragged(onOpen)}
          style={styles.face}
        >
          <MemoizedDeckCard listing={item} photoIndex={photoIndex} isCompact={isCompact} />
        </Pressable>
        <PhotoControls
          photoCount={item.photos.length}
          photoIndex={photoIndex}
          hasBanner={'offeredListing' in item}
          onChange={setSelectedPhotoIndex}
        />
        {'offeredListing' in item && <MatchBanner match={item} onOffer={() => runUnlessDragged(onOffer)} />}
        <DeckButtons
          isCompact={isCompact}
          canUndo={canUndo}
          onUndo={() => runUnlessDragged(onUndo)}
          onSwipe={type => runUnlessDragged(() => onSwipe(type))}
          onOffer={() => runUnlessDragged(onOffer)}
        />
        <SwipeStamp type="save" progress={progress} />
        <SwipeStamp type="hide" progress={progress} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: RADII.deckCard },
  inactive: { pointerEvents: 'none' },
  face: { flex: 1 },
});
