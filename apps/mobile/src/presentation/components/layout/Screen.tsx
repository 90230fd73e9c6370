import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';
import { Column } from './Stack';

interface ScreenProps {
  /** `canvas` goes behind cards. */
  background?: 'background' | 'canvas' | 'card';
  /** Set when a photo or gradient runs under the status bar. The screen then applies the top inset itself. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, top inset and status bar style. */
export function Screen({
  background = 'background',
  isUnderStatusBar = false,
  children,
}: ScreenProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const barStyle = isUnderStatusBar || colorScheme === 'dark' ? 'light-content' : 'dark-content';

  return (
    <Column
      isFlexible
      style={{ backgroundColor: colors[background], paddingTop: isUnderStatusBar ? 0 : insets.top }}
    >
      {isFocused && <StatusBar barStyle={barStyle} />}
      {children}
    </Column>
  );
}
