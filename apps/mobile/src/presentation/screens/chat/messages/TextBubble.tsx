import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/base/Text';
import { Touchable } from '../../../components/base/Touchable';
import { SPACING } from '../../../theme/metrics';
import { useBubbleStyle, type BubbleProps } from './bubble-styles';
import { MessageStatus } from './MessageStatus';

/** Also stands in for a removed message of any type. */
export function TextBubble({ item, onLongPress }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const bubbleStyle = useBubbleStyle(item);
  const { body, isRemoved } = item.message;
  const text = body ?? t('chat.removedMessage');

  return (
    <Touchable
      role={undefined}
      accessibilityHint={t('chat.longPressHint')}
      disabled={isRemoved}
      onLongPress={onLongPress}
      style={[bubbleStyle, styles.content]}
    >
      <Text color={isRemoved ? 'muted' : 'text'} isAlignedByScript style={styles.body}>
        {text}
      </Text>
      <MessageStatus item={item} style={styles.status} />
    </Touchable>
  );
}

// The status follows a short text on its line, and wraps below a long one.
const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  status: { paddingBottom: 1 },
});
