import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useAccount } from '../../data/accountContext';

const MAX_TOP_OFFSET = 80;

/**
 * Loads a new post at once while the list is at its top. Further down, that would move the card
 * being read, so `hasNewPosts` is set until the user scrolls back.
 */
export function useNewPosts(refetch) {
  const { realtime } = useAccount();
  const [hasNewPosts, setHasNewPosts] = useState(false);
  const isAtTopRef = useRef(true);
  const handleNewPost = useEffectEvent(() => {
    if (isAtTopRef.current) refetch();
    else setHasNewPosts(true);
  });

  useEffect(() => realtime.subscribe('post.added', () => handleNewPost()), [realtime]);

  function handleScroll({ nativeEvent }) {
    isAtTopRef.current = nativeEvent.contentOffset.y < MAX_TOP_OFFSET;
    if (!isAtTopRef.current || !hasNewPosts) return;
    setHasNewPosts(false);
    refetch();
  }

  return { hasNewPosts, handleScroll };
}
