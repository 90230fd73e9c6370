import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useFormatters } from '../../hooks/use-formatters';
import { useServices } from '../../hooks/use-services';
import { ToastContext, type Toast, type ToastControls } from '../../hooks/use-toast';
import { SHADOWS } from '../../theme/colors';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../theme/metrics';
import { FadeInView } from './FadeInView';
import { Notice } from './Notice';

const TOAST_DURATION_MS = 4500;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const { formatError } = useFormatters();
  const { KeyboardStickyView } = useServices().components;
  const safeBottom = useSafeBottom();
  const [toast, setToast] = useState<Toast | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = Math.max(footerHeight, safeBottom) + SPACING.md;

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setToast,
      setFooterHeight,
      hideToast: () => setToast(null),
      showError: error => setToast({ message: formatError(error), tone: 'danger' }),
    }),
    [formatError],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runToastAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <FadeInView style={[styles.position, { bottom, pointerEvents: toast.action ? 'auto' : 'none' }]}>
          <KeyboardStickyView bottomInset={safeBottom}>
            <Notice
              tone={toast.tone ?? 'success'}
              icon={toast.tone === 'danger' ? 'circle-alert' : 'circle-check'}
              message={toast.message}
              action={toast.action && { label: toast.action.label, onPress: runToastAction }}
              style={styles.toast}
            />
          </KeyboardStickyView>
        </FadeInView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', start: SCREEN_MARGIN, end: SCREEN_MARGIN },
  toast: { minHeight: SIZES.control, boxShadow: SHADOWS.floating },
});
