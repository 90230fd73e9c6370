import type { ReactElement } from 'react';

import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { Column, type StackProps } from './Stack';

export function Card({ style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook(colors => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
}));
