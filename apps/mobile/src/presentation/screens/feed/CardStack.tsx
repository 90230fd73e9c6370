import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeckItem, Swipe } from '../../../data/browsing/decks-slice';
import { commitSwipe, undoLastSwipe } from '../../../data/browsing/swipe-thunks';
import { selectIsSignedIn } from '../../../data/session/session-slice';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useServices } from '../../hooks/use-services';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { OfferComposerSheet } from '../offers/OfferComposerSheet';
import { usePhotoPrefetch } from './DeckPhoto';
import { SwipeableCard } from './SwipeableCard';
import { SwipeHint } from './SwipeHint';
import type { DeckState } from './use-deck';

/** Below this height, the column of buttons would reach the carousel's edge button. */
const MIN_FULL_CARD_HEIGHT = 516;

/** Mounts three cards at most: the next one, the top one, and the one that left last. */
export function CardStack({ deck: { deckName, items, lastSwipe } }: { deck: DeckState }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const requireSignIn = useRequireSignIn();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [isCompact, setIsCompact] = useState(false);
  const [offerItem, setOfferItem] = useState<DeckItem | null>(null);

  const [topItem, nextItem, thirdItem, fourthItem] = items;
  usePhotoPrefetch(thirdItem?.photos[0]);
  usePhotoPrefetch(fourthItem?.photos[0]);

  function submitSwipe(swipe: Swipe): void {
    haptics.triggerFeedback('impact');
    if (swipe.type === 'hide') {
      dispatch(commitSwipe(deckName, swipe));
    } else {
      requireSignIn('save', () => dispatch(commitSwipe(deckName, swipe)));
    }
  }

  const mountedItems = [nextItem, topItem, lastSwipe?.item].filter(item => item !== undefined);
  return (
    <View
      onLayout={event => setIsCompact(event.nativeEvent.layout.height < MIN_FULL_CARD_HEIGHT)}
      style={styles.stack}
    >
      {mountedItems.map(item => (
        <SwipeableCard
          key={item.id}
          item={item}
          isTop={item === topItem}
          swipeType={item === lastSwipe?.item ? lastSwipe.type : null}
          isCompact={isCompact}
          canSave={isSignedIn}
          canUndo={lastSwipe !== null || item !== topItem}
          onSwipe={type => submitSwipe({ item, type })}
          onUndo={() => dispatch(undoLastSwipe(deckName))}
          onOffer={() => requireSignIn('offer', () => setOfferItem(item))}
          onOpen={() => navigation.navigate('ListingDetail', { listingId: item.id })}
        />
      ))}
      {deckName === 'nearby' && topItem && <SwipeHint />}
      {offerItem && (
        <OfferComposerSheet
          listingId={offerItem.id}
          prefill={
            'offeredListing' in offerItem
              ? { offeredListingId: offerItem.offeredListingId, topUpDzd: offerItem.suggestedTopUpDzd }
              : undefined
          }
          onClose={() => setOfferItem(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { flex: 1, pointerEvents: 'box-none' } });
