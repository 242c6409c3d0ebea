import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

// A list that has sprung back may rest a little off its top.
const TOP_SLACK = 8;

const jumpToTop = (list) => list.current?.scrollToOffset({ offset: 0, animated: false });

/** Whether the reader has left the list's top or has a finger on it. Each new filter starts at the top. */
export function useReadingPosition(filter) {
  const ref = useRef(null);
  const [scrolledFilter, setScrolledFilter] = useState(null);
  const [isTouched, setTouched] = useState(false);
  useScrollToTop(ref);
  useEffect(() => {
    jumpToTop(ref);
  }, [filter]);

  return {
    isReading: isTouched || scrolledFilter === filter,
    goToTop() {
      jumpToTop(ref);
      setScrolledFilter(null);
      setTouched(false);
    },
    listProps: {
      ref,
      onScroll: ({ nativeEvent }) =>
        setScrolledFilter(nativeEvent.contentOffset.y > TOP_SLACK ? filter : null),
      onTouchStart: () => setTouched(true),
      onTouchEnd: () => setTouched(false),
      onTouchCancel: () => setTouched(false),
    },
  };
}
