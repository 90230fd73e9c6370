import type { DeviceComponents } from '@tebdila/mobile/src/services/device-components';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** For renderers without an on-screen keyboard. */
export const keyboardlessComponents = {
  KeyboardAvoidingView: View,
  KeyboardAwareScrollView: ScrollView,
  KeyboardStickyView: ({ children }): ReactNode => children,
} satisfies Partial<DeviceComponents>;
