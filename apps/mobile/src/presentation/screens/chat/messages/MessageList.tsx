import type { Conversation } from '@tebdila/domain/schemas/conversation';
import type { Message } from '@tebdila/domain/schemas/message';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useLoadOlderMessagesMutation } from '../../../../data/api/messages-api';
import { hasOlderMessages } from '../../../../data/chat/thread';
import type { VoicePlayer } from '../../../../data/chat/voice-player';
import { selectScopedMessages, type OutboxScope } from '../../../../data/outbox/outbox-slice';
import { IconButton } from '../../../components/base/IconButton';
import { ErrorNotice } from '../../../components/feedback/ErrorNotice';
import { Column } from '../../../components/layout/Stack';
import { useServices } from '../../../hooks/use-services';
import { useAppSelector } from '../../../hooks/use-store';
import { SHADOWS } from '../../../theme/colors';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { buildThreadItems, isFirstOfDay, type ThreadItem } from './thread-items';
import { ThreadStart } from './ThreadStart';

/** Within this distance of the latest message, the list follows new ones. Beyond it, a button leads back. */
const FOLLOW_DISTANCE = 160;
const VISIBLE_CONTENT_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };
const INITIAL_ROW_COUNT = 16;
const RENDERED_VIEWPORT_COUNT = 7;

interface MessageListProps {
  conversation: Conversation;
  thread: Message[];
  scope: OutboxScope;
  player: VoicePlayer;
}

/** The list is inverted, so the latest message stays in view when the keyboard opens or a card changes height. */
export function MessageList({ conversation, thread, scope, player }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fileStorage } = useServices();
  const listRef = useRef<FlatList<ThreadItem>>(null);
  const [isScrolledBack, setIsScrolledBack] = useState(false);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [loadOlderMessages, olderPage] = useLoadOlderMessagesMutation();
  const outboxMessages = useAppSelector(state => selectScopedMessages(state, scope), shallowEqual);

  const { listingId, buyerId, sellerId, otherMember, otherReadSequenceNumber } = conversation;
  // `conversation` changes with every message, which would render every row again.
  const dealConversation = useMemo(
    () => ({ listingId, buyerId, sellerId, otherMember }),
    [listingId, buyerId, sellerId, otherMember],
  );
  const items = useMemo(
    () =>
      buildThreadItems({
        userId: scope.userId,
        thread,
        outboxMessages,
        otherReadSequenceNumber,
        getFileUri: fileName => fileStorage.getFileUri(fileName),
      }),
    [scope, thread, outboxMessages, otherReadSequenceNumber, fileStorage],
  );
  const selectedItem = items.find(item => item.itemKey === selectedKey);

  const latestOwnKey = items[0]?.deliveryStatus && items[0].itemKey;
  useEffect(() => {
    if (latestOwnKey) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [latestOwnKey]);

  function loadOlderPage(): void {
    const [oldestMessage] = thread;
    if (oldestMessage && hasOlderMessages(thread) && !olderPage.isLoading) {
      void loadOlderMessages({ conversationId: conversation.id, before: oldestMessage.sequenceNumber });
    }
  }

  const listStart = (
    <Column style={styles.listStart}>
      {!hasOlderMessages(thread) && <ThreadStart otherMember={otherMember} isEmpty={items.length === 0} />}
      {olderPage.isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      {hasOlderMessages(thread) && <ErrorNotice error={olderPage.error} onRetry={loadOlderPage} />}
    </Column>
  );

  return (
    <Column isFlexible>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('chat.messages')}
        data={items}
        keyExtractor={item => item.itemKey}
        renderItem={({ item, index }) => (
          <MessageRow
            {...item}
            hasDaySeparator={isFirstOfDay(item, items[index + 1])}
            conversation={dealConversation}
            player={player}
            onSelect={setSelectedKey}
          />
        )}
        ListFooterComponent={listStart}
        onEndReached={loadOlderPage}
        onScroll={event => setIsScrolledBack(event.nativeEvent.contentOffset.y > FOLLOW_DISTANCE)}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_VIEWPORT_COUNT}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-down"
          label={t('chat.scrollToLatest')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          style={styles.scrollButton}
        />
      )}
      {selectedItem && <MessageSheet item={selectedItem} onClose={() => setSelectedKey(null)} />}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  listStart: { paddingVertical: SPACING.sm },
  scrollButton: {
    position: 'absolute',
    end: SPACING.md,
    bottom: SPACING.sm,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.floating,
  },
}));
