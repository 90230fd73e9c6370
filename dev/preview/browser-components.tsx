import { formatTimePattern } from '@tebdila/locales/date-formats';
import type {
  DateTimePickerProps,
  DeviceComponents,
  GradientProps,
} from '@tebdila/mobile/src/services/device-components';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { keyboardlessComponents } from '../stand-ins/keyboardless-components';
import { browserLayoutDirection } from './browser-layout-direction';

const GRADIENT_DIRECTIONS = { horizontal: 'to right', vertical: 'to bottom', diagonal: 'to bottom right' };
const MIN_NOTCHED_HEIGHT = 780;
const NOTCHED_INSETS = { top: 47, bottom: 24, left: 0, right: 0 };
const PLAIN_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

function RootProvider({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  // react-native-web resolves start and end from the `dir` prop of an ancestor.
  const directionProps = { dir: browserLayoutDirection.getDirection(), style: { flex: 1 } };
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS}>
        <View {...directionProps}>{children}</View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function Gradient({ colors, direction, locations, style, children }: GradientProps): ReactElement {
  const stops = colors.map(
    (color, index) => `${color} ${100 * (locations?.[index] ?? index / (colors.length - 1))}%`,
  );
  const background: object = {
    backgroundImage: `linear-gradient(${GRADIENT_DIRECTIONS[direction]}, ${stops.join()})`,
  };
  return <View style={[background, style]}>{children}</View>;
}

/** Shows Algerian time, the only zone that the app passes. */
function DateTimePicker({
  mode,
  value,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = {
    date: formatTimePattern(value, 'YYYY-MM-DD', 'en'),
    time: formatTimePattern(value, 'HH:mm', 'en'),
  };

  function changePart(text: string): void {
    const nextParts = { ...parts, [mode]: text || parts[mode] };
    onChange(new Date(`${nextParts.date}T${nextParts.time}+01:00`));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      key={mode}
      onChange={event => changePart(event.target.value)}
      style={{ padding: 12, fontSize: 16, colorScheme }}
    />
  );
}

export const browserComponents: DeviceComponents = {
  ...keyboardlessComponents,
  RootProvider,
  Gradient,
  DateTimePicker,
};
