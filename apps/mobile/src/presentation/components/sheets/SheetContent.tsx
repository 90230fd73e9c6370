import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';

import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Column, Row } from '../layout/Stack';

/** Room under the focused field for its error or hint. */
const KEYBOARD_CLEARANCE = 80;

export interface SheetContentProps {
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

export function SheetContent({
  title,
  subtitle,
  headerStart,
  headerAction,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const safeBottom = useSafeBottom();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // The library shrinks a tall sheet above the keyboard, but does not scroll to the focused input.
  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (contentRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) =>
        scrollRef.current?.scrollTo({
          y: Math.max(0, y + height + KEYBOARD_CLEARANCE - layout.height),
          animated: false,
        }),
      );
    }
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      onLayout={revealFocusedInput}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View ref={contentRef} collapsable={false}>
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
      </View>
    </BottomSheetScrollView>
  );
}
