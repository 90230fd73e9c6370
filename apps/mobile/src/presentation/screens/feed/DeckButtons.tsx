import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SwipeType } from '../../../data/browsing/swipes-slice';
import { FilledIcon } from '../../components/base/FilledIcon';
import { IconButton } from '../../components/base/IconButton';
import { SHADOWS } from '../../theme/colors';
import { SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { CARD_SUMMARY_HEIGHT } from './DeckPhoto';

export interface DeckButtonsProps {
  /** Lays the buttons out in a row under the summary, on a card that is too short for the column. */
  isCompact: boolean;
  canUndo: boolean;
  onUndo: () => void;
  onSwipe: (type: SwipeType) => void;
  onOffer: () => void;
}

/** The buttons have the same position on every card, so that repeated taps need no aiming. */
export function DeckButtons({
  isCompact,
  canUndo,
  onUndo,
  onSwipe,
  onOffer,
}: DeckButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const variant = isCompact ? 'field' : 'scrim';
  return (
    <View style={[styles.column, isCompact && styles.row]}>
      <IconButton
        icon="undo-2"
        label={t('deck.undo')}
        variant={variant}
        isDisabled={!canUndo}
        onPress={onUndo}
      />
      <IconButton icon="x" label={t('deck.hide')} variant={variant} onPress={() => onSwipe('hide')} />
      <IconButton icon="handshake" label={t('deck.offer')} variant={variant} onPress={onOffer} />
      <IconButton
        icon={<FilledIcon name="heart" size={26} />}
        label={t('deck.save')}
        onPress={() => onSwipe('save')}
        style={styles.saveButton}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  column: {
    position: 'absolute',
    end: SPACING.md,
    bottom: CARD_SUMMARY_HEIGHT,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', bottom: SPACING.lg },
  saveButton: {
    width: SIZES.control,
    height: SIZES.control,
    backgroundColor: colors.white,
    boxShadow: SHADOWS.floating,
  },
}));
