import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, useEffect, useId, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { useToast } from '../../hooks/use-toast';
import { MOTION, RADII, SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Column, Row } from '../layout/Stack';
import { IsInsideSheetContext, RegisterSheetContext } from './sheet-context';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Shown before the title, such as a thumbnail. */
  headerStart?: ReactNode;
  /** Shown before the close button. */
  headerAction?: ReactNode;
  /** Called when the user closes the sheet. The parent then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
}

// The close button is the accessible way out, so the library's own controls, labelled in English, are hidden.
function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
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

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

function SheetContent({
  title,
  subtitle,
  headerStart,
  headerAction,
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const safeBottom = useSafeBottom();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
      <Column
        role="dialog"
        aria-modal
        aria-label={title}
        gap="lg"
        style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: safeBottom + SPACING.xs }}
      >
        <Row gap="md">
          {headerStart}
          <Column isFlexible>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </Column>
          {headerAction}
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </Column>
    </BottomSheetScrollView>
  );
}

function PresentedSheet(props: SheetProps): ReactElement {
  const { onClose } = props;
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const registerSheet = use(RegisterSheetContext);
  const { hideToast } = useToast();
  // The portal host renders its entries as an array, so each sheet needs its own key.
  const sheetKey = useId();
  const sheetRef = useRef<BottomSheet>(null);
  const isOpenRef = useRef(false);
  const pendingRemovalRef = useRef<(() => void) | null>(null);

  useEffect(() => registerSheet?.(), [registerSheet]);

  // Either would cover the buttons of the sheet.
  useEffect(() => {
    hideToast();
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [hideToast]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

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
        enablePanDownToClose
        topInset={insets.top + SPACING.sm}
        keyboardBlurBehavior="restore"
        enableBlurKeyboardOnGesture
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={index => {
          isOpenRef.current = index >= 0;
        }}
        onClose={finishClosing}
      >
        <NavigationContext value={navigation}>
          <IsInsideSheetContext value>
            <SheetContent {...props} />
          </IsInsideSheetContext>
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
