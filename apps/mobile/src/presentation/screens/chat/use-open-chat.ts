import { useNavigation } from '@react-navigation/native';

import { useOpenConversationMutation } from '../../../data/api/conversations-api';
import { useRequireSignIn } from '../../hooks/use-require-sign-in';
import { useToast } from '../../hooks/use-toast';

interface ChatOpener {
  /** Opens the chat with the listing's seller. A visitor signs in first, and a failure is shown as a toast. */
  openChat: (listingId: string) => void;
  isOpening: boolean;
}

export function useOpenChat(): ChatOpener {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { showError } = useToast();
  const [openConversation, { isLoading }] = useOpenConversationMutation();

  function navigateToChat(listingId: string): void {
    openConversation(listingId)
      .unwrap()
      .then(conversation => navigation.navigate('Chat', { conversationId: conversation.id }), showError);
  }

  return {
    openChat: listingId => requireSignIn('chat', () => navigateToChat(listingId)),
    isOpening: isLoading,
  };
}
