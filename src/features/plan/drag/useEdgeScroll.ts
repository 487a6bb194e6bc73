import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';

/** The share of the window's height, at its top and at its bottom, in which a drag scrolls. */
const EDGE_FRACTION = 0.15;
const SCROLL_POINTS_PER_MS = 0.45;

/** Scrolls a scroll view while a dragging pointer is near the top or bottom of the window. */
export function useEdgeScroll(onScrolled: () => void) {
  const windowHeight = useWindowDimensions().height;
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [direction, setDirection] = useState(0);

  useEffect(() => {
    if (direction === 0) return;
    const startOffset = offsetRef.current;
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function advanceScroll() {
      const distance = (performance.now() - startMs) * SCROLL_POINTS_PER_MS;
      scrollViewRef.current?.scrollTo({ y: startOffset + direction * distance, animated: false });
      frameId = requestAnimationFrame(advanceScroll);
    });
    return () => cancelAnimationFrame(frameId);
  }, [direction]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    offsetRef.current = nativeEvent.contentOffset.y;
    onScrolled();
  };

  function followPointer(y: number) {
    const fraction = y / windowHeight;
    setDirection(Number(fraction > 1 - EDGE_FRACTION) - Number(fraction < EDGE_FRACTION));
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onScroll, scrollEventThrottle: 16 },
    followPointer,
    stopScrolling: () => setDirection(0),
  };
}
