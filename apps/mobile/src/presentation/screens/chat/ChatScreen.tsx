import type { ReactElement } from 'react';

import { useGetConversationQuery } from '../../../data/api/conversations-api';
import { useGetThreadQuery } from '../../../data/api/messages-api';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import type { ScreenProps } from '../../navigation/route-types';
import { useTheme } from '../../theme/theme';
import { ChatBody } from './ChatBody';
import { ChatHeader } from './ChatHeader';
import { ThreadSkeleton } from './ThreadSkeleton';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const { colors } = useTheme();
  const conversationQuery = useGetConversationQuery(conversationId);
  const threadQuery = useGetThreadQuery(conversationId);

  const { currentData: conversation } = conversationQuery;
  const { currentData: thread } = threadQuery;
  const chatQuery = {
    currentData: conversation && thread && { conversation, thread },
    error: conversationQuery.error ?? threadQuery.error,
    isFetching: conversationQuery.isFetching || threadQuery.isFetching,
    refetch: () => Promise.all([conversationQuery.refetch(), threadQuery.refetch()]),
  };

  return (
    <Screen background="card">
      <ChatHeader conversation={conversation} />
      <Column isFlexible style={{ backgroundColor: colors.canvas }}>
        <QueryContent query={chatQuery} skeleton={<ThreadSkeleton />}>
          {chat => <ChatBody key={conversationId} {...chat} fetchedAtMs={threadQuery.fulfilledTimeStamp} />}
        </QueryContent>
      </Column>
    </Screen>
  );
}
