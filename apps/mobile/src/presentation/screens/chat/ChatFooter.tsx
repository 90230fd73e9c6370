import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/layout/Stack';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';

/** The bar under the thread. */
export function ChatFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <Column gap="sm" style={useStyles().footer}>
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
