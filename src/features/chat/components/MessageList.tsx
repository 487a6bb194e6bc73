import dayjs from 'dayjs';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { SPACE } from '@/theme/tokens';
import type { Conversation } from '../useConversation';
import { useConversationScroll } from '../useConversationScroll';
import { QuestionBubble } from './Bubble';
import { ChatWelcome } from './ChatWelcome';
import { CoachReply } from './CoachReply';
import { DayLabel } from './DayLabel';
import { PendingQuestion } from './PendingQuestion';
import { Suggestions } from './Suggestions';

export function MessageList({ conversation }: { conversation: Conversation }) {
  const { query, exchanges, pendingQuestions, sendQuestion } = conversation;
  const isEmpty = exchanges.length + pendingQuestions.length === 0;
  const isSending = pendingQuestions.some(({ delivery }) => delivery.state === 'sending');
  const { scrollViewRef, onScroll, onViewportLayout, onReplyLayout, onContentSizeChange } =
    useConversationScroll({
      lastItem: isEmpty ? 'welcome' : pendingQuestions.length > 0 ? 'pending_question' : 'reply',
      lastQuestionId: pendingQuestions.at(-1)?.question.id ?? exchanges.at(-1)?.id,
      pageCount: query.data?.pages.length ?? 0,
    });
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
      scrollEventThrottle={16}
      onScroll={onScroll}
      onLayout={onViewportLayout}
      onContentSizeChange={onContentSizeChange}
    >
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
        const startsDay =
          index === 0 || !dayjs(exchange.createdAt).isSame(exchanges[index - 1]!.createdAt, 'day');
        return (
          <Column key={exchange.id} gap="sm">
            {startsDay && <DayLabel timestamp={exchange.createdAt} />}
            <QuestionBubble text={exchange.question} />
            <Column gap="sm" onLayout={isLatest ? onReplyLayout : undefined}>
              <CoachReply exchange={exchange} isLatest={isLatest} />
              {isLatest && !isSending && (
                <Suggestions questions={exchange.suggestions} onSend={sendQuestion} />
              )}
            </Column>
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.lg, paddingBottom: SPACE.sm } });
