import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, ScrollView } from 'react-native';
import { SPACE } from '@/theme/tokens';

/** The list's bottom padding, and as much again above the reply. */
const REPLY_MARGIN = 2 * SPACE.sm;
/** An offset this close to the end still follows it. */
const END_TOLERANCE = SPACE.sm;

interface ConversationShape {
  /** What the list ends with. */
  lastItem: 'welcome' | 'reply' | 'pending_question';
  /** The id of the newest question, answered or not. */
  lastQuestionId: string | undefined;
  pageCount: number;
}

/**
 * Follows the end of the conversation, but keeps the first line of a tall reply visible, and keeps
 * the position when earlier messages are added above. After the rider scrolls up, it follows again
 * only from their next question or their return to the end.
 */
export function useConversationScroll({ lastItem, lastQuestionId, pageCount }: ConversationShape) {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutRef = useRef({ contentHeight: 0, replyHeight: 0, viewportHeight: 0, pageCount });
  const offsetRef = useRef(0);
  /** `lastQuestionId` at the time when the rider scrolled up from the end. */
  const pausedQuestionIdRef = useRef<string>(undefined);

  function calculateEndOffset({
    contentHeight,
    viewportHeight,
    replyHeight,
  }: typeof layoutRef.current) {
    return (
      contentHeight -
      Math.max(viewportHeight, lastItem === 'reply' ? replyHeight + REPLY_MARGIN : 0)
    );
  }

  function trackScroll({
    contentOffset: { y },
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    // Content that shrinks also scrolls, possibly before its layout event.
    const endOffset = calculateEndOffset({
      ...layoutRef.current,
      contentHeight: contentSize.height,
      viewportHeight: layoutMeasurement.height,
    });
    if (y >= endOffset - END_TOLERANCE) pausedQuestionIdRef.current = undefined;
    else if (y < offsetRef.current) pausedQuestionIdRef.current = lastQuestionId;
    offsetRef.current = y;
  }

  function scrollToOffset(y: number) {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  function updateLayout(changes: Partial<typeof layoutRef.current>) {
    const previous = layoutRef.current;
    const layout = { ...previous, ...changes };
    layoutRef.current = layout;
    if (layout.pageCount > previous.pageCount) {
      scrollToOffset(layout.contentHeight - previous.contentHeight);
    } else if (lastItem !== 'welcome' && pausedQuestionIdRef.current !== lastQuestionId) {
      scrollToOffset(calculateEndOffset(layout));
    }
  }

  return {
    scrollViewRef,
    onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => trackScroll(nativeEvent),
    onViewportLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateLayout({ viewportHeight: nativeEvent.layout.height }),
    onReplyLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateLayout({ replyHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width: number, contentHeight: number) =>
      updateLayout({ contentHeight, pageCount }),
  };
}
