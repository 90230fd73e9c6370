import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';

import { Wordmark } from '../../components/brand/Wordmark';
import { useServices } from '../../hooks/use-services';
import { GRADIENTS } from '../../theme/colors';

/** It has no tagline, because the stored language has not been read yet. */
export function SplashScreen(): ReactElement {
  const { Gradient } = useServices().components;
  return (
    <Gradient colors={GRADIENTS.brand} direction="diagonal" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Wordmark />
    </Gradient>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
