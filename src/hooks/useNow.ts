import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the epoch time in milliseconds, updated every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return now;
}
