import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, StyleProp, ViewStyle } from 'react-native';

export type GradientProps = PropsWithChildren<{
  colors: readonly string[];
  /** Physical direction, which right-to-left layouts do not mirror. */
  direction: 'horizontal' | 'vertical' | 'diagonal';
  /** One stop from 0 to 1 for each entry of `colors`. Evenly spaced by default. */
  locations?: readonly number[];
  style?: StyleProp<ViewStyle>;
}>;

/** Visible while mounted: a dialog on Android, an inline control on iOS. Uses a 24-hour clock. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  /** IANA name of the time zone in which `value` is displayed. */
  timeZone: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a dialog closes, after `onChange` if the user confirmed. The caller then unmounts the picker. */
  onDismiss: () => void;
}

export type KeyboardAvoidingViewProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

export type KeyboardAwareScrollViewProps = ScrollViewProps & {
  /** Distance in points to keep between the focused input and the keyboard. */
  bottomOffset?: number;
};

/** Components whose libraries run on a phone only. */
export interface DeviceComponents {
  /** Wraps the app. Provides safe-area insets and keyboard events. */
  RootProvider: ComponentType<PropsWithChildren>;
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Pads its bottom edge by the height that the keyboard covers. */
  KeyboardAvoidingView: ComponentType<KeyboardAvoidingViewProps>;
  /** Scrolls the focused input above the keyboard. */
  KeyboardAwareScrollView: ComponentType<KeyboardAwareScrollViewProps>;
  /** Moves its children up with the keyboard. `bottomInset` is the part of its height that the keyboard may cover. */
  KeyboardStickyView: ComponentType<PropsWithChildren<{ bottomInset: number }>>;
}
