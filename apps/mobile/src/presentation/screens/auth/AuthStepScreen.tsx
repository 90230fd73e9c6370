import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../components/base/Icon';
import { Text } from '../../components/base/Text';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

interface AuthStepScreenProps {
  icon: IconName;
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** The layout of each step that follows the sign-in screen. */
export function AuthStepScreen({ icon, title, subtitle, children }: AuthStepScreenProps): ReactElement {
  const { Gradient } = useServices().components;
  return (
    <Screen>
      <ScreenHeader />
      <ScrollBody>
        <Gradient colors={GRADIENTS.brand} direction="diagonal" style={styles.iconTile}>
          <Icon name={icon} size={26} color="white" />
        </Gradient>
        <Column gap="xs">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text color="muted">{subtitle}</Text>
        </Column>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  iconTile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.card,
  },
});
