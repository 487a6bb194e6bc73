import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { SPACE } from '@/theme/tokens';
import type { Conversation } from '../useConversation';
import { ChatWelcome } from './ChatWelcome';
import { ExchangeView } from './ExchangeView';
import { PendingQuestion } from './PendingQuestion';
import { Suggestions } from './Suggestions';

/** Keeps the rider's distance from the end when earlier messages or the keyboard appear. */
function BottomAnchoredScrollView({
  latestId,
  children,
}: PropsWithChildren<{ latestId?: string }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutRef = useRef({ contentHeight: 0, viewportHeight: 0, offsetY: 0, latestId });

  function updateLayout(changes: { contentHeight: number } | { viewportHeight: number }) {
    const previous = layoutRef.current;
    const next = { ...previous, ...changes, latestId };
    const endDistance =
      latestId === previous.latestId
        ? Math.max(0, previous.contentHeight - previous.viewportHeight - previous.offsetY)
        : 0;
    next.offsetY = latestId
      ? Math.max(0, next.contentHeight - next.viewportHeight - endDistance)
      : 0;
    layoutRef.current = next;
    scrollViewRef.current?.scrollTo({ y: next.offsetY, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label="Conversation"
      aria-live="polite"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => (layoutRef.current.offsetY = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => updateLayout({ viewportHeight: nativeEvent.layout.height })}
      onContentSizeChange={(_width, contentHeight) => updateLayout({ contentHeight })}
    >
      {children}
    </ScrollView>
  );
}

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { query, exchanges, pendingQuestions, sendQuestion } = conversation;
  const latestId = pendingQuestions.at(-1)?.question.id ?? exchanges.at(-1)?.id;
  const isSending = pendingQuestions.some(({ delivery }) => delivery.state === 'sending');
  return (
    <BottomAnchoredScrollView latestId={latestId}>
      {!latestId && <ChatWelcome onSend={sendQuestion} />}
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
    </BottomAnchoredScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.lg, paddingBottom: SPACE.sm } });
