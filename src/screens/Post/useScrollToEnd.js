import { useRef } from 'react';

/**
 * Spread `scrollProps` on a ScrollView. `followEnd()` scrolls it to its end when its content next
 * changes size, which is when an added row has been laid out.
 */
export function useScrollToEnd() {
  const scrollRef = useRef(null);
  const isFollowingRef = useRef(false);

  function scrollToEnd() {
    isFollowingRef.current = false;
    scrollRef.current.scrollToEnd();
  }

  return {
    scrollProps: {
      ref: scrollRef,
      onContentSizeChange() {
        if (isFollowingRef.current) scrollToEnd();
      },
    },
    scrollToEnd,
    followEnd() {
      isFollowingRef.current = true;
    },
  };
}
