import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../device-components';

/** Fractions of the width and height. The library does not mirror them in a right-to-left layout. */
const ENDPOINTS = {
  horizontal: { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
  vertical: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
  // iOS treats a start of exactly (0, 0) as unset, and draws from (0.5, 0).
  diagonal: { start: { x: 0.001, y: 0 }, end: { x: 1, y: 1 } },
};

/** A `View` does the layout, because the library's iOS view clips its children and its shadow. */
export function Gradient({ colors, direction, locations, style, children }: GradientProps): ReactElement {
  const { borderRadius } = StyleSheet.flatten([style]);
  return (
    <View style={style}>
      <LinearGradient
        {...ENDPOINTS[direction]}
        colors={[...colors]}
        locations={locations && [...locations]}
        style={[styles.background, { borderRadius }]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
