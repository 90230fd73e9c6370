import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

export function RootProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* Preloading can show the iOS keyboard for a moment over the splash. */}
      <KeyboardProvider preload={false}>{children}</KeyboardProvider>
    </SafeAreaProvider>
  );
}
