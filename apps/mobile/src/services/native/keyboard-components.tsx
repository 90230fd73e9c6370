import type { PropsWithChildren, ReactElement } from 'react';
import * as KeyboardController from 'react-native-keyboard-controller';

import type { DeviceComponents, KeyboardAvoidingViewProps } from '../device-components';

function KeyboardAvoidingView(props: KeyboardAvoidingViewProps): ReactElement {
  // `automaticOffset` measures the view in the window. By default it is measured in its parent.
  return <KeyboardController.KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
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
