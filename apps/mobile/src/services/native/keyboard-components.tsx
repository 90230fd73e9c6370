import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as KeyboardController from 'react-native-keyboard-controller';

import type { DeviceComponents, KeyboardAvoidingViewProps } from '../device-components';

/**
 * The library needs the distance from the top of the window. Its own `automaticOffset` looks up the native view
 * once, which fails on a screen that is not yet attached. `measure` reads the layout tree.
 */
function KeyboardAvoidingView({ style, children }: KeyboardAvoidingViewProps): ReactElement {
  const containerRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  function measureTopOffset(): void {
    containerRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTopOffset(pageY));
  }

  return (
    <View ref={containerRef} onLayout={measureTopOffset} style={style}>
      <KeyboardController.KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={styles.content}
      >
        {children}
      </KeyboardController.KeyboardAvoidingView>
    </View>
  );
}

function KeyboardStickyView({
  bottomInset,
  children,
}: PropsWithChildren<{ bottomInset: number }>): ReactElement {
  return (
    <KeyboardController.KeyboardStickyView offset={{ opened: bottomInset }}>
      {children}
    </KeyboardController.KeyboardStickyView>
  );
}

export const keyboardComponents = {
  KeyboardAvoidingView,
  KeyboardAwareScrollView: KeyboardController.KeyboardAwareScrollView,
  KeyboardStickyView,
} satisfies Partial<DeviceComponents>;

const styles = StyleSheet.create({ content: { flex: 1 } });
