import { useEffect, useState } from 'react';
import { getServerNow } from '@/services/serverClock';

/** Returns the server's time, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 1000): Date {
  const [now, setNow] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getServerNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
