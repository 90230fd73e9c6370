import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FadeInView } from '../../components/feedback/FadeInView';
import { Notice } from '../../components/feedback/Notice';
import { useAppSelector } from '../../hooks/use-store';
import { SPACING } from '../../theme/metrics';

/** Explains the two gestures over the first card. Renders nothing after the first swipe. */
export function SwipeHint(): ReactElement | null {
  const { t } = useTranslation();
  const hasSwipeHint = useAppSelector(state => state.preferences.hasSwipeHint);
  if (!hasSwipeHint) {
    return null;
  }
  return (
    <FadeInView style={styles.position}>
      <Notice tone="primary" icon="move-horizontal" message={t('deck.swipeHint')} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    top: SPACING.xxl,
    start: SPACING.lg,
    end: SPACING.lg,
    pointerEvents: 'none',
  },
});
