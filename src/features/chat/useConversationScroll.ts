import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { SPACE } from '@/theme/tokens';

/** The list's bottom padding, and as much again above the reply. */
const REPLY_MARGIN = 2 * SPACE.sm;

interface ConversationShape {
  /** What the list ends with. */
  lastItem: 'welcome' | 'reply' | 'pending_question';
  pageCount: number;
}

/**
 * Follows the end of the conversation, but keeps the first line of a tall reply visible, and keeps
 * the position when earlier messages are added above.
 */
export function useConversationScroll({ lastItem, pageCount }: ConversationShape) {
  const scrollViewRef = useRef<ScrollView>(null);
  const layoutRef = useRef({ contentHeight: 0, replyHeight: 0, viewportHeight: 0, pageCount });

  function scrollToOffset(y: number) {
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }

  function updateLayout(changes: Partial<typeof layoutRef.current>) {
    const previous = layoutRef.current;
    const layout = { ...previous, ...changes };
    layoutRef.current = layout;
    if (layout.pageCount > previous.pageCount) {
      scrollToOffset(layout.contentHeight - previous.contentHeight);
    } else if (lastItem !== 'welcome') {
      const replyHeight = lastItem === 'reply' ? layout.replyHeight + REPLY_MARGIN : 0;
      scrollToOffset(layout.contentHeight - Math.max(layout.viewportHeight, replyHeight));
    }
  }

  return {
    scrollViewRef,
    onViewportLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateLayout({ viewportHeight: nativeEvent.layout.height }),
    onReplyLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      updateLayout({ replyHeight: nativeEvent.layout.height }),
    onContentSizeChange: (_width: number, contentHeight: number) =>
      updateLayout({ contentHeight, pageCount }),
  };
}
