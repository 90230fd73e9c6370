import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/base/Icon';
import { Touchable } from '../../components/base/Touchable';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

const EDGE_ICONS = { previous: 'chevron-left', next: 'chevron-right' } as const;
const EDGE_BUTTON_TOP = 104;
const EDGE_BUTTON_TOP_UNDER_BANNER = 132;

interface EdgeButtonProps {
  direction: keyof typeof EDGE_ICONS;
  top: number;
  onPress: () => void;
}

function EdgeButton({ direction, top, onPress }: EdgeButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(`deck.${direction}Photo`)}
      onPress={onPress}
      style={[styles.target, styles[direction], { top }]}
    >
      <View style={[styles.tab, styles[`${direction}Tab`]]}>
        <Icon name={EDGE_ICONS[direction]} color="white" />
      </View>
    </Touchable>
  );
}

interface PhotoControlsProps {
  photoCount: number;
  photoIndex: number;
  hasBanner: boolean;
  onChange: (photoIndex: number) => void;
}

/** The position bars and edge buttons of a card's carousel. */
export function PhotoControls({
  photoCount,
  photoIndex,
  hasBanner,
  onChange,
}: PhotoControlsProps): ReactElement | null {
  const styles = useStyles();
  const { Gradient } = useServices().components;
  if (photoCount < 2) {
    return null;
  }
  const top = hasBanner ? EDGE_BUTTON_TOP_UNDER_BANNER : EDGE_BUTTON_TOP;
  return (
    <>
      <Gradient colors={GRADIENTS.photoTop} direction="vertical" style={styles.bars}>
        {Array.from({ length: photoCount }, (_, index) => (
          <View key={index} style={[styles.bar, index !== photoIndex && styles.inactiveBar]} />
        ))}
      </Gradient>
      {photoIndex > 0 && (
        <EdgeButton direction="previous" top={top} onPress={() => onChange(photoIndex - 1)} />
      )}
      {photoIndex < photoCount - 1 && (
        <EdgeButton direction="next" top={top} onPress={() => onChange(photoIndex + 1)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  bars: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    height: SIZES.control,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
    pointerEvents: 'none',
  },
  bar: { flex: 1, height: 3, borderRadius: RADII.round, backgroundColor: colors.white },
  inactiveBar: { opacity: 0.4 },
  target: { position: 'absolute', width: 56, height: 56, justifyContent: 'center' },
  previous: { start: 0, alignItems: 'flex-start' },
  next: { end: 0, alignItems: 'flex-end' },
  tab: {
    width: 30,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  previousTab: { borderTopEndRadius: RADII.field, borderBottomEndRadius: RADII.field },
  nextTab: { borderTopStartRadius: RADII.field, borderBottomStartRadius: RADII.field },
}));
