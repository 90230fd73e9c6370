import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Column } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

interface GradientBannerProps {
  icon: IconName;
  title: string;
  message: string;
}

export function GradientBanner({ icon, title, message }: GradientBannerProps): ReactElement {
  const { Gradient } = useServices().components;
  return (
    <Gradient colors={GRADIENTS.price} direction="diagonal" style={styles.banner}>
      <Icon name={icon} size={42} color="white" />
      <Column isFlexible>
        <Text role="heading" variant="heading" color="white">
          {title}
        </Text>
        <Text variant="small" color="white">
          {message}
        </Text>
      </Column>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
});
