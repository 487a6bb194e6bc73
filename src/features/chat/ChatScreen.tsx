import { QueryStatus } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SubscriberGate } from '@/features/subscription/SubscriberGate';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { useConversation } from './useConversation';

const TITLE_BAR = { title: 'Coach chat', backHref: '/coach' } as const;

function SubscriberChat() {
  const conversation = useConversation();
  const isLoaded = conversation.query.data !== undefined;
  return (
    <Screen {...TITLE_BAR} isScrollable={false} footer={isLoaded && <Composer {...conversation} />}>
      {isLoaded ? (
        <MessageList conversation={conversation} />
      ) : (
        <QueryStatus query={conversation.query} subject="your chat" />
      )}
    </Screen>
  );
}

export function ChatScreen() {
  return (
    <SubscriberGate {...TITLE_BAR}>
      <SubscriberChat />
    </SubscriberGate>
  );
}
