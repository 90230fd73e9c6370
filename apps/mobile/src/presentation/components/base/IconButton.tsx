import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '../../theme/colors';
import { DISABLED_OPACITY, RADII, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  field: { foreground: 'text', fill: 'field' },
  plain: { foreground: 'text', fill: 'transparent' },
  primary: { foreground: 'onPrimary', fill: 'primary' },
  scrim: TONES.scrim,
} as const;

interface IconButtonProps {
  /** A Lucide name, or an element such as a `FilledIcon`. */
  icon: IconName | ReactElement;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'field',
  badgeCount = 0,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, fill } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('common.labelWithCount', { label, total: badgeCount }) : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled, { backgroundColor: colors[fill] }, style]}
    >
      {typeof icon === 'string' ? <Icon name={icon} color={foreground} /> : icon}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: -3, end: -3 },
});
