import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/layout/Stack';
import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useToastClearance } from '../../hooks/use-toast-clearance';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** The bar under the thread. */
export function ChatFooter({ children }: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(0);
  useToastClearance(height + useSafeBottom());

  return (
    <Column
      gap="sm"
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={useStyles().footer}
    >
      {children}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  footer: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
