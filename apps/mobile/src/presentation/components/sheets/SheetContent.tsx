import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type LayoutChangeEvent } from 'react-native';

import { useSafeBottom } from '../../hooks/use-bottom-inset';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { Notice } from '../feedback/Notice';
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

interface DiscardQuestionProps {
  /** Set while the sheet asks whether to discard its typed text. */
  onDiscard?: () => void;
}

export function SheetContent({
  title,
  subtitle,
  headerStart,
  headerAction,
  onClose,
  onDiscard,
  children,
}: SheetContentProps & DiscardQuestionProps): ReactElement {
  const { t } = useTranslation();
  const safeBottom = useSafeBottom();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  // Android's Back raises the question while the top of the sheet can be scrolled out of view.
  const hasDiscardQuestion = onDiscard !== undefined;
  useEffect(() => {
    if (hasDiscardQuestion) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [hasDiscardQuestion]);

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
          {onDiscard && (
            <Notice
              tone="warning"
              icon="triangle-alert"
              message={t('common.discardQuestion')}
              action={{ label: t('common.discard'), onPress: onDiscard }}
            />
          )}
          {children}
        </Column>
      </View>
    </BottomSheetScrollView>
  );
}
