import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsRtl } from '../../hooks/use-services';
import type { ColorName } from '../../theme/colors';
import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export type IconName = LucideIconName;

/** Icons that point along the reading direction, and are mirrored in a right-to-left layout. */
const DIRECTIONAL_ICONS = new Set<IconName>([
  'chevron-left',
  'chevron-right',
  'arrow-left',
  'arrow-right',
  'log-in',
  'log-out',
  'send-horizontal',
  'reply',
]);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = SIZES.icon, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const isMirrored = useIsRtl() && DIRECTIONAL_ICONS.has(name);
  return (
    <Lucide aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && styles.mirrored} />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
