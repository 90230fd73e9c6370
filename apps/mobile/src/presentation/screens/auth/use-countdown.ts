import { useSyncExternalStore } from 'react';

import { useFormatters } from '../../hooks/use-formatters';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the time left until `deadlineMs` on the phone's clock, as `0:42` or `3 h`, or null once it has passed. */
export function useCountdown(deadlineMs: number): string | null {
  const { formatDuration } = useFormatters();
  const remainingSec = useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
  if (remainingSec === 0) {
    return null;
  }
  const minuteCount = Math.floor(remainingSec / 60);
  return minuteCount >= 60
    ? formatDuration(minuteCount)
    : `${minuteCount}:${String(remainingSec % 60).padStart(2, '0')}`;
}
