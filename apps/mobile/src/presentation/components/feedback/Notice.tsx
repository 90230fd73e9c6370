import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '../../theme/colors';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { Row } from '../layout/Stack';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** A tinted line of information with an optional action. */
export function Notice({ tone, icon, message, action, style }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, fill } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <Text aria-live="polite" variant="small" weight="medium" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="small" weight="bold" color={foreground} isCentered style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.field },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '36%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
