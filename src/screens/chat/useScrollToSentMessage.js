import {useEffect, useRef} from 'react';

/** Return a ref for the inverted list, which scrolls to its newest row when `pendingCount` rises. */
export function useScrollToSentMessage(pendingCount) {
  const listRef = useRef(null);
  const previousCount = useRef(pendingCount);

  useEffect(() => {
    if (pendingCount > previousCount.current) {
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    }
    previousCount.current = pendingCount;
  }, [pendingCount]);

  return listRef;
}
