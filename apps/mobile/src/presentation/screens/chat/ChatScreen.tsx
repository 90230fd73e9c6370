import type { ReactElement } from 'react';

import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stack';
import type { ScreenProps } from '../../navigation/route-types';
import { useTheme } from '../../theme/theme';
import { ChatBody } from './ChatBody';
import { ChatHeader } from './ChatHeader';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useChatQuery } from './use-chat-query';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { conversationId } = route.params;
  const { colors } = useTheme();
  const chatQuery = useChatQuery(conversationId);

  return (
    <Screen background="card">
      <ChatHeader conversation={chatQuery.conversation} />
      <Column isFlexible style={{ backgroundColor: colors.canvas }}>
        <QueryContent query={chatQuery} skeleton={<ThreadSkeleton />}>
          {chat => <ChatBody key={conversationId} {...chat} />}
        </QueryContent>
      </Column>
    </Screen>
  );
}
