import { useRef, type PropsWithChildren } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { SPACE } from '@/theme/tokens';
import type { Conversation } from '../useConversation';
import { ChatWelcome } from './ChatWelcome';
import { ExchangeView } from './ExchangeView';
import { PendingQuestion } from './PendingQuestion';
import { Suggestions } from './Suggestions';

/** Follows the end of the conversation, but stays put when earlier messages are added above. */
function ConversationScrollView({
  isEmpty,
  pageCount,
  children,
}: PropsWithChildren<{ isEmpty: boolean; pageCount: number }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef({ height: 0, pageCount });

  function scrollToLatest() {
    if (!isEmpty) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  function followContent(height: number) {
    const previous = contentRef.current;
    contentRef.current = { height, pageCount };
    if (pageCount > previous.pageCount) {
      scrollViewRef.current?.scrollTo({ y: height - previous.height, animated: false });
    } else scrollToLatest();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label="Conversation"
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      contentContainerStyle={styles.content}
      onLayout={scrollToLatest}
      onContentSizeChange={(_width, height) => followContent(height)}
    >
      {children}
    </ScrollView>
  );
}

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { query, exchanges, pendingQuestions, sendQuestion } = conversation;
  const isEmpty = exchanges.length + pendingQuestions.length === 0;
  const isSending = pendingQuestions.some(({ delivery }) => delivery.state === 'sending');
  return (
    <ConversationScrollView isEmpty={isEmpty} pageCount={query.data?.pages.length ?? 0}>
      {isEmpty && <ChatWelcome onSend={sendQuestion} />}
      {query.isFetchNextPageError && <RequestErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          label="Show earlier messages"
          variant="plain"
          isBusy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      {exchanges.map((exchange, index) => {
        const isLatest = index === exchanges.length - 1;
        return (
          <Column key={exchange.id} gap="sm">
            <ExchangeView exchange={exchange} isLatest={isLatest} />
            {isLatest && !isSending && (
              <Suggestions questions={exchange.suggestions} onSend={sendQuestion} />
            )}
          </Column>
        );
      })}
      {pendingQuestions.map(({ question, delivery }) => (
        <Column key={question.id} gap="sm">
          <PendingQuestion
            text={question.text}
            delivery={delivery}
            onRetry={() => conversation.retryQuestion(question)}
            onRemove={() => conversation.removeQuestion(question)}
          />
        </Column>
      ))}
    </ConversationScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.lg, paddingBottom: SPACE.sm } });
