import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { Activity, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/** Shared by the columns, because every off-screen item adds to the time that an update takes. */
const DRAW_DISTANCE = 180;

/** The main list of a tab. Pressing the tab again scrolls it to the top. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  // On web a covered screen has `display: none`. FlashList would measure each row as 0 high and
  // mount them all; a hidden Activity runs no layout effects.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  // FlashList counts renders without a layout effect as a loop, so a covered list gets no updates.
  const [frozenProps, setFrozenProps] = useState<FlashListProps<Item> | null>(null);
  if (isCovered && frozenProps === null) setFrozenProps(props);
  // Until its own effect has run again, FlashList keeps its old indexes and fails on shorter data.
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect
    if (!isCovered) setFrozenProps(null);
  }, [isCovered]);

  // react-native-web repeats a scroll event after 100 ms. If the list is covered by then, that
  // event has offset 0, so the real offset is reported again when the list reappears.
  useEffect(() => {
    if (isCovered || Platform.OS !== 'web') return;
    const scrollElement = listRef.current?.getScrollableNode() as HTMLElement | undefined;
    if (scrollElement?.scrollTop) scrollElement.dispatchEvent(new Event('scroll'));
  }, [isCovered]);

  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <FlashList
        ref={listRef}
        drawDistance={DRAW_DISTANCE / (props.numColumns ?? 1)}
        // By default an item that is added at the top would be left above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        {...(frozenProps ?? props)}
      />
    </Activity>
  );
}
