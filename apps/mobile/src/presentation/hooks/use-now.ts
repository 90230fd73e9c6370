import { useEffect, useState } from 'react';

import { selectClockOffsetMs } from '../../data/connection/connection-slice';
import { useAppSelector } from './use-store';

const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the server's time in milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [phoneTimeMs, setPhoneTimeMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setPhoneTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return phoneTimeMs + clockOffsetMs;
}
