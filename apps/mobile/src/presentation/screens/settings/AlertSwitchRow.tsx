import type { AlertSettings } from '@tebdila/domain/schemas/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useUpdateAccountMutation } from '../../../data/api/users-api';
import { Icon, type IconName } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Touchable } from '../../components/base/Touchable';
import { Column } from '../../components/layout/Stack';
import { useIsRtl } from '../../hooks/use-services';
import { useToast } from '../../hooks/use-toast';
import { MOTION, RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const ALERT_ICONS: Record<keyof AlertSettings, IconName> = {
  swapMatches: 'repeat-2',
  savedSearches: 'search',
  priceDrops: 'trending-down',
};

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const onOffset = useIsRtl() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: MOTION.fadeInMs }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.border }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.muted }, thumbStyle]}
      />
    </View>
  );
}

interface AlertSwitchRowProps {
  alert: keyof AlertSettings;
  isEnabled: boolean;
}

/** The whole row is the switch. It moves at once, and moves back if the server does not save the change. */
export function AlertSwitchRow({ alert, isEnabled }: AlertSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [updateAccount, update] = useUpdateAccountMutation();
  const pendingValue = update.isLoading ? update.originalArgs?.alerts?.[alert] : undefined;
  const isOn = pendingValue ?? isEnabled;
  const label = t(`settings.alerts.${alert}`);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() =>
        updateAccount({ alerts: { [alert]: !isOn } })
          .unwrap()
          .catch(showError)
      }
      style={styles.row}
    >
      <Icon name={ALERT_ICONS[alert]} />
      <Column isFlexible>
        <Text weight="medium">{label}</Text>
        <Text variant="caption" color="muted">
          {t(`settings.alertHints.${alert}`)}
        </Text>
      </Column>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADII.round },
});
