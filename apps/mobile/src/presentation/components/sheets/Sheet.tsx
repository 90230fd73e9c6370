import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useCallback, useEffect, useId, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from '../../hooks/use-toast';
import { MOTION, RADII, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { MarkSheetEditedContext, RegisterSheetContext } from './sheet-context';
import { SheetContent, type SheetContentProps } from './SheetContent';

export interface SheetProps extends SheetContentProps {
  /** Once the user has typed in the sheet, closing it asks first, and a drag or a tap outside does nothing. */
  shouldConfirmDiscard?: boolean;
}

// The close button is the accessible way out, so the library's own controls, labelled in English, are hidden.
function SheetBackdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('common.close')}
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <SheetBackdrop {...props} pressBehavior="none" />;
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function PresentedSheet({
  shouldConfirmDiscard = false,
  onClose,
  children,
  ...contentProps
}: SheetProps): ReactElement {
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const registerSheet = use(RegisterSheetContext);
  const { hideToast } = useToast();
  // The portal host renders its entries as an array, so each sheet needs its own key.
  const sheetKey = useId();
  const sheetRef = useRef<BottomSheet>(null);
  const isOpenRef = useRef(false);
  const pendingRemovalRef = useRef<(() => void) | null>(null);

  const requestClose = useCallback(() => {
    if (hasUnsavedText && !isConfirmingDiscard) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }, [hasUnsavedText, isConfirmingDiscard, onClose]);

  const markEdited = useCallback(() => {
    setHasUnsavedText(shouldConfirmDiscard);
    setIsConfirmingDiscard(false);
  }, [shouldConfirmDiscard]);

  useEffect(() => registerSheet?.(), [registerSheet]);

  // Either would cover the buttons of the sheet.
  useEffect(() => {
    hideToast();
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [hideToast]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  // An open sheet stays in the portal after its parent unmounts it, until it has slid out.
  function removeAfterClosing(removeFromPortal: () => void): void {
    pendingRemovalRef.current = removeFromPortal;
    if (isOpenRef.current) {
      sheetRef.current?.forceClose({ duration: MOTION.fadeInMs });
    } else {
      removeFromPortal();
    }
  }

  function finishClosing(): void {
    isOpenRef.current = false;
    (pendingRemovalRef.current ?? onClose)();
  }

  return (
    <Portal handleOnUnmount={removeAfterClosing}>
      <BottomSheet
        key={sheetKey}
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose={!hasUnsavedText}
        topInset={insets.top + SPACING.sm}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        backdropComponent={hasUnsavedText ? InertBackdrop : SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={index => {
          isOpenRef.current = index >= 0;
        }}
        onClose={finishClosing}
      >
        <NavigationContext value={navigation}>
          <MarkSheetEditedContext value={markEdited}>
            <SheetContent
              {...contentProps}
              onClose={requestClose}
              onDiscard={isConfirmingDiscard ? onClose : undefined}
            >
              {children}
            </SheetContent>
          </MarkSheetEditedContext>
        </NavigationContext>
      </BottomSheet>
    </Portal>
  );
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. Its children render in a portal at
 * the root, in the app's theme. A text field keeps its state in a child, because props cross the portal one
 * render late, which moves the caret.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

const useStyles = createStylesHook(colors => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopStartRadius: RADII.sheet,
    borderTopEndRadius: RADII.sheet,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
}));
