import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { undoLastSwipe } from '../../../data/browsing/swipe-thunks';
import { setSaveError } from '../../../data/browsing/swipes-slice';
import { EmptyState, type EmptyStateProps } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { useFormatters } from '../../hooks/use-formatters';
import { useAppDispatch, useAppSelector } from '../../hooks/use-store';
import { useToast } from '../../hooks/use-toast';
import { CardStack } from './CardStack';
import { DeckSkeleton } from './DeckSkeleton';
import type { DeckState } from './use-deck';

interface DeckProps {
  deck: DeckState;
  /** Shown when no card is left. Its secondary action is to undo the last swipe, or else to reload. */
  emptyState: Omit<EmptyStateProps, 'secondaryAction'>;
}

/** A save is sent after its card has left, so a refusal is shown as a toast. */
function useSaveErrorToast(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatError } = useFormatters();
  const { showToast } = useToast();
  const saveError = useAppSelector(state => state.browsing.swipes.saveError);

  useEffect(() => {
    if (saveError) {
      showToast({ message: t('deck.saveRefused', { reason: formatError(saveError) }), tone: 'danger' });
      dispatch(setSaveError(null));
    }
  }, [dispatch, formatError, saveError, showToast, t]);
}

function DeckEnd({ deck, emptyState }: DeckProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (deck.error) {
    return <ErrorState error={deck.error} onRetry={deck.reloadDeck} />;
  }
  return (
    <EmptyState
      {...emptyState}
      secondaryAction={
        deck.lastSwipe
          ? { label: t('deck.undo'), icon: 'undo-2', onPress: () => dispatch(undoLastSwipe(deck.deckName)) }
          : { label: t('feed.checkAgain'), isLoading: deck.isReloading, onPress: deck.reloadDeck }
      }
    />
  );
}

/** The stack stays mounted above the other states, so that the last card can still leave and return. */
export function Deck({ deck, emptyState }: DeckProps): ReactElement {
  const bottomInset = useBottomInset();
  const isEmpty = deck.items.length === 0;
  useSaveErrorToast();

  return (
    <Column isFlexible>
      {isEmpty && !deck.isLoading && (
        <ScrollBody>
          <DeckEnd deck={deck} emptyState={emptyState} />
        </ScrollBody>
      )}
      <View style={[styles.cardArea, { bottom: bottomInset }]}>
        {isEmpty && deck.isLoading && <DeckSkeleton />}
        <CardStack deck={deck} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  cardArea: { position: 'absolute', top: 0, start: 10, end: 10, pointerEvents: 'box-none' },
});
