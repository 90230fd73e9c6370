import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '../../theme/colors';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;

const VARIANTS = {
  primary: { foreground: 'onPrimary', fill: 'primary' },
  tinted: TONES.primary,
  neutral: { foreground: 'text', fill: 'field' },
  accept: { foreground: 'white', fill: 'accept' },
  danger: { foreground: 'white', fill: 'badge' },
  link: { foreground: 'primary', fill: 'transparent' },
} as const;

const DISABLED_LINK_TONE = { foreground: 'muted', fill: 'transparent' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  endIcon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  endIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  // The label of a disabled button says why it is disabled, so it keeps its contrast.
  const disabledTone = variant === 'link' ? DISABLED_LINK_TONE : TONES.neutral;
  const { foreground, fill } = isDisabled ? disabledTone : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
      <Text
        variant={isCompact ? 'small' : 'button'}
        weight="bold"
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
      {endIcon && <Icon name={endIcon} size={ICON_SIZE} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  link: { paddingHorizontal: SPACING.xs },
  label: { flexShrink: 1 },
});
