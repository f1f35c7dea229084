import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls `callback` as of the latest render. */
export function useLatestCallback(callback: () => void): () => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(() => callbackRef.current(), []);
}
